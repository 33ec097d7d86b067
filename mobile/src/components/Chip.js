import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../theme";
import { tinted } from "./Card";
import { Icon } from "./Icon";
import { Caption } from "./Typography";

/** Pass `icon={null}` for a plain tag, such as a type. */
export const Chip = ({ label, tone = "neutral", icon = tones[tone].icon }) => (
  <View style={styles.frame}>
    <View style={[styles.chip, tinted(tone)]}>
      {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
      <Caption bold tone={tone}>
        {label}
      </Caption>
    </View>
  </View>
);

const STATUS_LOOKS = [
  { tone: "success", of: ["approved", "done", "sent", "matched", "uploaded", "closed", "passed", "active"] },
  { tone: "danger", of: ["rejected", "failed", "error", "conflict", "overdue"] },
  { tone: "danger", icon: "undo-variant", of: ["returned"] },
  { tone: "warning", of: ["partial", "unverified"] },
  { tone: "warning", icon: "clock-outline", of: ["pending", "queued", "applied"] },
  { tone: "info", icon: "progress-clock", of: ["in_progress", "planned"] },
  { tone: "info", icon: "send-check-outline", of: ["submitted", "disbursed"] },
  { tone: "neutral", icon: "pencil-outline", of: ["draft"] },
];

export function StatusChip({ status, label }) {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_LOOKS.find(({ of }) => of.includes(status)) ?? {};
  return <Chip label={label ?? t(`values.${status}`)} tone={tone} icon={icon} />;
}

const styles = StyleSheet.create({
  // The frame keeps the pill at its own width in a column, and centred in a row.
  frame: { flexDirection: "row", maxWidth: "100%" },
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
