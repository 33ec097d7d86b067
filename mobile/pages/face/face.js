// Compares the faces in two pictures. Only the distance between them, or why there is none, leaves this page.
const { bridge, faceapi } = window;
const { tf } = faceapi;

const LONGEST_SIDE = 1280;
// Never a half turn: upside-down faces all look alike to the recogniser.
const TURNS = [0, Math.PI / 2, -Math.PI / 2];
const DETECTOR_SIZES = [416, 608, 224];
const SURE_DETECTION = 0.75;
const MIN_EYE_GAP = 20;

const inlined = (name) => document.getElementById(name).textContent;

async function start() {
  // The page may not use the network, so the engine "fetches" itself from the page.
  tf.env().platform.fetch = async (name) => new Response(bridge.decode(inlined(name)));
  tf.env().set("WASM_HAS_MULTITHREAD_SUPPORT", false);
  tf.setWasmPaths("", true);
  if (!(await tf.setBackend("wasm"))) throw new Error("WebAssembly did not start");
}

function loadModel({ net, model }) {
  const [{ weights }] = JSON.parse(atob(inlined(`${model}-weights_manifest.json`)));
  faceapi.nets[net].loadFromWeightMap(tf.io.decodeWeights(bridge.takeFile(model).buffer, weights));
}

/** `image` on a square canvas, turned about `centre`. The detector stretches anything that is not square. */
function drawSquare(image, side, { centre, turn, scale }) {
  const canvas = Object.assign(document.createElement("canvas"), { width: side, height: side });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.fillStyle = "gray";
  context.fillRect(0, 0, side, side);
  context.translate(side / 2, side / 2);
  context.rotate(turn);
  context.scale(scale, scale);
  context.drawImage(image, -centre.x, -centre.y);
  return canvas;
}

/** The likeliest way up, and the faces seen that way. */
async function detect(image) {
  const longest = Math.max(image.width, image.height);
  const scale = Math.min(1, LONGEST_SIDE / longest);
  const centre = { x: image.width / 2, y: image.height / 2 };
  let best = { score: 0, faces: [] };
  for (const turn of TURNS) {
    const canvas = drawSquare(image, Math.round(longest * scale), { centre, turn, scale });
    for (const inputSize of DETECTOR_SIZES) {
      const options = new faceapi.TinyFaceDetectorOptions({ inputSize });
      const faces = await faceapi.detectAllFaces(canvas, options).withFaceLandmarks();
      const score = Math.max(0, ...faces.map((face) => face.detection.score));
      if (score > best.score) best = { score, faces, canvas };
      if (score >= SURE_DETECTION) return best;
    }
  }
  return best;
}

const middleOf = (points) => faceapi.utils.getCenterPoint(points);

/** The recogniser was trained on faces with level eyes, cut out around their landmarks. */
async function describeLevelled(canvas, { box }, eyeLine) {
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const turn = -Math.atan2(eyeLine.y, eyeLine.x);
  const size = 200;
  const level = drawSquare(canvas, 2 * size, { centre, turn, scale: size / Math.max(box.width, box.height) });
  const [inner] = await faceapi.extractFaces(level, [new faceapi.Rect(size / 2, size / 2, size, size)]);
  const marks = (await faceapi.detectFaceLandmarks(inner)).shiftBy(size / 2, size / 2);
  const [face] = await faceapi.extractFaces(level, [marks.align(null, { useDlibAlignment: true })]);
  return faceapi.computeFaceDescriptor(face);
}

async function describe(picture) {
  const { canvas, faces } = await detect(await createImageBitmap(new Blob([bridge.takeFile(picture)])));
  const widest = Math.max(0, ...faces.map((face) => face.detection.box.width));
  // Many cards repeat the portrait as a small ghost image, which is not a second person.
  const prominent = faces.filter((face) => face.detection.box.width > widest * 0.55);
  if (prominent.length !== 1) return { picture, reason: prominent.length === 0 ? "no_face" : "many_faces" };
  const [{ detection, landmarks }] = prominent;
  const eyeLine = middleOf(landmarks.getRightEye()).sub(middleOf(landmarks.getLeftEye()));
  if (eyeLine.magnitude() < MIN_EYE_GAP) return { picture, reason: "too_small" };
  return { descriptor: await describeLevelled(canvas, detection, eyeLine) };
}

async function compare() {
  const [proof, live] = [await describe("proof"), await describe("live")];
  const unusable = [proof, live].find(({ reason }) => reason);
  return unusable ?? { distance: faceapi.euclideanDistance(proof.descriptor, live.descriptor) };
}

bridge.serve({ start, loadModel, compare });
