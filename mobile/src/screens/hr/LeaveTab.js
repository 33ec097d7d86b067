import { leaveLength } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ExportButton, QueryState, Row, Stack, tableOf } from "../../components";
import { useLeave } from "../../features/hr/duty";
import { useUser } from "../../features/session";
import { valueText } from "../../i18n";
import { LeaveRow } from "./ClaimRows";

export function LeaveTab({ employee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useUser().id === employee.id;
  const column = (name, cell) => ({ title: t(`fields.leave_requests.${name}`), cell });
  const columns = [
    column("from", (leave) => ({ day: leave.from })),
    column("to", (leave) => ({ day: leave.to })),
    { title: t("hr.duty.leaveDays"), cell: leaveLength },
    column("kind", (leave) => t(`hr.leave.kinds.${leave.kind}`)),
    column("reason", (leave) => leave.reason),
    column("status", (leave) => valueText(leave.status)),
  ];
  const show = (requests) =>
    requests.length === 0 ? (
      <EmptyState icon="calendar-remove-outline" title={t("hr.leave.none")} message={t("hr.leave.noneHelp")} />
    ) : (
      <Stack gap="sm">
        {requests.map((leave) => (
          <LeaveRow key={leave.id} leave={leave} />
        ))}
        <Row>
          <ExportButton title={`${t("hr.tabs.leave")} ${employee.name}`} table={() => tableOf(columns, requests)} />
        </Row>
      </Stack>
    );
  return (
    <>
      {isOwn && <Button icon="plus" label={t("hr.leave.ask")} onPress={() => navigation.navigate("LeaveForm")} />}
      <QueryState query={useLeave(employee.id)}>{show}</QueryState>
    </>
  );
}
