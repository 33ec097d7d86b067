import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Body,
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  QueryState,
  Row,
  Screen,
} from "../../components";
import { handIn, isClosed, startAttempt, useExercise } from "../../features/training/attempts";
import { exerciseTitle } from "../../features/training/words";
import { AttemptReview } from "./AttemptReview";
import { PapersButton } from "./PapersButton";

function Work({ attempt, scene, answers, guide, open }) {
  const { t } = useTranslation();
  const isGuided = attempt.mode === "guided";
  // Outside the guided mode, where it opens must not give away what is wrong.
  const place = (isGuided && guide.steps[guide.current]?.opens) || scene.entries[0].opens(answers);
  return (
    <Card title={t(`classroom.modes.${attempt.mode}`)}>
      {isGuided &&
        guide.steps.map(({ name, done }, index) => (
          <Body key={name} bold={index === guide.current} tone={done ? "success" : undefined}>
            {done ? "✓" : `${index + 1}.`} {t(`training.steps.${name}`)}
          </Body>
        ))}
      <Row wrap>
        <Button grow variant="secondary" icon="pencil-outline" label={t("training.work")} onPress={() => open(place)} />
        <PapersButton grow scene={scene} />
      </Row>
    </Card>
  );
}

function Exercise({ course, standing, navigation, ...work }) {
  const { t } = useTranslation();
  const { exercise } = standing;
  const { attempt, scene, answers } = work;
  const isOpen = attempt && !isClosed(attempt);
  const marks = attempt?.marks.at(-1);
  const lesson = exercise.slug ? t(`training.lessons.${exercise.slug}`) : exercise.lesson;
  const open = (place) => navigation.navigate(...place);

  async function start(mode) {
    const question = { title: t("training.restartQuestion"), message: t("training.restartMessage") };
    if (!isOpen || marks?.score === 100 || (await askToConfirm(question))) await startAttempt(standing, mode);
  }
  async function check() {
    if (attempt.mode !== "test" || (await askToConfirm({ title: t("training.handInQuestion") }))) await handIn(scene);
  }

  const footer = isOpen && (
    <Button label={t(attempt.mode === "test" ? "training.handIn" : "training.check")} onPress={check} />
  );
  return (
    <Screen narrow title={exerciseTitle(exercise)} footer={footer}>
      {standing.returned ? (
        <Notice
          tone="warning"
          icon="undo-variant"
          title={t("classroom.attempts.returned")}
          message={standing.returned.comment}
        />
      ) : null}
      {standing.passed && <Notice tone="success" message={t("training.passedWith", { score: standing.counted })} />}
      {lesson ? (
        <Card title={t("classroom.own.lesson")}>
          <Body>{lesson}</Body>
        </Card>
      ) : null}
      {isOpen ? <Work {...work} open={open} /> : null}
      {marks ? (
        <AttemptReview
          brief
          attempt={attempt}
          marks={marks}
          onOpen={isOpen ? (entry) => open(entry.opens(answers)) : undefined}
        />
      ) : null}
      <Body tone="neutral">
        {t("training.toPass", { mark: course.pass_mark, mode: t(`classroom.modes.${course.passing_mode}`) })}
      </Body>
      {course.modes.map((mode) => (
        <ListRow
          key={mode}
          title={t(`classroom.modes.${mode}`)}
          subtitle={t(`classroom.modeNotes.${mode}`)}
          trailing={
            <Button
              compact
              variant={attempt ? "secondary" : "primary"}
              label={t(attempt ? "training.restart" : "training.start")}
              accessibilityLabel={`${t(attempt ? "training.restart" : "training.start")}: ${t(`classroom.modes.${mode}`)}`}
              onPress={() => start(mode)}
            />
          }
        />
      ))}
    </Screen>
  );
}

export function ExerciseScreen({ route, navigation }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useExercise(route.params.exerciseId)}>
      {(data) =>
        data ? <Exercise {...data} navigation={navigation} /> : <EmptyState title={t("problems.NOT_ENROLLED")} />
      }
    </QueryState>
  );
}
