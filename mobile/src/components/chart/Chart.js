import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../theme";
import { Caption } from "../Typography";
import { labelledIndexes, ticksUpTo } from "./axes";
import { Plot } from "./Plot";

const HEIGHT = 180;
const LABEL_WIDTH = 58;

/**
 * `points` of `{ label, value }` as bars or a line, from zero up; a null value leaves a gap.
 * `formatValue` words a value, `formatTick` the axis, which reaches at least `max` in steps of at least `minStep`.
 */
export function Chart({ title, points, kind = "bar", max = 0, minStep = 1, xTitle, yTitle, ...formats }) {
  const { formatValue = String, formatTick = formatValue } = formats;
  const [width, setWidth] = useState(0);
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  const ticks = ticksUpTo(Math.max(max, ...points.map(({ value }) => value ?? 0)), minStep);
  const heights = points.map(({ value }) => (value == null ? null : Math.max(value, 0) / ticks.at(-1)));
  const inWords = points
    .filter(({ value }) => value != null)
    .map(({ label, value }) => `${label}: ${formatValue(value)}`);
  const labelStyle = (index) => ({ width: labelWidth, left: (width * (index + 0.5)) / points.length - labelWidth / 2 });
  // A screen under another in the stack measures 0.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width));

  return (
    <View accessible role="img" aria-label={[title, ...inWords].join(". ")}>
      {yTitle ? <Caption bold>{yTitle}</Caption> : null}
      <View aria-hidden style={styles.axes}>
        <View style={styles.ticks}>
          {ticks.map((tick) => (
            <Caption key={tick}>{formatTick(tick)}</Caption>
          ))}
        </View>
        <View style={styles.plot} onLayout={measure}>
          {width > 0 && <Plot kind={kind} heights={heights} steps={ticks.length - 1} width={width} height={HEIGHT} />}
          <View style={styles.labels}>
            {labelledIndexes(points.length, Math.floor(width / labelWidth)).map((index) => (
              <Caption key={index} center style={[labelStyle(index), { marginRight: -labelWidth }]}>
                {points[index].label}
              </Caption>
            ))}
          </View>
          {xTitle ? (
            <Caption bold center>
              {xTitle}
            </Caption>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { flexDirection: "row", gap: spacing.sm, paddingRight: spacing.md },
  ticks: { height: HEIGHT, flexDirection: "column-reverse", justifyContent: "space-between", alignItems: "flex-end" },
  plot: { flex: 1, minWidth: 0, minHeight: HEIGHT },
  labels: { flexDirection: "row" },
});
