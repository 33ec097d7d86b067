import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, PixelRatio, StyleSheet, View } from "react-native";
import { drawPlot } from "../../services/charts/drawPlot";
import { colors } from "../../theme";
import { Caption } from "../Typography";

/** The drawn part of a chart, between its axes. */
export function Plot({ kind, heights, steps, width, height }) {
  const { t } = useTranslation();
  const [drawn, setDrawn] = useState({});
  // As text, so that a new list of the same figures is not drawn again.
  const drawing = JSON.stringify({ kind, heights, steps, width, height, pixelRatio: PixelRatio.get() });

  useEffect(() => {
    let isCurrent = true;
    drawPlot(JSON.parse(drawing)).then(
      (uri) => isCurrent && setDrawn({ uri }),
      (error) => isCurrent && setDrawn({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [drawing]);

  if (drawn.uri) return <Image testID="plot" source={drawn} style={{ width, height }} fadeDuration={0} />;
  return (
    <View style={[styles.standIn, { height }]}>
      {drawn.error ? <Caption center>{t("chart.notDrawn")}</Caption> : <ActivityIndicator color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({ standIn: { alignItems: "center", justifyContent: "center" } });
