import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Body, Caption, Card, Chip, Icon, Row, Stack, Subheading } from "../../components";
import { spacing } from "../../theme";

/** Of a list, only the lines that the other side lacks: two changed amounts would be lost among twenty. */
function tellingLines(lines, otherLines) {
  const own = lines.filter((line) => !otherLines.includes(line));
  return lines.length > 3 && own.length > 0 ? own : lines;
}

function Side({ field, side, other, chosen, onChoose }) {
  const { t } = useTranslation();
  const lines = tellingLines(field[side], field[other]);
  const same = field[side].length - lines.length;
  const isChosen = chosen === side;
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? "info" : undefined}
      gap="xs"
      onPress={() => onChoose(side)}
      style={styles.side}
    >
      <Row gap="xs">
        <Icon name={isChosen ? "radiobox-marked" : "radiobox-blank"} size={20} tone={isChosen ? "info" : "neutral"} />
        <Caption bold>{t(`sync.conflict.${side}`)}</Caption>
      </Row>
      {lines.map((line, index) => (
        <Body key={index}>{line}</Body>
      ))}
      {same > 0 && <Caption>{t("sync.conflict.sameLines", { count: same })}</Caption>}
    </Card>
  );
}

/** One field that differs, with her value and the server's side by side. Tapping one chooses it. */
export function FieldComparison({ field, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={field.label}>
      <Row between wrap>
        <Subheading>{field.label}</Subheading>
        <Chip tone="warning" icon="not-equal-variant" label={t("sync.conflict.differs")} />
      </Row>
      <Row style={styles.sides}>
        <Side field={field} side="mine" other="theirs" chosen={chosen} onChoose={onChoose} />
        <Side field={field} side="theirs" other="mine" chosen={chosen} onChoose={onChoose} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: "stretch" },
  side: { flex: 1, minWidth: 0, padding: spacing.md },
});
