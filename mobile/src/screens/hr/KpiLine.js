import { useNavigation } from "@react-navigation/native";
import { Body, Button, Caption, Card, Chip, ProgressBar, Row } from "../../components";
import { SyncMark } from "../../features/records";
import { formatPercent, t } from "../../i18n";

export const targetText = ({ target, weight_pct, lower_is_better }) =>
  t(lower_is_better ? "hr.kpi.atMost" : "hr.kpi.targetAndWeight", { target, weight_pct });

export function RecordsButton({ kpi: { user_id, quarter, measure } }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate("KpiRecords", { userId: user_id, quarter, measure });
  return <Button compact variant="ghost" icon="file-search-outline" label={t("hr.kpi.records")} onPress={open} />;
}

/** One KPI with its share of the score worked out. */
export function KpiLine({ line, onTrain }) {
  const { id, name, actual, attainment, weight_pct, points, weak, measure } = line;
  const worked = t("hr.kpi.worked", { actual, weight_pct, share: formatPercent(attainment), points });
  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      gap="sm"
      action={weak && <Chip tone="warning" label={t("hr.kpi.weak")} />}
    >
      <Caption>{targetText(line)}</Caption>
      {attainment !== null && (
        <ProgressBar hideLabel label={name} tone={weak ? "warning" : "success"} value={attainment} />
      )}
      <Body bold={attainment !== null}>{attainment === null ? t("hr.kpi.noActual") : worked}</Body>
      <SyncMark table="kpis" id={id} />
      {(measure || (weak && onTrain)) && (
        <Row wrap>
          {weak && onTrain && (
            <Button
              compact
              variant="secondary"
              icon="school-outline"
              label={t("hr.followUp.assign")}
              onPress={onTrain}
            />
          )}
          {measure && <RecordsButton kpi={line} />}
        </Row>
      )}
    </Card>
  );
}
