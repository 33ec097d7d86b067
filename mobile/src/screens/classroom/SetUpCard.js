import { useTranslation } from "react-i18next";
import { Button, Card, Notice, ProgressBar, Row, toast } from "../../components";
import { setUpTrainees, useSetUpProgress } from "../../features/classroom/setUp";

/** Shown while any trainee lacks her practice set, or the course has changed since she got it. */
export function SetUpCard({ board, onStart }) {
  const { t } = useTranslation();
  const progress = useSetUpProgress(board.batch.id);
  const waiting = board.trainees.filter(({ isSetUp }) => !isSetUp);
  const isUpdate = waiting.every(({ standings }) => standings.some(Boolean));
  const words = isUpdate ? "classroom.setUp.update" : "classroom.setUp.first";

  async function setUp() {
    onStart();
    await setUpTrainees(
      board.batch.id,
      waiting.map(({ id }) => id),
    );
    toast.success(t("classroom.setUp.done"));
  }

  if (progress) {
    return (
      <Card title={t("classroom.setUp.running")}>
        <ProgressBar value={progress.done / progress.total} label={t("classroom.setUp.progress", progress)} />
      </Card>
    );
  }
  if (waiting.length === 0) return null;
  return (
    <Notice
      icon="creation-outline"
      title={t(`${words}.title`, { count: waiting.length })}
      message={t(`${words}.message`)}
    >
      <Row>
        <Button label={t(`${words}.action`)} onPress={setUp} />
      </Row>
    </Notice>
  );
}
