import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, sizes, spacing } from "../theme";
import { Heading } from "./Typography";

export const useIsWide = () => useWindowDimensions().width >= sizes.wideFrom;

export const Stack = ({ gap = "md", grow, style, ...props }) => (
  <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...props} />
);

export const Row = ({ gap = "sm", wrap, between, top, grow, style, ...props }) => (
  <Stack
    gap={gap}
    grow={grow}
    style={[styles.row, wrap && styles.wrap, between && styles.between, top && styles.top, style]}
    {...props}
  />
);

/** Equal columns, as many as fit at `minWidth` each. */
export const Grid = ({ minWidth = 140, gap = "md", children }) => (
  <Stack gap={gap} style={styles.grid}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={[styles.cell, { flexBasis: minWidth }]}>
        {child}
      </View>
    ))}
  </Stack>
);

export const Section = ({ title, action, children }) => (
  <Stack>
    <Row between wrap>
      <Heading>{title}</Heading>
      {action}
    </Row>
    {children}
  </Stack>
);

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  between: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
