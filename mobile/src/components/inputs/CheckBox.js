import { StyleSheet, Switch } from "react-native";
import { colors, sizes, spacing } from "../../theme";
import { Icon } from "../Icon";
import { Row, Stack } from "../Layout";
import { Touchable } from "../Touchable";
import { Body, Caption } from "../Typography";
import { Labelled } from "./Labelled";

/** `children` replace the label on screen; it still names the box to a screen reader. */
export function CheckBox({ label, hideLabel, hint, error, value, onChange, disabled, style, children, ...props }) {
  const toggle = () => onChange(!value);
  // The web gives the space bar to buttons only.
  function toggleOnSpace(event) {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    toggle();
  }
  return (
    <Labelled hideLabel hint={hint} error={error} style={style}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={toggle}
        onKeyDown={toggleOnSpace}
        style={styles.line}
        {...props}
      >
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={28}
          color={value && !disabled ? colors.primary : colors.muted}
        />
        {children ?? (hideLabel ? null : <Body>{label}</Body>)}
      </Touchable>
    </Labelled>
  );
}

/** A setting that takes effect at once. */
export const SwitchBox = ({ label, hint, value, onChange, disabled }) => (
  <Row gap="md" style={styles.line}>
    <Stack grow gap="none">
      <Body bold>{label}</Body>
      {hint ? <Caption>{hint}</Caption> : null}
    </Stack>
    <Switch
      aria-label={label}
      value={Boolean(value)}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={spacing.md}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      thumbColor={colors.card}
      activeThumbColor={colors.card}
    />
  </Row>
);

const styles = StyleSheet.create({
  line: { minHeight: sizes.touch, minWidth: sizes.touch, flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
