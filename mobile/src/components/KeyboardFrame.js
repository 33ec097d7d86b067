import { KeyboardAvoidingView, StyleSheet } from "react-native";

/** Shrinks a full-screen view to stay above the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export const KeyboardFrame = ({ style, children }) => (
  <KeyboardAvoidingView behavior="padding" style={[styles.frame, style]}>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
