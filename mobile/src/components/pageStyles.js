import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme";

/** The centred, padded column that a screen's content sits in. */
export const pageStyles = StyleSheet.create({
  column: { width: "100%", maxWidth: sizes.page, alignSelf: "center", padding: spacing.lg },
  narrow: { maxWidth: sizes.form },
});
