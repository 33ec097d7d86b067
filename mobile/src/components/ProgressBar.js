import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../theme";
import { Stack } from "./Layout";
import { Caption } from "./Typography";

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, hideLabel, tone }) {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const fill = { width: `${percent}%`, backgroundColor: tone ? tones[tone].text : colors.primary };
  return (
    <Stack gap="xs">
      {!hideLabel && <Caption>{label}</Caption>}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, fill]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
