// The whole app as a phone loads it, with a server that signs people in and then goes out of reach.
import { newId } from "@cooperative-erp/domain";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { t } from "../../src/i18n";

jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  useNetworkState: () => ({ isConnected: true }),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key),
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("../../src/services/charts/loadSkia", () => require("../support/pictureModules"));

const ROLE_OF = { 9000000011: "trainee", 9000000002: "supervisor", 9000000001: "admin" };
const asked = [];

axios.defaults.adapter = async (config) => {
  if (!config.url.startsWith("/auth/otp")) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  asked.push(config.baseURL + config.url);
  const { phone } = JSON.parse(config.data);
  const user = { id: newId(), phone, name: "Asha Devi", role: ROLE_OF[phone], block_id: newId() };
  return { config, status: 200, data: { data: { token: newId(), user, epoch: 1, id_salt: "salt" } } };
};

// The api client copies the adapter as it loads.
const { App } = require("../../src/App");
const { routesFor } = require("../../src/navigation/routes");

const PATIENCE = { timeout: 20_000 };

async function press(name) {
  const buttons = await screen.findAllByLabelText(name, {}, PATIENCE);
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

test.each(Object.values(ROLE_OF))("no two routes of the %s share a name or a path", (role) => {
  const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
  const routes = routesFor(role);
  expect(repeated(["Home", ...routes.map(({ name }) => name)])).toEqual([]);
  // Paths that differ only in what their params are called match the same URLs.
  expect(repeated(routes.map(({ path }) => path.replace(/:\w+/g, ":")))).toEqual([]);
});

test("a new phone asks for the server's address first", async () => {
  render(<App />);
  await type("Server address", "192.168.1.5:4000/app/");
  await press("Use this server");
  await type("Mobile number", "9000000011");
  await press("Get code");
  await screen.findByLabelText("One-time code", {}, PATIENCE);
  expect(asked).toEqual(["http://192.168.1.5:4000/auth/otp/request"]);
});

test.each(Object.entries(ROLE_OF))(
  "%s, the %s, can open every tab and menu page offline",
  async (phone, role) => {
    render(<App />);
    await type("Mobile number", phone);
    await press("Get code");
    await type("One-time code", "123456");
    await press("Sign in");
    await screen.findByText(t("shell.offlineMark"), {}, PATIENCE);

    const tabs = screen.getAllByRole("tab");
    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(["Tasks", "CBOs", "Sync"]);
    for (const tab of tabs) {
      await act(async () => fireEvent.press(tab));
      expect(screen.queryByText(t("shell.crashTitle"))).toBeNull();
    }
    for (const { titleKey } of routesFor(role).filter(({ menu }) => menu)) {
      await press("Menu");
      await press(t(titleKey));
      expect([titleKey, screen.queryByText(t("shell.crashTitle"))]).toEqual([titleKey, null]);
      await press("Back");
    }

    await press("Menu");
    await press("My account");
    await press("Sign out");
    await press("Sign out");
    await screen.findByLabelText("Mobile number", {}, PATIENCE);
  },
  180_000,
);
