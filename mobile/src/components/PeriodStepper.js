import { monthsAfter, quartersAfter } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatMonth } from "../i18n";
import { spacing } from "../theme";
import { IconButton } from "./Button";
import { Card } from "./Card";
import { Row } from "./Layout";
import { Subheading } from "./Typography";

function PeriodStepper({ unit, label, onStep }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row between>
        <IconButton icon="chevron-left" label={t(`period.previous.${unit}`)} onPress={() => onStep(-1)} />
        <Subheading center aria-live="polite">
          {label}
        </Subheading>
        <IconButton icon="chevron-right" label={t(`period.next.${unit}`)} onPress={() => onStep(1)} />
      </Row>
    </Card>
  );
}

/** `value` is written "2026-04". */
export const MonthStepper = ({ value, onChange }) => (
  <PeriodStepper
    unit="month"
    label={formatMonth(value)}
    onStep={(count) => onChange(monthsAfter(`${value}-01`, count).slice(0, 7))}
  />
);

export function QuarterStepper({ value, onChange }) {
  const { t } = useTranslation();
  const label = `${value} · ${t(`period.${value.slice(-2)}`)}`;
  return <PeriodStepper unit="quarter" label={label} onStep={(count) => onChange(quartersAfter(value, count))} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.none, maxWidth: 420 },
});
