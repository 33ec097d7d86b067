import { StyleSheet, View } from "react-native";
import { radii, tones } from "../theme";
import { Icon } from "./Icon";
import { Subheading } from "./Typography";

/** A tinted disc with an icon, or else the first letter of a name. */
export const Avatar = ({ name = "", icon, tone = "info", size = 40 }) => (
  <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].background }]}>
    {icon ? (
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    ) : (
      <Subheading tone={tone} allowFontScaling={false}>
        {[...name.trim()][0]?.toUpperCase()}
      </Subheading>
    )}
  </View>
);

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
