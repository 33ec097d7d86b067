import { buildScene, explainMarks, formatAmount, isSameAnswer, loadExercise } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Button, CountCard, DataTable, Grid, Notice, QueryState, Row, Section } from "../../components";
import { accountText, joined } from "../../features/books/words";
import { useLiveQuery } from "../../features/records";
import { answerText, entryName, mistakeName } from "../../features/training/words";

function Slip({ kind, cost, differences, effects, onOpen }) {
  const { t } = useTranslation();
  const lines = [
    ...differences.map(({ entry, expected, actual }) =>
      t("marking.difference", {
        entry: entryName(entry),
        actual: answerText(entry, actual),
        expected: answerText(entry, expected),
      }),
    ),
    ...effects.map(({ account, subject, change }) =>
      t(change > 0 ? "marking.tooHigh" : "marking.tooLow", {
        account: joined(subject, accountText(account)),
        amount: formatAmount(Math.abs(change)),
      }),
    ),
  ];
  return (
    <Notice tone="warning" title={`${mistakeName(kind)} (−${cost})`} message={lines.join("\n")}>
      {onOpen && differences.length > 0 ? (
        <Row>
          <Button
            compact
            variant="secondary"
            label={t("training.correct")}
            onPress={() => onOpen(differences[0].entry)}
          />
        </Row>
      ) : null}
    </Notice>
  );
}

/** One marked hand-in beside its key, or if `brief` only its slips. It needs none of the trainee's CBOs on this device. */
export function AttemptReview({ attempt, marks, brief, onOpen }) {
  const { t } = useTranslation();
  const query = useLiveQuery(
    async (view) => {
      const scene = buildScene(await loadExercise(view, attempt.exercise_id), attempt);
      return { entries: scene.entries, ...(await explainMarks(scene, marks)) };
    },
    [marks.id],
  );
  return (
    <QueryState query={query}>
      {({ entries, answers, slips }) => (
        <>
          <Grid>
            <CountCard icon="star-outline" label={t("marking.score")} count={marks.score} />
            <CountCard
              tone={slips.length > 0 ? "warning" : "success"}
              icon="magnify"
              label={t("marking.slips")}
              count={slips.length}
            />
          </Grid>
          {slips.map((slip, index) => (
            <Slip key={index} {...slip} onOpen={onOpen} />
          ))}
          {!brief && (
            <Section title={t("marking.besideKey")}>
              <DataTable
                rows={entries.filter(({ key, right, type }) => right || answers[key] || type === "attendance")}
                keyOf={({ key }) => key}
                toneOf={(entry) => (isSameAnswer(entry, entry.right, answers[entry.key]) ? undefined : "danger")}
                columns={[
                  { key: "name", title: t("marking.entry"), flex: 1.3, render: entryName },
                  {
                    key: "hers",
                    title: t("marking.entered"),
                    numeric: true,
                    render: (entry) => answerText(entry, answers[entry.key]),
                  },
                  {
                    key: "right",
                    title: t("marking.key"),
                    numeric: true,
                    render: (entry) => answerText(entry, entry.right),
                  },
                ]}
              />
            </Section>
          )}
        </>
      )}
    </QueryState>
  );
}
