import { copyFile, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { inlinePage, packageFile, pageSource } from "../lib/inlinePage.js";

// The package's SSD detector is left out: it was trained on data that is not for commercial use.
const MODELS = ["tiny_face_detector_model", "face_landmark_68_model", "face_recognition_model"];
const ENGINES = ["tfjs-backend-wasm.wasm", "tfjs-backend-wasm-simd.wasm"];

const fromFaceApi = (name) => packageFile(`@vladmandic/face-api/${name}`);

/** The face match page. Its weights stay files of their own, which the app hands over in pieces. */
export async function writeAssets(folder) {
  const library = join(folder, "face-api.js");
  await writeFile(library, `${await readFile(fromFaceApi("dist/face-api.js"), "utf8")}\nwindow.faceapi = faceapi;`);
  const page = await inlinePage({
    title: "Face match",
    scripts: [library, pageSource("face/face.js")],
    files: [
      ...MODELS.map((model) => fromFaceApi(`model/${model}-weights_manifest.json`)),
      ...ENGINES.map((engine) => packageFile(`@tensorflow/tfjs-backend-wasm/dist/${engine}`)),
    ],
  });
  await rm(library);
  await writeFile(join(folder, "face.html"), page);
  for (const model of MODELS) await copyFile(fromFaceApi(`model/${model}.bin`), join(folder, `${model}.bin`));
}
