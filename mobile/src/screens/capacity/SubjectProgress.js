import { questionnaireOf } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, Chart, Chip, CountCard, EmptyState, Grid, ListRow, Notice, Stack } from "../../components";
import { changeText } from "../../features/capacity/words";
import { SyncMark } from "../../features/records";
import { formatDay, formatMonth } from "../../i18n";
import { ChangeChip, DomainScore, trendOf } from "./Scores";

function LatestScores({ history }) {
  const { t } = useTranslation();
  const latest = history.at(-1);
  const { reference, improvement } = latest;
  const alike = history.filter(({ likeness }) => likeness === latest.likeness);
  const domains = Object.entries(latest.domains);
  return (
    <>
      <Grid>
        <CountCard
          label={t(latest.is_baseline ? "capacity.baseline" : "capacity.latest")}
          count={`${latest.total} / ${latest.most}`}
          note={formatDay(latest.date)}
        />
        {reference && (
          <CountCard
            label={t("capacity.improvement")}
            count={changeText(improvement)}
            note={t("capacity.since", { total: reference.total, day: formatDay(reference.date) })}
            {...trendOf(improvement)}
          />
        )}
      </Grid>
      {alike.length < history.length && <Notice message={t("capacity.unlike")} />}
      <Grid minWidth={320}>
        {domains.length > 0 && (
          <Card title={t("capacity.byDomain")}>
            {domains.map(([domain, score]) => (
              <DomainScore key={domain} domain={domain} score={score} before={reference?.domains[domain]} />
            ))}
          </Card>
        )}
        {reference && (
          <Card title={t("capacity.overTime")}>
            <Chart
              kind="line"
              title={t("capacity.overTime")}
              max={latest.most}
              minStep={1}
              points={alike.map(({ date, total }) => ({ label: formatMonth(date), value: total }))}
            />
          </Card>
        )}
      </Grid>
    </>
  );
}

/** The scores and history of an SHG, or with `memberId` of one of its members. */
export function SubjectProgress({ history, cboId, memberId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (evaluationId) => navigation.navigate("EvaluationForm", { cboId, memberId, evaluationId });
  const start = (label) => <Button icon="clipboard-edit-outline" label={t(label)} onPress={() => open()} />;

  if (history.length === 0) {
    return (
      <EmptyState icon="chart-timeline-variant" title={t("capacity.noBaseline")} message={t("capacity.baselineHelp")}>
        {start("capacity.takeBaseline")}
      </EmptyState>
    );
  }
  return (
    <Stack>
      {start("capacity.evaluateAgain")}
      <LatestScores history={history} />
      {[...history].reverse().map((evaluation) => (
        <ListRow
          key={evaluation.id}
          title={`${formatDay(evaluation.date)} · ${evaluation.total} / ${evaluation.most}`}
          subtitle={
            questionnaireOf(evaluation)
              ? t("capacity.version", { version: questionnaireOf(evaluation).version })
              : t("capacity.otherQuestions")
          }
          trailing={
            evaluation.is_baseline ? (
              <Chip tone="info" icon="flag-outline" label={t("capacity.baseline")} />
            ) : (
              <ChangeChip change={evaluation.improvement} />
            )
          }
          onPress={questionnaireOf(evaluation) && (() => open(evaluation.id))}
        >
          <SyncMark table="evaluations" id={evaluation.id} />
        </ListRow>
      ))}
    </Stack>
  );
}
