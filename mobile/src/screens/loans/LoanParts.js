import { datedSchedule, formatAmount, sumBy } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { DataTable, Row, Section, StatusChip } from "../../components";
import { SyncMark } from "../../features/records";
import { formatDay } from "../../i18n";

export function LoanChips({ loan }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" testID="loan-status">
      <StatusChip status={loan.status} />
      {loan.days_overdue > 0 && (
        <StatusChip status="overdue" label={t("loans.overdue", { count: loan.days_overdue })} />
      )}
      <SyncMark table="loans" id={loan.id} />
    </Row>
  );
}

/** The interest and principal columns of a table of payments. */
export const splitColumns = (t) =>
  ["interest", "principal"].map((key) => ({
    key,
    title: t(`books.kinds.${key}`),
    numeric: true,
    render: (row) => formatAmount(row[key]),
  }));

export function Schedule({ loan }) {
  const { t } = useTranslation();
  const rows = datedSchedule(loan);
  const totals = { label: t("common.total"), interest: sumBy(rows, (row) => row.interest), principal: loan.amount };
  const when = (row) => row.label ?? (row.due_on ? formatDay(row.due_on) : t("loans.month", { number: row.number }));
  return (
    <Section title={t("loans.schedule")}>
      <DataTable
        columns={[{ key: "when", title: t("loans.dueOn"), render: when }, ...splitColumns(t)]}
        rows={rows}
        totals={totals}
      />
    </Section>
  );
}
