import { newId, returningComment } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askForText, Button, EmptyState, Notice, QueryState, Screen, SelectBox, toast } from "../../components";
import { useTrainee } from "../../features/classroom/queries";
import { saveRecord } from "../../features/records";
import { exerciseTitle } from "../../features/training/words";
import { formatDay } from "../../i18n";
import { AttemptReview } from "../training/AttemptReview";

const MAX_COMMENT_LENGTH = 1000;

function Attempts({ user, standing }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  const checks = standing.attempts.flatMap((attempt) => attempt.marks.map((marks) => ({ attempt, marks })));
  const chosen = checks.find(({ marks }) => marks.id === chosenId) ?? checks.at(-1);
  const attempt = chosen?.attempt ?? standing.attempts.at(-1);
  const options = checks.map(({ marks }, index) => ({
    value: marks.id,
    label: t("classroom.attempts.option", {
      number: index + 1,
      mode: t(`classroom.modes.${marks.mode}`),
      score: marks.score,
      day: formatDay(marks.marked_on),
    }),
  }));

  async function sendBack() {
    const comment = await askForText({
      title: t("classroom.attempts.returnTo", { name: user.name }),
      label: t("classroom.attempts.comment"),
      confirmLabel: t("classroom.attempts.send"),
      maxLength: MAX_COMMENT_LENGTH,
    });
    if (comment === null) return;
    await saveRecord("attempt_comments", returningComment(standing, attempt, { id: newId(), comment }));
    toast.success(t("classroom.attempts.returned"));
  }

  return (
    <Screen
      title={user.name}
      subtitle={exerciseTitle(standing.exercise)}
      footer={<Button icon="undo-variant" label={t("classroom.attempts.return")} onPress={sendBack} />}
    >
      {checks.length > 1 && (
        <SelectBox
          label={t("classroom.attempts.which")}
          options={options}
          value={chosen.marks.id}
          onChange={setChosenId}
        />
      )}
      {attempt.comments.map(({ id, comment }) => (
        <Notice
          key={id}
          tone="warning"
          icon="undo-variant"
          title={t("classroom.attempts.returned")}
          message={comment}
        />
      ))}
      {chosen ? (
        <AttemptReview {...chosen} />
      ) : (
        <EmptyState
          icon="progress-clock"
          title={t("classroom.attempts.unmarkedTitle")}
          message={t("classroom.attempts.unmarkedMessage")}
        />
      )}
    </Screen>
  );
}

export function TraineeAttemptsScreen({ route }) {
  const { t } = useTranslation();
  const { userId, exerciseId } = route.params;
  return (
    <QueryState query={useTrainee(userId)}>
      {({ user, progress }) => {
        const standing = progress?.standings.find(({ exercise }) => exercise.id === exerciseId);
        if (standing?.attempts.length > 0) return <Attempts user={user} standing={standing} />;
        return <EmptyState icon="timer-sand-empty" title={t("classroom.states.not_started")} />;
      }}
    </QueryState>
  );
}
