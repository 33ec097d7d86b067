import { sumBy } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState, ExportableTable, MonthStepper, PrintButton, QueryState, tableOf } from "../../components";
import { useBlockStatements } from "../../features/hr/duty";
import { formatMonth } from "../../i18n";

export function BlockHonorarium({ month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = `${t("hr.duty.honorarium")} ${formatMonth(month)}`;
  const columns = [
    { title: t("hr.employee"), flex: 2, cell: (row) => row.name },
    { title: t("fields.staff_records.post_id"), flex: 2, cell: (row) => row.post?.name },
    { title: t("hr.duty.days"), numeric: true, cell: (row) => row.days },
    { title: t("hr.waiting"), numeric: true, cell: (row) => row.waiting },
    { title: t("hr.duty.leaveDays"), numeric: true, cell: (row) => row.leave_days },
    { title: t("hr.duty.honorarium"), numeric: true, flex: 1.5, cell: (row) => ({ paise: row.amount }) },
  ];

  function show(rows) {
    if (rows.length === 0)
      return <EmptyState icon="calendar-blank-outline" title={t("hr.duty.none")} message={t("hr.duty.noneByStaff")} />;
    const sums = ["days", "waiting", "leave_days", "amount"].map((key) => [key, sumBy(rows, (row) => row[key])]);
    const totals = { name: t("common.total"), ...Object.fromEntries(sums) };
    const paper = () => ({
      title,
      sections: [{ table: tableOf(columns, rows, totals) }, { signatures: [t("values.supervisor")] }],
    });
    return (
      <ExportableTable
        title={title}
        columns={columns}
        rows={rows}
        totals={totals}
        actions={<PrintButton content={paper} />}
        onRowPress={({ id }) => navigation.navigate("Employee", { userId: id, tab: "duty", month })}
      />
    );
  }
  return (
    <>
      <MonthStepper value={month} onChange={(value) => navigation.setParams({ month: value })} />
      <QueryState query={useBlockStatements(month)}>{show}</QueryState>
    </>
  );
}
