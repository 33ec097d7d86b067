import { useTranslation } from "react-i18next";
import { Caption, Card, EmptyState, ExportButton, Grid, PrintButton, Row, Stack, tableOf } from "../../components";
import { gapText, toTenths } from "../../features/capacity/words";
import { DomainScore } from "./Scores";

/** Before and after in every domain, for the group and for its members on average. */
export function ImpactView({ cbo, impact }) {
  const { t } = useTranslation();
  if (impact.length === 0) {
    return <EmptyState icon="chart-bar" title={t("capacity.noImpact")} message={t("capacity.baselineHelp")} />;
  }
  const title = t("capacity.impactOf", { name: cbo.name });
  const columns = [
    { title: t("capacity.domain"), cell: (line) => gapText(line.domain) },
    { title: t("capacity.askedOf"), cell: (line) => t(`capacity.subjects.${line.subject}`) },
    { title: t("capacity.before"), cell: (line) => toTenths(line.before ?? line.score) },
    { title: t("capacity.after"), cell: (line) => toTenths(line.after) },
    { title: t("capacity.change"), cell: (line) => toTenths(line.change) },
  ];
  const table = () => tableOf(columns, impact);
  const subjects = [...new Set(impact.map((line) => line.subject))];
  const noteOf = ({ subject, compared, evaluated }) =>
    subject === "member" && t("capacity.membersAveraged", { count: compared || evaluated });

  return (
    <Stack>
      <Caption>{t("capacity.impactHelp")}</Caption>
      <Grid minWidth={320}>
        {subjects.map((subject) => (
          <Card key={subject} title={t(`capacity.subjects.${subject}`)}>
            {impact
              .filter((line) => line.subject === subject)
              .map((line) => (
                <DomainScore key={line.domain} {...line} after={line.after ?? line.score} note={noteOf(line)} />
              ))}
          </Card>
        ))}
      </Grid>
      <Row wrap>
        <PrintButton content={() => ({ title, subtitle: cbo.village, sections: [{ table: table() }] })} />
        <ExportButton title={title} table={table} />
      </Row>
    </Stack>
  );
}
