import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, sizes } from "../../../theme";
import { EditBox } from "./EditBox";

const MARGIN = sizes.touch / 3;

/** The four strips of the picture that the crop leaves out. */
const outsideOf = ({ x, y, width, height }, size) => [
  { left: 0, right: 0, top: 0, height: y * size.height },
  { left: 0, right: 0, bottom: 0, top: (y + height) * size.height },
  { left: 0, width: x * size.width, top: y * size.height, height: height * size.height },
  { right: 0, left: (x + width) * size.width, top: y * size.height, height: height * size.height },
];

/** The picture with its boxes: the first is the crop, and the rest are masks. */
export function EditSurface({ preview, boxes, selected, onChange }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const tallest = useWindowDimensions().height * 0.42;
  const scale = Math.min(Math.max(room - 2 * MARGIN, 0) / preview.width, tallest / preview.height);
  const size = { width: preview.width * scale, height: preview.height * scale };
  return (
    <View style={styles.table} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View style={size}>
        <Image accessibilityLabel={t("documents.editor.picture")} source={{ uri: preview.uri }} style={size} />
        {outsideOf(boxes[0], size).map((strip, index) => (
          <View key={index} style={[styles.shade, strip]} />
        ))}
        {boxes.map((box, index) => (
          <EditBox
            key={index}
            box={box}
            size={size}
            isMask={index > 0}
            selected={index === selected}
            onChange={(changed) => onChange(index, changed)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    alignItems: "center",
    paddingVertical: MARGIN,
    borderRadius: radii.small,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  shade: { position: "absolute", backgroundColor: colors.scrim },
});
