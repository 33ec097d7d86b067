import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import { Row, Stack } from "./Layout";
import { asElement, Body } from "./Typography";

/** Named values, one a line. A false item is left out, and a blank value shows as a dash. */
export const KeyValues = ({ items }) => (
  <Stack gap="sm">
    {items.filter(Boolean).map(({ label, value, tone }, index) => (
      <Row key={index} between wrap gap="none" style={styles.line}>
        <Body tone="neutral">{label}</Body>
        {asElement(value == null || value === "" ? "–" : value, { bold: true, tone })}
      </Row>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  line: { columnGap: spacing.lg },
});
