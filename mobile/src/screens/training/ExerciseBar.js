import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Body, Caption, Row, Touchable } from "../../components";
import { useOpenWork } from "../../features/training/useOpenWork";
import { exerciseTitle } from "../../features/training/words";
import { sizes, spacing, tones } from "../../theme";
import { PapersButton } from "./PapersButton";

/** Keeps the attempt under way, its hint and its papers one tap from any screen. */
export function ExerciseBar({ route, navigation }) {
  const { t } = useTranslation();
  const work = useOpenWork(route.params);
  if (!work || route.name === "Exercise") return null;
  const { attempt, scene, guide } = work;
  const step = attempt.mode === "guided" && guide.steps[guide.current];
  const open = () => navigation.navigate("Exercise", { exerciseId: attempt.exercise_id }, { pop: true });
  return (
    <Row style={styles.bar}>
      <Touchable aria-label={t("training.backToExercise")} onPress={open} style={styles.words}>
        <Body bold tone="info" numberOfLines={1}>
          {exerciseTitle(scene.exercise)}
        </Body>
        <Caption>{step ? t(`training.steps.${step.name}`) : t("training.tapToCheck")}</Caption>
      </Touchable>
      <PapersButton compact scene={scene} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, backgroundColor: tones.info.background },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: "center" },
});
