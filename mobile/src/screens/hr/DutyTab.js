import { formatAmount, mayManageStaff } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  EmptyState,
  ExportButton,
  Figure,
  KeyValues,
  MonthStepper,
  PrintButton,
  QueryState,
  Row,
  Stack,
} from "../../components";
import { approveDays, useStatement } from "../../features/hr/duty";
import { statementPaper, statementTable } from "../../features/hr/papers";
import { useUser } from "../../features/session";
import { formatMonth } from "../../i18n";
import { DutyRow } from "./ClaimRows";

function Statement({ employee, month, statement }) {
  const { t } = useTranslation();
  return (
    <Card title={t("hr.duty.statement")}>
      <Figure tone="success">{formatAmount(statement.amount)}</Figure>
      <KeyValues
        items={[
          { label: t("hr.duty.days"), value: statement.days },
          statement.waiting > 0 && { label: t("hr.waiting"), value: statement.waiting, tone: "warning" },
          { label: t("hr.duty.leaveDays"), value: statement.leave_days },
        ]}
      />
      <Row wrap>
        <PrintButton compact content={() => statementPaper(employee, month, statement)} />
        <ExportButton
          compact
          title={`${t("hr.duty.honorarium")} ${employee.name} ${formatMonth(month)}`}
          table={() => statementTable(statement)}
        />
      </Row>
    </Card>
  );
}

export function DutyTab({ employee, month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOwn = user.id === employee.id;

  function show(statement) {
    const waiting = statement.logged.filter((day) => day.status === "submitted");
    if (statement.logged.length === 0 && statement.leave_days === 0) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title={t("hr.duty.none")}
          message={t(isOwn ? "hr.duty.noneHelp" : "hr.duty.noneByStaff")}
        />
      );
    }
    return (
      <Stack gap="sm">
        <Statement employee={employee} month={month} statement={statement} />
        {mayManageStaff(user, employee.id) && waiting.length > 1 && (
          <Button
            icon="check-all"
            label={t("hr.duty.approveAll", { count: waiting.length })}
            onPress={() => approveDays(waiting, user)}
          />
        )}
        {[...statement.logged].reverse().map((day) => (
          <DutyRow key={day.id} day={day} />
        ))}
      </Stack>
    );
  }
  return (
    <>
      <MonthStepper value={month} onChange={(value) => navigation.setParams({ month: value })} />
      {isOwn && <Button icon="plus" label={t("hr.duty.log")} onPress={() => navigation.navigate("DutyForm")} />}
      <QueryState query={useStatement(employee.id, month)}>{show}</QueryState>
    </>
  );
}
