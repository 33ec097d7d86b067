import { StyleSheet } from "react-native";
import { spacing, tones } from "../theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Body, Caption, Figure } from "./Typography";

/** A tinted figure over its name. With `onPress` it serves as a filter. */
export function CountCard({ label, count, note, tone = "info", icon, onPress, selected, ...props }) {
  const isPlain = tone === "neutral";
  return (
    <Card
      tone={isPlain ? undefined : tone}
      gap="none"
      onPress={onPress}
      role={onPress ? "button" : "group"}
      aria-label={`${label}: ${count}`}
      aria-pressed={onPress && selected}
      style={[styles.card, selected && { borderColor: tones[tone].text }]}
      {...props}
    >
      <Row between>
        <Figure tone={isPlain ? undefined : tone}>{count}</Figure>
        {icon ? <Icon name={icon} tone={tone} /> : null}
      </Row>
      <Body bold tone={tone}>
        {label}
      </Body>
      {note ? <Caption>{note}</Caption> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: spacing.md, borderWidth: 2 },
});
