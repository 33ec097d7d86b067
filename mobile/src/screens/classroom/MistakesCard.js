import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Body, Button, Caption, Card, Grid, ProgressBar, Stack } from "../../components";
import { exerciseTitle, mistakeName } from "../../features/training/words";

const FIRST_SHOWN = 3;

export function MistakesCard({ mistakes, classSize }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const hidden = showsAll ? 0 : mistakes.length - FIRST_SHOWN;
  const more = hidden > 0 && (
    <Button compact variant="ghost" label={t("common.showMore", { count: hidden })} onPress={() => setShowsAll(true)} />
  );
  return (
    <Card title={t("classroom.board.mistakes")} action={more}>
      {mistakes.length === 0 ? (
        <Caption>{t("classroom.board.noMistakes")}</Caption>
      ) : (
        <Grid minWidth={260} gap="lg">
          {mistakes.slice(0, showsAll ? undefined : FIRST_SHOWN).map(({ kind, trainees, exercise }) => (
            <Stack key={kind} gap="xs">
              <Body bold>{mistakeName(kind)}</Body>
              <ProgressBar
                tone="warning"
                value={trainees / classSize}
                label={t("classroom.board.madeBy", { trainees, total: classSize })}
              />
              <Caption>{t("classroom.board.mostlyIn", { exercise: exerciseTitle(exercise) })}</Caption>
            </Stack>
          ))}
        </Grid>
      )}
    </Card>
  );
}
