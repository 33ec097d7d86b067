import { sortBy } from "@cooperative-erp/domain";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { ErrorBoundary } from "../components";
import { colors } from "../theme";
import { AppFrame } from "./frame/AppFrame";
import { TopTabs } from "./frame/TopTabs";
import { routesFor } from "./routes";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page } };

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));
const guarded = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;
const screensOf = (Screen, routes, t) =>
  routes.map(({ name, component, titleKey }) => (
    <Screen key={name} name={name} component={component} options={{ title: t(titleKey) }} />
  ));

/** A stack of the screens that `role` may open, over its Home of top tabs. */
export function createRoleNavigator(role) {
  const routes = routesFor(role);
  const tabs = sortBy(
    routes.filter(({ tab }) => tab),
    ({ tab }) => tab.order,
  );
  const pages = routes.filter(({ tab }) => !tab);
  const linking = {
    prefixes: [],
    config: { path: "app", initialRouteName: "Home", screens: { Home: { screens: pathsOf(tabs) }, ...pathsOf(pages) } },
  };

  function Home() {
    const { t } = useTranslation();
    return (
      <Tabs.Navigator
        backBehavior="history"
        screenLayout={guarded}
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
        tabBar={(props) => <TopTabs tabs={tabs} {...props} />}
      >
        {screensOf(Tabs.Screen, tabs, t)}
      </Tabs.Navigator>
    );
  }

  return function RoleNavigator() {
    const { t } = useTranslation();
    const documentTitle = { formatter: (options) => [options?.title, t("shell.appName")].filter(Boolean).join(" · ") };
    return (
      <NavigationContainer theme={THEME} linking={linking} documentTitle={documentTitle}>
        <Stack.Navigator
          layout={(props) => <AppFrame pages={pages} {...props} />}
          screenLayout={guarded}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Home" component={Home} options={{ title: t("shell.appName") }} />
          {screensOf(Stack.Screen, pages, t)}
        </Stack.Navigator>
      </NavigationContainer>
    );
  };
}
