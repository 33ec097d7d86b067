import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Icon, Row } from "../../components";
import { useIsOffline } from "../../features/account/useIsOffline";
import { colors, spacing } from "../../theme";

export function OfflineMark() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" style={styles.strip}>
      <Icon name="cloud-off-outline" size={16} color={colors.onPrimary} />
      <Caption style={styles.words}>{t("shell.offlineMark")}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.secondary,
  },
  words: { color: colors.onPrimary },
});
