import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Card,
  Chart,
  CountCard,
  EmptyState,
  ExportableTable,
  ExportButton,
  Grid,
  KeyValues,
  Row,
  Section,
  tableOf,
} from "../../components";
import { joined } from "../../features/books/words";
import { hasFigures, measureColumns, MEASURES, measureText } from "../../features/reports/measures";
import { periodText } from "../../features/reports/period";
import { formatMonth } from "../../i18n";

export function NothingRecorded() {
  const { t } = useTranslation();
  return <EmptyState icon="chart-bar" title={t("reports.nothing")} message={t("reports.nothingHint")} />;
}

function MeasureCard({ measure: { name, format, chart }, months }) {
  const { t } = useTranslation();
  const points = months.map((row) => ({ label: formatMonth(row.month), value: row[name] }));
  return (
    <Card title={measureText(name)} testID={`report-${name}`}>
      <Grid minWidth={280} gap="xl">
        <Chart
          title={measureText(name)}
          points={points}
          formatValue={format}
          xTitle={t("reports.month")}
          yTitle={t(`reports.axes.${name}`)}
          {...chart}
        />
        <KeyValues items={points.map(({ label, value }) => ({ label, value: format(value) }))} />
      </Grid>
    </Card>
  );
}

function ByCbo({ title, period, report: { cbos, total } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columns = [
    { title: t("reports.cbo"), flex: 1.5, cell: (row) => row.name },
    { title: t("reports.village"), cell: (row) => row.village ?? null },
    ...measureColumns(),
  ];
  return (
    <Section title={t("reports.byCbo")}>
      <ExportableTable
        title={joined(t("reports.byCbo"), title)}
        columns={columns}
        rows={cbos}
        totals={{ ...total, name: t("common.total") }}
        onRowPress={({ id }) => navigation.push("Reports", { cboId: id, ...period })}
      />
    </Section>
  );
}

/** A report's headline figures and charts, and with `byCbo` a line for each CBO. `name` goes on its exports. */
export function Figures({ name: subject, period, report, byCbo }) {
  const { t } = useTranslation();
  if (!hasFigures(report)) return <NothingRecorded />;
  const title = joined(subject, periodText(period));
  const columns = [{ title: t("reports.month"), cell: (row) => formatMonth(row.month) }, ...measureColumns()];
  return (
    <>
      <Grid minWidth={200}>
        {MEASURES.map(({ name, format }) => (
          <CountCard key={name} tone="neutral" label={measureText(name)} count={format(report.total[name])} />
        ))}
      </Grid>
      {MEASURES.map((measure) => (
        <MeasureCard key={measure.name} measure={measure} months={report.months} />
      ))}
      <Row wrap>
        <ExportButton
          label={t("reports.exportMonths")}
          title={joined(t("reports.byMonth"), title)}
          table={() => tableOf(columns, report.months)}
        />
      </Row>
      {byCbo && <ByCbo title={title} period={period} report={report} />}
    </>
  );
}
