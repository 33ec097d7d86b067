import { groupBy, sortBy } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Avatar, Body, Caption, Icon, Logo, Row, Stack, Subheading, Touchable } from "../../components";
import { useUser } from "../../features/session";
import { valueText } from "../../i18n";
import { colors, radii, sizes, spacing, tones } from "../../theme";

// By the tens of a route's `menu.order`.
const GROUPS = { 1: "field", 2: "training", 3: "staff", 4: "reports", 5: "admin" };

function MenuItem({ label, icon, selected, onPress }) {
  const tone = selected ? "info" : undefined;
  return (
    <Touchable
      aria-label={label}
      aria-current={selected && "page"}
      onPress={onPress}
      style={[styles.item, selected && styles.selected]}
    >
      <Icon name={icon} tone={tone} />
      <Body bold={selected} tone={tone}>
        {label}
      </Body>
    </Touchable>
  );
}

export function Menu({ pages, current, onOpen }) {
  const { t } = useTranslation();
  const user = useUser();
  const listed = sortBy(
    pages.filter(({ menu }) => menu),
    ({ menu }) => menu.order,
  );
  const groups = groupBy(listed, ({ menu }) => GROUPS[Math.floor(menu.order / 10)]);
  const item = (name, label, icon) => (
    <MenuItem key={name} label={label} icon={icon} selected={name === current} onPress={() => onOpen(name)} />
  );

  return (
    <View role="navigation" aria-label={t("shell.menu")} style={styles.menu}>
      <Row gap="md" style={styles.brand}>
        <Logo size={36} />
        <Subheading>{t("shell.appName")}</Subheading>
      </Row>
      <ScrollView contentContainerStyle={styles.items}>
        {item("Home", t("shell.home"), "home-outline")}
        {[...groups].map(([group, routes]) => (
          <View key={group}>
            <Caption bold style={styles.group}>
              {t(`shell.groups.${group}`)}
            </Caption>
            {routes.map(({ name, titleKey, menu }) => item(name, t(titleKey), menu.icon))}
          </View>
        ))}
      </ScrollView>
      <Touchable aria-label={t("account.title")} onPress={() => onOpen("Account")} style={styles.account}>
        <Avatar name={user.name} />
        <Stack grow gap="none">
          <Body bold numberOfLines={1}>
            {user.name}
          </Body>
          <Caption>{valueText(user.role)}</Caption>
        </Stack>
        <Icon name="cog-outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, backgroundColor: colors.card },
  brand: {
    minHeight: sizes.bar,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  items: { padding: spacing.sm },
  group: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xxs, color: colors.muted },
  item: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: tones.info.background },
  account: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
