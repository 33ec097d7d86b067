// A camera for the browser tests, and the files that people pick.
import { PDFDocument, PDFHexString } from "pdf-lib";

/** Gives the page a camera that sees a sheet of one colour with a word on it, and any `portraits`: `{ uri, crop }`. */
export const showToCamera = (page, { colour = "white", text = "", width = 900, height = 1200, portraits = [] } = {}) =>
  page.evaluate(
    (sheet) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement("canvas"), { width: sheet.width, height: sheet.height });
        const images = sheet.portraits.map(({ uri }) => Object.assign(new Image(), { src: uri }));
        await Promise.all(images.map((image) => image.decode()));
        const stream = canvas.captureStream();
        const context = canvas.getContext("2d");
        const timer = setInterval(() => {
          if (!stream.active) clearInterval(timer);
          context.fillStyle = sheet.colour;
          context.fillRect(0, 0, sheet.width, sheet.height);
          context.fillStyle = "black";
          context.font = "64px sans-serif";
          context.fillText(sheet.text, 80, 160);
          sheet.portraits.forEach(({ crop }, index) =>
            context.drawImage(images[index], ...crop, 20 + 440 * index, 20, ...crop.slice(2)),
          );
        }, 50);
        return stream;
      };
    },
    { colour, text, width, height, portraits },
  );

/** Presses a camera button and then the shutter. */
export async function photograph(page, buttonName, sheet) {
  await showToCamera(page, sheet);
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("button", { name: "Take picture" }).click();
}

/** Answers the camera's prompt with Block. A headless browser has no camera to ask about. */
export const denyCamera = (page) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles(file);
}

/** A PDF as the picker takes it. `padding` is bytes of ballast, and `locked` makes it ask for a password. */
export async function pdfFile({ pages = 1, padding = 0, locked = false } = {}) {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pages; number += 1) pdf.addPage().drawText(`Resolution ${number}`, { x: 60, y: 700 });
  const { context } = pdf;
  context.register(context.stream(new Uint8Array(padding)));
  if (locked) {
    const key = PDFHexString.of("ab".repeat(32));
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: "Standard", V: 1, R: 2, O: key, U: key, P: -4 }),
    );
  }
  const buffer = Buffer.from(await pdf.save({ useObjectStreams: false }));
  return { name: "resolution.pdf", mimeType: "application/pdf", buffer };
}

/** The size of a picture, and its colour at each `[x, y]` given in fractions. */
export const inspectPicture = (page, bytes, points = []) =>
  page.evaluate(
    async ([base64, at]) => {
      const data = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([data]));
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
      context.drawImage(image, 0, 0);
      const colourAt = ([x, y]) => [...context.getImageData(x * image.width, y * image.height, 1, 1).data.slice(0, 3)];
      return { width: image.width, height: image.height, colours: at.map(colourAt) };
    },
    [Buffer.from(bytes).toString("base64"), points],
  );

/** A large, noisy JPEG that a phone held sideways would write: lying down, with tags for the turn and the place. */
export async function cameraJpeg(page, place) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const noise = new ImageData(canvas.width, canvas.height);
    noise.data.forEach((_, index) => (noise.data[index] = index % 4 === 3 ? 255 : Math.random() * 255));
    canvas.getContext("2d").putImageData(noise, 0, 0);
    return canvas.toDataURL("image/jpeg", 0.9).split(",")[1];
  });
  const jpeg = Buffer.from(base64, "base64");
  // A big-endian TIFF header and one entry, Orientation = 6, followed by the text to look for afterwards.
  const turned = Buffer.from("4d4d002a00000008" + "0001" + "011200030000000100060000" + "00000000", "hex");
  const exif = Buffer.concat([Buffer.from("Exif\0\0"), turned, Buffer.from(place)]);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
  return { name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer };
}
