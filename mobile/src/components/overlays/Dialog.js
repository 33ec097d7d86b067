import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "../../theme";
import { IconButton } from "../Button";
import { KeyboardFrame } from "../KeyboardFrame";
import { Row } from "../Layout";
import { Heading } from "../Typography";
import { ToastHost } from "./Toast";

/** Open for as long as it is rendered. A tap outside does not close it, so nothing typed is lost by accident. */
export function Dialog({ title, onClose, actions, wide, visible = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const clearOfBars = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardFrame style={styles.scrim}>
        <View style={[styles.sheet, wide && styles.wide, clearOfBars]}>
          <Row between style={styles.head}>
            <Heading>{title}</Heading>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
            {children}
          </ScrollView>
          {actions ? (
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          ) : null}
        </View>
      </KeyboardFrame>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: "100%",
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  wide: { maxWidth: sizes.form },
  head: { paddingLeft: spacing.lg, padding: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: { justifyContent: "flex-end", padding: spacing.lg, paddingTop: spacing.none },
});
