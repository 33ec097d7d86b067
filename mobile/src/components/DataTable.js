import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, sizes, spacing } from "../theme";
import { Button } from "./Button";
import { Card, tinted } from "./Card";
import { KeyValues } from "./KeyValues";
import { Stack } from "./Layout";
import { Touchable } from "./Touchable";
import { asElement, Caption } from "./Typography";

const PAGE_ROWS = 50;
const COLUMN_WIDTH = 92;

const contentOf = (column, row) => (column.render ? column.render(row) : row[column.key]);
const cellStyle = ({ flex = 1, numeric }) => [styles.cell, { flex }, numeric && styles.numericCell];

function Cells({ columns, row, bold }) {
  return columns.map((column) => (
    <View key={column.key} style={cellStyle(column)}>
      {asElement(contentOf(column, row), { numeric: column.numeric, bold })}
    </View>
  ));
}

function Stacked({ columns: [first, ...others], row }) {
  const items = others.map((column) => ({ label: column.title, value: contentOf(column, row) }));
  return (
    <Stack grow gap="sm">
      {asElement(contentOf(first, row), { bold: true })}
      <KeyValues items={items.filter(({ value }) => value != null && value !== "" && value !== false)} />
    </Stack>
  );
}

/**
 * Columns of `{ key, title, render?, numeric?, flex? }`. Where they do not fit, each row becomes a block of named
 * values under its first cell. `totals` is a last row in bold, and `toneOf(row)` tints one.
 */
export function DataTable({ columns, rows, totals, onRowPress, toneOf, keyOf = (row, index) => row.id ?? index }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * spacing.lg);
  const [shown, setShown] = useState(PAGE_ROWS);
  const fits = width >= columns.reduce((sum, { flex = 1 }) => sum + flex * COLUMN_WIDTH * window.fontScale, 0);
  const Line = fits ? Cells : Stacked;
  const Surface = onRowPress ? Touchable : View;
  // A screen under another in the stack measures 0.
  const measure = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width);

  return (
    <Card gap="none" style={styles.table} onLayout={measure}>
      {fits && (
        <View style={[styles.row, styles.shaded]}>
          {columns.map((column) => (
            <View key={column.key} style={cellStyle(column)}>
              <Caption bold numeric={column.numeric}>
                {column.title}
              </Caption>
            </View>
          ))}
        </View>
      )}
      {rows.slice(0, shown).map((row, index) => (
        <Surface
          key={keyOf(row, index)}
          onPress={onRowPress && (() => onRowPress(row))}
          style={[styles.row, (fits || index > 0) && styles.ruled, tinted(toneOf?.(row))]}
        >
          <Line columns={columns} row={row} />
        </Surface>
      ))}
      {rows.length > shown && (
        <Button
          variant="ghost"
          label={t("common.showMore", { count: rows.length - shown })}
          onPress={() => setShown(shown + PAGE_ROWS)}
        />
      )}
      {totals ? (
        <View style={[styles.row, styles.ruled, styles.shaded]}>
          <Line columns={columns} row={totals} bold />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.none, overflow: "hidden" },
  row: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  shaded: { backgroundColor: colors.cardHeader },
  cell: { minWidth: 0 },
  numericCell: { alignItems: "flex-end" },
});
