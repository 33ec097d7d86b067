import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { Stack } from "./Layout";
import { asElement, Body } from "./Typography";

/** Named values, one a line. A false item is left out, and a blank value shows as a dash. */
export const KeyValues = ({ items }) => (
  <Stack gap="sm">
    {items.filter(Boolean).map(({ label, value, tone }, index) => (
      <View key={index} style={styles.line}>
        <Body tone="neutral">{label}</Body>
        {asElement(value == null || value === "" ? "–" : value, { bold: true, tone })}
      </View>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
});
