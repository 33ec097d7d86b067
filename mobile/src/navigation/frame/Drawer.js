import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../theme";

export function Drawer({ onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("shell.menu")}
      onRequestClose={onClose}
    >
      <View style={styles.cover}>
        <View style={[styles.panel, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}>{children}</View>
        <Pressable role="button" aria-label={t("common.close")} onPress={onClose} style={styles.outside} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, flexDirection: "row", backgroundColor: colors.scrim },
  panel: { flexBasis: 300, flexShrink: 1, backgroundColor: colors.card },
  outside: { flexGrow: 1, minWidth: sizes.touch },
});
