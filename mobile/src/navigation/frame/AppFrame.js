import { newId } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../components";
import { colors, sizes } from "../../theme";
import { BANNERS } from "./banners";
import { Drawer } from "./Drawer";
import { Menu } from "./Menu";
import { TopBar } from "./TopBar";

/** What stays around the screens: the top bar, the banners, and the menu as a sidebar or a drawer. */
export function AppFrame({ pages, state, descriptors, navigation, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isDrawerOpen, setDrawerOpen] = useState(false);
  const route = state.routes[state.index];
  const { title, subtitle } = descriptors[route.key].options;
  const isHome = state.index === 0;

  function open(name) {
    setDrawerOpen(false);
    const [home] = state.routes;
    const routes = name === home.name ? [home] : [home, { name, key: newId() }];
    // Keeping the stack's own key makes this a step in the browser's history, so that Back returns Home.
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }
  const menu = <Menu pages={pages} current={state.routes[isHome ? 0 : 1].name} onOpen={open} />;

  return (
    <View style={styles.frame}>
      {isWide && <View style={styles.sidebar}>{menu}</View>}
      {!isWide && isDrawerOpen && <Drawer onClose={() => setDrawerOpen(false)}>{menu}</Drawer>}
      <View style={styles.main}>
        <TopBar
          title={isHome && isWide ? t("shell.home") : title}
          subtitle={subtitle}
          onBack={isHome ? undefined : () => navigation.goBack()}
          onMenu={isHome && !isWide ? () => setDrawerOpen(true) : undefined}
        />
        <View role="main" style={styles.main}>
          {BANNERS.map((Banner, index) => (
            <Banner key={index} route={route} navigation={navigation} />
          ))}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  sidebar: { width: sizes.sidebar, borderRightWidth: 1, borderRightColor: colors.border },
  main: { flex: 1, minWidth: 0 },
});
