import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Body, Caption, Card, Chip, Icon, Row, Touchable } from "../../components";
import {
  lastSyncText,
  shownScore,
  STANDING_LOOKS,
  standingState,
  standingText,
  stateText,
} from "../../features/classroom/boardWords";
import { exerciseTitle } from "../../features/training/words";
import { colors, radii, sizes, spacing, tones } from "../../theme";

function Cell({ trainee, standing, onPress }) {
  const state = standingState(standing);
  if (state === "not_started") return <View style={[styles.cell, styles.blank]} />;
  const { tone, icon } = STANDING_LOOKS[state];
  return (
    <Touchable
      aria-label={`${trainee.name}, ${exerciseTitle(standing.exercise)}: ${standingText(standing)}`}
      onPress={() => onPress(trainee, standing.exercise)}
      style={[styles.cell, { backgroundColor: tones[tone].background }]}
    >
      <Body bold tone={tone}>
        {shownScore(standing) ?? "–"}
      </Body>
      <Row gap="xxs">
        <Icon name={icon} size={14} tone={tone} />
        {standing.checks > 0 && <Caption tone={tone}>×{standing.checks}</Caption>}
      </Row>
    </Touchable>
  );
}

function Legend({ exercises }) {
  const { t } = useTranslation();
  return (
    <Card title={t("classroom.board.legend")}>
      <Row wrap>
        {["passed", "working", "stuck", "returned"].map((state) => (
          <Chip key={state} {...STANDING_LOOKS[state]} label={stateText(state)} />
        ))}
        <Caption>{t("classroom.board.cellNote")}</Caption>
      </Row>
      <Row wrap top gap="xs">
        {exercises.map((exercise, index) => (
          <Caption key={exercise.id} style={styles.legendEntry}>
            {index + 1}. {exerciseTitle(exercise)}
          </Caption>
        ))}
      </Row>
    </Card>
  );
}

/** Trainees down the side and exercises across the top, for a laptop. */
export function BoardGrid({ exercises, trainees, onTrainee, onCell }) {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <ScrollView horizontal contentContainerStyle={styles.sheet}>
          <Row gap="xs" style={[styles.line, styles.head]}>
            <Caption bold style={styles.name}>
              {t("classroom.columns.name")}
            </Caption>
            {exercises.map(({ id }, index) => (
              <Caption key={id} bold center style={styles.column}>
                {index + 1}
              </Caption>
            ))}
          </Row>
          {trainees.map((trainee) => (
            <Row key={trainee.id} gap="xs" style={styles.line}>
              <Touchable onPress={() => onTrainee(trainee)} style={styles.name}>
                <Body bold tone="info">
                  {trainee.name}
                </Body>
                <Caption>{lastSyncText(trainee)}</Caption>
              </Touchable>
              {trainee.standings.map((standing, index) => (
                <Cell key={index} trainee={trainee} standing={standing} onPress={onCell} />
              ))}
            </Row>
          ))}
        </ScrollView>
      </Card>
      <Legend exercises={exercises} />
    </>
  );
}

const column = { flexGrow: 1, flexShrink: 0, width: sizes.touch, maxWidth: 2 * sizes.touch };

const styles = StyleSheet.create({
  card: { padding: spacing.none, overflow: "hidden" },
  sheet: { flexGrow: 1, flexDirection: "column" },
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderTopWidth: 1, borderColor: colors.border },
  head: { minHeight: 40, borderTopWidth: 0, backgroundColor: colors.cardHeader },
  name: { width: 220, flexShrink: 0 },
  column,
  cell: {
    ...column,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
  },
  blank: { backgroundColor: colors.cardHeader },
  legendEntry: { width: 320 },
});
