import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped: it dims while it is pressed. */
export const Touchable = ({ role = "button", style, ...props }) => (
  <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
