import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Heading, IconButton, Row, Stack, TrainingMark } from "../../components";
import { colors, sizes, spacing } from "../../theme";

export function TopBar({ title, subtitle, onBack, onMenu }) {
  const { t } = useTranslation();
  return (
    <Row role="banner" gap="xs" style={[styles.bar, !onBack && !onMenu && styles.plain]}>
      {onBack && <IconButton icon="arrow-left" color={colors.text} label={t("common.back")} onPress={onBack} />}
      {onMenu && <IconButton icon="menu" color={colors.text} label={t("shell.menu")} onPress={onMenu} />}
      <Stack grow gap="none">
        <Heading aria-level={1} numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Heading>
        {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
      </Stack>
      <TrainingMark />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.bar,
    padding: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  plain: { paddingLeft: spacing.xl },
});
