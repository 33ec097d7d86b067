import { StyleSheet } from "react-native";
import { colors, radii, sizes, tones } from "../../theme";
import { Icon } from "../Icon";
import { Row, Stack } from "../Layout";
import { Body, Caption } from "../Typography";

/** An input's label above it, and its error or hint below. The input names itself to screen readers. */
export const Labelled = ({ label, hideLabel, hint, error, style, children }) => (
  <Stack gap="xs" style={style}>
    {!hideLabel && (
      <Body bold aria-hidden>
        {label}
      </Body>
    )}
    {children}
    {error ? (
      <Row top gap="xs" role="alert">
        <Icon name={tones.danger.icon} size={18} tone="danger" />
        <Caption tone="danger">{error}</Caption>
      </Row>
    ) : null}
    {hint && !error ? <Caption>{hint}</Caption> : null}
  </Stack>
);

export const boxStyle = ({ focused, error, disabled }) => [
  styles.box,
  focused && styles.focused,
  error && styles.invalid,
  error && focused && styles.invalidFocused,
  disabled && styles.disabled,
];

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touch + 2,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
  invalid: { borderColor: tones.danger.text, backgroundColor: tones.danger.background },
  invalidFocused: { boxShadow: `0 0 0 2px ${tones.danger.text}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.cardHeader },
});
