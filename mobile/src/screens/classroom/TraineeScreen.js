import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Button,
  Card,
  Chip,
  EmptyState,
  ListRow,
  ProgressBar,
  QueryState,
  Row,
  Screen,
  Stack,
  toast,
} from "../../components";
import { PrintButton } from "../../components/OutputButtons";
import { resetTrainee, unseatTrainee } from "../../features/classroom/api";
import { shownScore, STANDING_LOOKS, standingState, stateText } from "../../features/classroom/boardWords";
import { useTrainee } from "../../features/classroom/queries";
import { slipsDocument } from "../../features/classroom/slips";
import { exerciseTitle } from "../../features/training/words";
import { CertificateCard } from "../training/CertificateCard";

function StandingRow({ standing, onPress }) {
  const { t } = useTranslation();
  const state = standingState(standing);
  const score = shownScore(standing);
  return (
    <ListRow
      title={exerciseTitle(standing.exercise)}
      subtitle={
        score !== null &&
        `${t("classroom.board.score", { score })} · ${t("classroom.board.tries", { count: standing.checks })}`
      }
      trailing={<Chip {...STANDING_LOOKS[state]} label={stateText(state)} />}
      onPress={standing.attempts.length > 0 ? onPress : undefined}
    />
  );
}

function Trainee({ user, seat, progress, certificates, navigation }) {
  const { t } = useTranslation();
  const confirms = (action) =>
    askToConfirm({
      title: t(`classroom.trainee.${action}.question`, { name: user.name }),
      message: t(`classroom.trainee.${action}.message`),
      confirmLabel: t(`classroom.trainee.${action}.action`),
      danger: true,
    });

  async function reset() {
    if (!(await confirms("reset"))) return;
    await resetTrainee(user.id);
    toast.success(t("classroom.trainee.reset.done", { name: user.name }));
  }

  async function unseat() {
    if (!(await confirms("unseat"))) return;
    await unseatTrainee(user.id);
    navigation.goBack();
  }

  return (
    <Screen narrow title={user.name} subtitle={progress?.course.name}>
      <Card>
        {progress ? (
          <ProgressBar
            tone="success"
            value={progress.passed / progress.required}
            label={t("classroom.board.passedOf", { passed: progress.passed, total: progress.required })}
          />
        ) : null}
        <Row wrap>
          <PrintButton
            grow
            compact
            label={t("classroom.slips.printOne")}
            content={() => slipsDocument(user.name, [user.id])}
          />
          {progress ? (
            <Button
              grow
              compact
              variant="danger"
              icon="restart"
              label={t("classroom.trainee.reset.action")}
              onPress={reset}
            />
          ) : null}
          {seat ? (
            <Button grow compact variant="ghost" label={t("classroom.trainee.unseat.action")} onPress={unseat} />
          ) : null}
        </Row>
      </Card>
      {certificates.map((certificate) => (
        <CertificateCard key={certificate.id} certificate={certificate} />
      ))}
      {progress ? null : (
        <EmptyState
          icon="creation-outline"
          title={t("classroom.roster.waiting")}
          message={t("classroom.trainee.notSetUp")}
        />
      )}
      <Stack gap="sm">
        {progress?.standings.map((standing) => (
          <StandingRow
            key={standing.exercise.id}
            standing={standing}
            onPress={() =>
              navigation.navigate("TraineeAttempts", { userId: user.id, exerciseId: standing.exercise.id })
            }
          />
        ))}
      </Stack>
    </Screen>
  );
}

export function TraineeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useTrainee(route.params.userId);
  return (
    <QueryState query={query}>
      {(trainee) =>
        trainee.user ? (
          <Trainee {...trainee} navigation={navigation} />
        ) : (
          <EmptyState icon="account-question-outline" title={t("classroom.trainee.missing")} />
        )
      }
    </QueryState>
  );
}
