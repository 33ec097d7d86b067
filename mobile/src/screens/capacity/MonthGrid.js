import { groupBy } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Body, Caption, Card, Row, Touchable } from "../../components";
import { calendarWeeks } from "../../features/capacity/calendarWeeks";
import { today } from "../../features/records";
import { formatDay } from "../../i18n";
import { colors, radii, sizes, spacing, tones } from "../../theme";

function toneOf(sessions) {
  if (sessions.some(({ state }) => state === "overdue")) return "danger";
  return sessions.every(({ state }) => state === "done") ? "success" : "info";
}

function Day({ day, sessions, selected, onSelect }) {
  const { t } = useTranslation();
  const number = day && <Body bold={day === today()}>{Number(day.slice(-2))}</Body>;
  if (!sessions) return <View style={styles.day}>{number}</View>;
  const tone = toneOf(sessions);
  return (
    <Touchable
      aria-label={t("capacity.block.sessionsOn", { day: formatDay(day), count: sessions.length })}
      aria-pressed={selected}
      onPress={() => onSelect(selected ? null : day)}
      style={[styles.day, { backgroundColor: tones[tone].background }, selected && styles.selected]}
    >
      {number}
      <Caption bold tone={tone}>{`×${sessions.length}`}</Caption>
    </Touchable>
  );
}

/** A month with the number of sessions on each day. A day that has some can be selected. */
export function MonthGrid({ month, sessions, selected, onSelect }) {
  const { t } = useTranslation();
  const byDay = groupBy(sessions, (session) => session.day);
  return (
    <Card gap="xxs" style={styles.card}>
      <Row gap="xxs" aria-hidden>
        {t("period.weekdays")
          .split(",")
          .map((name) => (
            <Caption key={name} center bold style={styles.weekday}>
              {name}
            </Caption>
          ))}
      </Row>
      {calendarWeeks(month).map((week, index) => (
        <Row key={index} gap="xxs">
          {week.map((day, weekday) => (
            <Day key={weekday} day={day} sessions={byDay.get(day)} selected={day === selected} onSelect={onSelect} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  day: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    minHeight: sizes.touch,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
});
