import { newId } from "@cooperative-erp/domain";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { loadSkia } from "../charts/loadSkia";
import { readPicked } from "../files/pickedFile";
import { frame } from "./framing";

/** Draws on white, which a transparent picture needs, and paints the masks in the paint's default black. */
async function flatten(bytes, { size, masks }, quality) {
  const { ImageFormat, Skia } = await loadSkia();
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  canvas.clear(Skia.Color("white"));
  canvas.drawImage(image, 0, 0);
  for (const mask of masks) canvas.drawRect(mask, Skia.Paint());
  const snapshot = surface.makeImageSnapshot();
  const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, quality * 100);
  for (const held of [snapshot, image, surface]) held.dispose();
  return jpeg;
}

/**
 * Gives `{ bytes, width, height }`: an upright JPEG of the picture, turned by `turns` quarters clockwise, cropped,
 * masked and no longer than `maxEdge`. Only pixels carry over, so the camera's location and other tags are gone.
 */
export async function renderPicture(bytes, { turns = 0, quality, ...edits }) {
  const source = new File(Paths.cache, `${newId()}.jpg`);
  const held = [];
  const hold = (native) => (held.push(native), native);
  source.create();
  try {
    source.write(bytes);
    const context = hold(ImageManipulator.manipulate(source.uri)).rotate(turns * 90);
    const framing = frame(hold(await context.renderAsync()), edits);
    const { x: originX, y: originY, width, height } = framing.kept;
    const result = hold(await context.crop({ originX, originY, width, height }).resize(framing.size).renderAsync());
    const lossless = await readPicked(await result.saveAsync({ format: SaveFormat.PNG }), Infinity);
    return { bytes: await flatten(lossless.bytes, framing, quality), ...framing.size };
  } finally {
    source.delete();
    for (const native of held) native.release();
  }
}
