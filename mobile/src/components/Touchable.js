import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped: it dims under a finger or a pointer. */
export const Touchable = ({ role = "button", style, ...props }) => (
  <Pressable
    role={role}
    style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  hovered: { opacity: 0.96 },
  pressed: { opacity: 0.65 },
});
