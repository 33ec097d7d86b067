// Loaded on demand: pdf-lib is large. Its package entry blanks the browser build, hence the path.
import { MAX_DOCUMENT_BYTES, refusal, sumBy } from "@cooperative-erp/domain";
import { PDFDocument } from "pdf-lib/dist/pdf-lib.esm.js";
import { renderOrRefuse } from "./pictures";

const A4_LONG_EDGE_POINTS = 842;
/** What the PDF adds around each picture, with room to spare. */
const PAGE_OVERHEAD_BYTES = 2048;
// The last step is the smallest at which handwriting can still be read.
const SMALLER_STEPS = [
  { maxEdge: 1700, quality: 0.65 },
  { maxEdge: 1400, quality: 0.55 },
  { maxEdge: 1100, quality: 0.45 },
];

const fits = (pages) => sumBy(pages, (page) => page.length + PAGE_OVERHEAD_BYTES) <= MAX_DOCUMENT_BYTES;

async function shrinkToFit(originals, onProgress) {
  const pages = [...originals];
  for (const step of SMALLER_STEPS) {
    for (const [index, original] of originals.entries()) {
      if (fits(pages)) return pages;
      onProgress(index / originals.length);
      pages[index] = (await renderOrRefuse(original, step)).bytes;
    }
  }
  if (fits(pages)) return pages;
  throw refusal("SCAN_TOO_LARGE", "parts", { max: MAX_DOCUMENT_BYTES / 1_048_576 });
}

/** One PDF within the limit, with a page for each JPEG. */
export async function pagesToPdf(jpegs, onProgress) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of await shrinkToFit(jpegs, onProgress)) {
    // A copy, because pdf-lib reads from the start of the buffer whatever the array's offset.
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const { width, height } = image.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  return pdf.save();
}
