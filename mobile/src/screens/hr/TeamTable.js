import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CountCard, EmptyState, ExportableTable, Grid, QuarterStepper, QueryState } from "../../components";
import { useTeamTable } from "../../features/hr/reviews";
import { valueText } from "../../i18n";
import { PersonCell } from "./Register";
import { StageChip } from "./StageChip";

export function TeamTable({ quarter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scoreText = ({ score, provisional }) => score !== null && (provisional ? t("hr.soFar", { score }) : score);
  const columns = [
    { title: t("hr.employee"), flex: 2.5, cell: (row) => row.name, render: (row) => <PersonCell person={row} /> },
    {
      title: t("hr.stage"),
      flex: 2,
      cell: (row) => valueText(row.stage),
      render: (row) => <StageChip stage={row.stage} />,
    },
    { title: t("hr.score"), cell: (row) => row.score, render: scoreText },
    { title: t("hr.provisional"), exportOnly: true, cell: (row) => (row.provisional ? t("common.yes") : null) },
    { title: t("hr.lastQuarter"), cell: (row) => row.previous },
    { title: t("hr.weakIn"), flex: 2, cell: (row) => row.weak.join(", ") },
  ];

  function show(rows) {
    if (rows.length === 0)
      return <EmptyState icon="account-group-outline" title={t("hr.nobody")} message={t("hr.nobodyHelp")} />;
    const count = (...stages) => rows.filter((row) => stages.includes(row.stage)).length;
    return (
      <>
        <Grid>
          <CountCard tone="warning" label={t("hr.withoutTargets")} count={count("unset", "draft")} />
          <CountCard label={t("hr.underWay")} count={count("issued", "reviewed")} />
          <CountCard tone="success" label={valueText("acknowledged")} count={count("acknowledged")} />
        </Grid>
        <ExportableTable
          title={`${t("hr.tabs.team")} ${quarter}`}
          columns={columns}
          rows={rows}
          onRowPress={({ id }) => navigation.navigate("Employee", { userId: id, tab: "performance", quarter })}
        />
      </>
    );
  }
  return (
    <>
      <QuarterStepper value={quarter} onChange={(value) => navigation.setParams({ quarter: value })} />
      <QueryState query={useTeamTable(quarter)}>{show}</QueryState>
    </>
  );
}
