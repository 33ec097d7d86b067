import { useEffect, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Icon } from "../../components";
import { jpegUri } from "../../services/files/dataUri";
import { colors, radii, tones } from "../../theme";
import { deviceFiles, useFileFact } from "./files/deviceFiles";

export function useThumbnail(id) {
  const exists = useFileFact(({ shelf }) => shelf.has(id, "thumb"));
  const [loaded, setLoaded] = useState();
  useEffect(() => {
    if (!exists) return;
    deviceFiles()
      .then(({ shelf }) => shelf.readThumbnail(id))
      // The icon stands in for a thumbnail that cannot be read.
      .catch(() => undefined)
      .then((bytes) => bytes && setLoaded({ id, uri: jpegUri(bytes) }));
  }, [id, exists]);
  return exists && loaded?.id === id ? loaded.uri : undefined;
}

/** A small picture of a file that this device has seen, and otherwise an icon. */
export function Thumbnail({ id, icon, size = 56 }) {
  const uri = useThumbnail(id);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image testID="thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={size / 2} tone="info" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.info.background,
  },
});
