import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Body, Caption, Icon, Touchable, useIsWide } from "../../components";
import { colors, radii, sizes, spacing } from "../../theme";

const useNoBadge = () => 0;

function TopTab({ titleKey, icon, useBadge = useNoBadge, selected, onPress }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const badge = useBadge();
  const tone = selected ? "info" : "neutral";
  return (
    <Touchable
      role="tab"
      aria-label={badge ? t("shell.tabWithBadge", { name: t(titleKey), count: badge }) : t(titleKey)}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, isWide ? styles.wideTab : styles.narrowTab, selected && styles.selected]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Body bold center tone={tone}>
        {t(titleKey)}
      </Body>
      {badge ? (
        <Caption bold style={styles.badge}>
          {badge > 99 ? "99+" : badge}
        </Caption>
      ) : null}
    </Touchable>
  );
}

export const TopTabs = ({ tabs, state, navigation }) => (
  <View role="tablist" style={styles.bar}>
    {tabs.map(({ name, titleKey, tab }, index) => (
      <TopTab
        key={name}
        titleKey={titleKey}
        {...tab}
        selected={state.index === index}
        onPress={() => navigation.navigate(name)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    minHeight: sizes.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: spacing.xs + spacing.xxs,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  narrowTab: { flex: 1 },
  wideTab: { paddingHorizontal: spacing.xl },
  selected: { borderBottomColor: colors.primary },
  badge: {
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    overflow: "hidden",
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
});
