import { frame } from "./framing";

export async function renderPicture(bytes, { turns = 0, quality, ...edits }) {
  // The browser stands the picture upright by its EXIF orientation.
  const image = await createImageBitmap(new Blob([bytes]));
  const turned = turns % 2 ? { width: image.height, height: image.width } : image;
  const { kept, size, masks } = frame(turned, edits);
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d", { willReadFrequently: true });

  context.save();
  context.fillStyle = "white";
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = "high";
  context.scale(size.width / kept.width, size.height / kept.height);
  context.translate(turned.width / 2 - kept.x, turned.height / 2 - kept.y);
  context.rotate((turns * Math.PI) / 2);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  context.restore();
  image.close();

  for (const { x, y, width, height } of masks) context.fillRect(x, y, width, height);
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), ...size };
}
