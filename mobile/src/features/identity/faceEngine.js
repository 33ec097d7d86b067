// The embedded page that compares faces, built from mobile/pages/face.
import { readAssetBytes } from "../../services/files/readAsset";

export const FACE_PAGE = require("../../../generated/face.html");

const MODELS = [
  ["tinyFaceDetector", "tiny_face_detector_model", require("../../../generated/tiny_face_detector_model.bin")],
  ["faceLandmark68Net", "face_landmark_68_model", require("../../../generated/face_landmark_68_model.bin")],
  ["faceRecognitionNet", "face_recognition_model", require("../../../generated/face_recognition_model.bin")],
];

/** Gives `{ distance }`, or the `picture` that cannot be used and the `reason`. */
export async function compareFaces(page, { proof, live }, onProgress) {
  await page.call("start");
  for (const [index, [net, model, asset]] of MODELS.entries()) {
    await page.sendFile(model, await readAssetBytes(asset));
    await page.call("loadModel", { net, model });
    onProgress((index + 1) / (MODELS.length + 1));
  }
  await page.sendFile("proof", proof);
  await page.sendFile("live", live);
  return page.call("compare");
}
