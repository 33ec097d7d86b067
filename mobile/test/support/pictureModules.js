// The phone's picture engines for jest: Skia is its own WebAssembly build, and the manipulator is drawn with it.
const { File, Paths } = require("expo-file-system");

let loading;

async function startSkia() {
  // Expo's own TextDecoder lacks the UTF-16 that the WebAssembly build asks for.
  global.TextDecoder = require("node:util").TextDecoder;
  global.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")({});
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const { ImageFormat } = require("@shopify/react-native-skia/lib/commonjs/skia/types");
  return { Skia: JsiSkApi(global.CanvasKit), ImageFormat };
}

export const loadSkia = () => (loading ??= startSkia());

export async function drawImage(width, height, draw) {
  const { Skia } = await loadSkia();
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas(), Skia);
  return surface.makeImageSnapshot();
}

export async function decode(bytes) {
  const { Skia } = await loadSkia();
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

/** Writes a file into the cache, as the pickers and the manipulator do, and gives its address. */
export function cacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

function turn(image, degrees) {
  const [width, height] = degrees % 180 ? [image.height(), image.width()] : [image.width(), image.height()];
  return drawImage(width, height, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.rotate(degrees, 0, 0);
    canvas.drawImage(image, -image.width() / 2, -image.height() / 2);
  });
}

const crop = (image, { originX, originY, width, height }) =>
  drawImage(width, height, (canvas) => canvas.drawImage(image, -originX, -originY));

const resize = (image, { width, height }) =>
  drawImage(width, height, (canvas) => {
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImage(image, 0, 0);
  });

function manipulate(uri) {
  let picture = new File(uri).bytes().then(decode);
  const step = (change) => (argument) => ((picture = picture.then((image) => change(image, argument))), context);
  async function renderAsync() {
    const image = await picture;
    const saveAsync = async () => ({ uri: cacheFile("manipulated.png", image.encodeToBytes()) });
    return { width: image.width(), height: image.height(), saveAsync, release() {} };
  }
  const context = { rotate: step(turn), crop: step(crop), resize: step(resize), renderAsync, release() {} };
  return context;
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { PNG: "png" } };
