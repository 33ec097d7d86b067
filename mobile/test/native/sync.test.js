// The Sync tab and automatic syncing on a phone's own modules. The server's answers are scripted here; the tests in
// test/node/sync run the same engine against the real one.
import { newId } from "@cooperative-erp/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { addNetworkStateListener } from "expo-network";
import { getItemAsync } from "expo-secure-store";
import { saveRecord, view } from "../../src/features/records";
import { setServerUrl, signIn, signOut, startApp } from "../../src/features/session";
import { stageConflict } from "../../src/features/sync";
import { ConflictScreen } from "../../src/screens/sync/ConflictScreen";
import { SyncScreen } from "../../src/screens/sync/SyncScreen";
import { newCbo, newMeeting, newMember } from "../support/scenes";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock("../../src/screens/sync/panels", () => ({ SYNC_PANELS: [] }));

const SALT = "$2b$06$abcdefghijklmnopqrstuv";
const PLACE = { epoch: 1, history: "first" };
const PATIENCE = { timeout: 20_000 };
const ANSWERS = {
  "/auth/otp/verify": () => ({ ...PLACE, token: newId(), id_salt: SALT, user: { id: newId(), role: "trainee" } }),
  "/sync/push": ({ ops }) => ({ results: ops.map(({ id, version }) => ({ id, status: "ok", version: version + 1 })) }),
  "/sync/pull": () => ({ ...PLACE, changes: [], next_since: "1", more: false, server_time: Date.now() }),
};
let hasSignal;
axios.defaults.adapter = async (config) => {
  if (!hasSignal) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  return { status: 200, config, data: { ok: true, data: ANSWERS[config.url](JSON.parse(config.data)) } };
};
// The session makes its clients when it is imported, which is before the line above runs.
require("../../src/services/api/client").api.defaults.adapter = axios.defaults.adapter;

const navigation = { navigate() {}, setOptions() {}, canGoBack: () => true, goBack: jest.fn() };
const show = (element) => render(<NavigationContext value={navigation}>{element}</NavigationContext>);
let stopApp;

beforeEach(async () => {
  hasSignal = true;
  stopApp = await startApp();
  await setServerUrl("127.0.0.1:3000");
  await signIn("9000000011", "123456");
});
afterEach(() => stopApp());

test("work saved without signal is queued, and goes by itself when the phone reconnects", async () => {
  hasSignal = false;
  await saveRecord("cbos", newCbo());
  show(<SyncScreen />);
  await screen.findByText("You are offline", {}, PATIENCE);
  expect(screen.getByText("Queued")).toBeOnTheScreen();
  await screen.findByText(/Maa Durga SHG/, {}, PATIENCE);

  hasSignal = true;
  act(() => void addNetworkStateListener.mock.lastCall[0]({ isConnected: true }));
  await screen.findByText("Sent", {}, PATIENCE);
  await screen.findByText("All changes are on the server", {}, PATIENCE);
});

test("a meeting's conflict names the members whose lines differ, and can be settled field by field", async () => {
  const cbo = await saveRecord("cbos", newCbo());
  const members = [];
  for (const name of ["Sita", "Gita", "Rita", "Mina"])
    members.push(await saveRecord("members", newMember(cbo, { name })));
  const { id, entries } = await saveRecord(
    "meetings",
    newMeeting({ cbo, members }, { status: "draft", place: "School" }),
  );
  const theirs = { place: "Temple", entries: [{ ...entries[0], savings: 25_000 }, ...entries.slice(1)] };
  await stageConflict({ table: "meetings", id, theirs, byName: "Asha" });

  show(<ConflictScreen navigation={navigation} route={{ params: { table: "meetings", rowId: id } }} />);
  fireEvent.press(await screen.findByText(/^Sita · Present · .*₹250\.00$/, {}, PATIENCE));
  expect(screen.getByText("Asha")).toBeOnTheScreen();
  expect(screen.queryByText(/Gita/)).toBeNull();
  expect(screen.getByRole("button", { name: "Keep what I chose" })).toBeDisabled();
  fireEvent.press(screen.getByText("School"));
  fireEvent.press(screen.getByRole("button", { name: "Keep what I chose" }));
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled(), PATIENCE);
  expect(await view.get("meetings", id)).toMatchObject({ place: "School", entries: theirs.entries });
});

test("the ID salt is in the keychain and not in AsyncStorage, and leaves at sign-out", async () => {
  expect(await getItemAsync("id-salt")).toBe(SALT);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(SALT);
  await signOut();
  expect(await getItemAsync("id-salt")).toBeNull();
});
