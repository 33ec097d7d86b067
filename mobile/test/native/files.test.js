import { detectMime, JPEG } from "@cooperative-erp/domain";
import { act, render, screen } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { EmbeddedPage } from "../../src/components/embedded/EmbeddedPage";
import { openFileStore } from "../../src/services/files/fileStore";
import { renderPicture } from "../../src/services/pictures/renderPicture";
import { decode, drawImage } from "../support/pictureModules";

const mockPost = jest.fn();
jest.mock("expo-image-manipulator", () => require("../support/pictureModules").manipulator);
jest.mock("../../src/services/charts/loadSkia", () => require("../support/pictureModules"));
jest.mock("../../src/services/files/readAsset", () => ({ readAssetText: async () => "<p>Page</p>" }));
jest.mock("react-native-webview", () => ({
  WebView({ ref, ...props }) {
    require("react").useImperativeHandle(ref, () => ({ postMessage: mockPost }));
    return require("react").createElement("WebView", props);
  },
}));

afterEach(() => jest.restoreAllMocks());

test("Fault: a file opens and uploads after the cache is cleared and the documents folder has moved", async () => {
  await openFileStore("asha").write("resolution.own", Uint8Array.of(1, 2, 3));
  const newRoot = new Directory("file:///mock/bundle/after-update");
  newRoot.create();
  await new Directory(Paths.document, "files").move(newRoot);
  jest.spyOn(Paths, "document", "get").mockReturnValue(newRoot);
  for (const cached of Paths.cache.list()) cached.delete();

  const files = openFileStore("asha");
  expect(await files.names()).toEqual(["resolution.own"]);
  expect([...(await files.read("resolution.own"))]).toEqual([1, 2, 3]);
  expect((await files.formPart("resolution.own", "application/pdf")).uri).toContain("after-update/files/asha/");
  expect(await openFileStore("bina").names()).toEqual([]);
});

test("a picture is turned, cropped and masked in its pixels, and leaves nothing in the cache", async () => {
  // Red on the left and clear on the right, so that after a quarter turn red is on top.
  const source = await drawImage(400, 200, (canvas, Skia) => {
    const red = Skia.Paint();
    red.setColor(Skia.Color("red"));
    canvas.drawRect(Skia.XYWHRect(0, 0, 200, 200), red);
  });
  const { bytes, width, height } = await renderPicture(source.encodeToBytes(), {
    turns: 1,
    crop: { x: 0, y: 0.25, width: 1, height: 0.5 },
    masks: [{ x: 0.5, y: 0.25, width: 0.5, height: 0.25 }],
    maxEdge: 100,
    quality: 0.9,
  });
  const pixels = (await decode(bytes)).readPixels();
  const colourAt = (x, y) =>
    [0, 1, 2].map((channel) => Math.round(pixels[(y * width + x) * 4 + channel] / 255)).join("");

  expect([detectMime(bytes), width, height]).toEqual([JPEG, 100, 100]);
  expect([colourAt(25, 25), colourAt(75, 25), colourAt(50, 75)]).toEqual(["100", "000", "111"]);
  expect(Paths.cache.list()).toEqual([]);
});

test("a WebView gets a file in acknowledged chunks, goes nowhere else, and fails what waits when it dies", async () => {
  const [onReady, onFail] = [jest.fn(), jest.fn()];
  render(<EmbeddedPage source={1} title="Viewer" onReady={onReady} onFail={onFail} />);
  const webView = await screen.findByLabelText("Viewer");
  const hear = (message) =>
    act(async () => webView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  const offsets = () => mockPost.mock.calls.map(([text]) => JSON.parse(text).params.offset);
  expect(webView.props.onShouldStartLoadWithRequest({ url: "https://example.org/" })).toBe(false);

  await hear({ ready: true });
  const sending = onReady.mock.calls[0][0].sendFile("document", new Uint8Array(600_000)).catch((error) => error.name);
  expect(offsets()).toEqual([0]);
  await hear({ id: 1 });
  expect(offsets()).toEqual([0, 262_144]);

  await act(async () => webView.props.onRenderProcessGone());
  expect(await sending).toBe("PageClosed");
  expect(onFail).toHaveBeenCalledTimes(1);
});
