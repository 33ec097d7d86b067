import { detectMime, JPEG, newId } from "@cooperative-erp/domain";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import * as picker from "expo-image-picker";
import { Platform } from "react-native";
import { readPart } from "../../src/features/documents/capture/parts";
import { PhotoField } from "../../src/features/documents/fields/PhotoField";
import { ResolutionField } from "../../src/features/documents/fields/ResolutionField";
import { useForm } from "../../src/features/forms/useForm";
import { sessions } from "../../src/services/device";
import { cacheFile, drawImage } from "../support/pictureModules";

jest.mock("expo-image-picker");
jest.mock("expo-document-picker");
jest.mock("expo-image-manipulator", () => require("../support/pictureModules").manipulator);
jest.mock("../../src/services/charts/loadSkia", () => require("../support/pictureModules"));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => require("node:crypto").subtle.digest(algorithm, bytes),
}));
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return { getItemAsync: async (key) => secrets.get(key), setItemAsync: async (key, value) => secrets.set(key, value) };
});

const [GRANTED, DENIED] = [true, false].map((granted) => ({ granted, status: granted ? "granted" : "denied" }));
const onChange = jest.fn();

function OneField({ Field }) {
  const form = useForm({ defaultValues: { file: null } });
  return <Field form={form} name="file" label="File" onChange={onChange} />;
}

async function show(Field) {
  render(
    <NavigationContext value={{ navigate() {} }}>
      <NavigationRouteContext value={{ name: "Form" }}>
        <OneField Field={Field} />
      </NavigationRouteContext>
    </NavigationContext>,
  );
  await act(async () => {});
}

const button = (name) => screen.getByRole("button", { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const aPicture = async () => ({
  assets: [{ uri: cacheFile("picked", (await drawImage(60, 80, () => {})).encodeToBytes()) }],
});

async function expectPhotoKept() {
  await screen.findByText("This photo is saved when you save the form.", {}, { timeout: 30_000 });
  expect(detectMime(await readPart({ id: onChange.mock.lastCall[0] }))).toBe(JPEG);
  expect(Paths.cache.list()).toEqual([]);
}

beforeAll(async () => {
  const user = { id: newId(), name: "Asha", role: "trainee", block_id: newId() };
  jest.spyOn(sessions.api, "post").mockResolvedValue({ token: "token", user, epoch: 1, id_salt: "salt" });
  await sessions.start();
  await sessions.signIn("9000000011", "123456");
});

beforeEach(() => {
  jest.clearAllMocks();
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, status: "undetermined" });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
});

test("Acceptance 12: with the camera denied, Photo explains why and the picker takes its place", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
  picker.launchImageLibraryAsync.mockResolvedValue(await aPicture());
  await show(PhotoField);
  await press("Take photo");
  expect(screen.getByText("The camera is not allowed")).toBeTruthy();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await press("Choose a picture");
  await expectPhotoKept();
});

test("with the camera allowed, its picture becomes the photo", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  picker.launchCameraAsync.mockResolvedValue(await aPicture());
  await show(PhotoField);
  await press("Take photo");
  await expectPhotoKept();
  expect(screen.queryByText("The camera is not allowed")).toBeNull();
});

test("Acceptance 10: a 6 MB PDF is rejected with a size message", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: cacheFile("big.pdf", new Uint8Array(6 * 1_048_576)) }] });
  await show(ResolutionField);
  await press("Attach PDF");
  expect(screen.getByText(/too large: 6 MB, and the limit is 5 MB/)).toBeTruthy();
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ["earlier", () => picker.getMediaLibraryPermissionsAsync.mockResolvedValue(DENIED)],
  ["when asked", () => picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED)],
])("storage denied %s disables Attach PDF with a message on Android, where it is a permission", async (_, deny) => {
  const isAndroid = Platform.OS === "android";
  deny();
  getDocumentAsync.mockResolvedValue({ assets: null });
  await show(ResolutionField);
  await press("Attach PDF");
  expect(button("Attach PDF").props.accessibilityState.disabled).toBe(isAndroid);
  expect(Boolean(screen.queryByText(/Storage is not allowed/))).toBe(isAndroid);
  expect(getDocumentAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(button("Scan pages")).toBeEnabled();
});
