// Shows a PDF or a picture a page at a time, and turns a page into a JPEG. The app draws the controls.
const { bridge, pdfjsLib } = window;

// Phones refuse a canvas much larger than this.
const MAX_CANVAS_PIXELS = 12_000_000;
const stage = document.getElementById("stage");
let opened;
let wanted;

/** Hands pdf.js its decoders and symbol fonts from inside the page, which has no network. */
class InlinedFiles {
  async fetch({ filename }) {
    return bridge.decode(document.getElementById(filename).textContent);
  }
}

async function openPdf(data) {
  const options = {
    data,
    BinaryDataFactory: InlinedFiles,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: 0,
  };
  const pdf = await pdfjsLib.getDocument(options).promise;
  async function page(number) {
    const pdfPage = await pdf.getPage(number);
    const { width, height } = pdfPage.getViewport({ scale: 1 });
    // Drawing for print does not wait for animation frames, which a hidden page never gets.
    const draw = (canvas, scale) =>
      pdfPage.render({ canvas, viewport: pdfPage.getViewport({ scale }), intent: "print" }).promise;
    return { width, height, draw };
  }
  return { pageCount: pdf.numPages, page };
}

async function openPicture(bytes) {
  const image = await createImageBitmap(new Blob([bytes]));
  function draw(canvas) {
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
  }
  return { pageCount: 1, page: () => ({ width: image.width, height: image.height, draw }) };
}

async function paint({ width, height, draw }, idealScale) {
  const scale = Math.min(idealScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  await draw(canvas, scale);
  return canvas;
}

/** Zoom 1 fits the whole page. Zooming keeps the middle of the view in place. */
async function show(request) {
  const turnsPage = wanted?.number !== request.number;
  wanted = request;
  const page = await opened.page(request.number);
  const scale = request.zoom * Math.min(stage.offsetWidth / page.width, stage.offsetHeight / page.height);
  // Twice the screen's detail leaves something to see when pinching.
  const canvas = await paint(page, scale * devicePixelRatio * 2);
  if (wanted !== request) return;

  const across = (stage.scrollLeft + stage.clientWidth / 2) / stage.scrollWidth;
  const down = (stage.scrollTop + stage.clientHeight / 2) / stage.scrollHeight;
  canvas.style.width = `${Math.floor(page.width * scale)}px`;
  canvas.style.height = `${Math.floor(page.height * scale)}px`;
  canvas.setAttribute("role", "img");
  canvas.setAttribute("aria-label", request.label);
  stage.replaceChildren(canvas);
  stage.scrollTo(
    across * stage.scrollWidth - stage.clientWidth / 2,
    turnsPage ? 0 : down * stage.scrollHeight - stage.clientHeight / 2,
  );
}

window.addEventListener("resize", () => wanted && show({ ...wanted }));

bridge.serve({
  async open({ isPdf }) {
    opened = await (isPdf ? openPdf : openPicture)(bridge.takeFile("document"));
    // A file that was cut short often opens, and fails only at its last page.
    await opened.page(opened.pageCount);
    return { pageCount: opened.pageCount };
  },
  show,
  async pageAsJpeg({ number, maxEdge }) {
    const page = await opened.page(number);
    return (await paint(page, maxEdge / Math.max(page.width, page.height))).toDataURL("image/jpeg", 0.85);
  },
});
