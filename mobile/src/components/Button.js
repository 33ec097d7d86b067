import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { colors, radii, sizes, spacing, tones, typography } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Caption } from "./Typography";
import { usePress } from "./usePress";

const VARIANTS = {
  primary: { ink: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { ink: colors.primaryDark, backgroundColor: colors.card, borderColor: colors.primary },
  ghost: { ink: colors.primaryDark, backgroundColor: colors.transparent, borderColor: colors.transparent },
  danger: { ink: tones.danger.text, backgroundColor: tones.danger.background, borderColor: tones.danger.text },
};
const DISABLED = { ink: colors.secondary, backgroundColor: colors.border, borderColor: colors.border };

/** A `disabledReason` disables the button and is shown under it; pass `disabled={false}` to withhold it. */
export function Button({ label, icon, variant = "primary", onPress, compact, grow, busy, disabledReason, ...rest }) {
  const { disabled = Boolean(disabledReason), accessibilityLabel = label, ...props } = rest;
  const action = usePress(onPress);
  const working = Boolean(busy || action.busy);
  const { ink, ...surface } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <View style={[styles.frame, grow && styles.grow]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={working}
        disabled={Boolean(disabled)}
        onPress={busy ? undefined : action.press}
        style={[styles.button, compact && styles.compact, surface]}
        {...props}
      >
        {working && <ActivityIndicator aria-hidden color={ink} size={20} />}
        {icon && !working ? <Icon name={icon} size={20} color={ink} /> : null}
        <Text style={[styles.label, { color: ink }]}>{label}</Text>
      </Touchable>
      {disabled && disabledReason ? <Caption center>{disabledReason}</Caption> : null}
    </View>
  );
}

export function IconButton({ icon, label, tone, color, onPress, disabled, ...props }) {
  const { press } = usePress(onPress);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={press} style={styles.round} {...props}>
      <Icon name={icon} size={24} tone={tone} color={disabled ? colors.inputBorder : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, flexShrink: 1, maxWidth: "100%" },
  grow: { flexGrow: 1 },
  button: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: spacing.md, gap: spacing.xs },
  label: { ...typography.label, flexShrink: 1, textAlign: "center" },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
