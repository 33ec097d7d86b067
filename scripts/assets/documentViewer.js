import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { inlinePage, packageFile, pageSource } from "../lib/inlinePage.js";

const fromPdfJs = (name) => packageFile(`pdfjs-dist/${name}`);

// Office scanners write JBIG2 and JPEG 2000; the two fonts are those that a system font cannot stand in for.
const BINARIES = [
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
];

/** The document viewer. Android's WebView cannot show a PDF, so it carries pdf.js. */
export async function writeAssets(folder) {
  const page = await inlinePage({
    title: "Document",
    body: await readFile(pageSource("viewer/viewer.html"), "utf8"),
    scripts: [
      ...["legacy/build/pdf.worker.min.mjs", "legacy/build/pdf.min.mjs"].map(fromPdfJs),
      pageSource("viewer/viewer.js"),
    ],
    files: BINARIES.map(fromPdfJs),
  });
  await writeFile(join(folder, "viewer.html"), page);
}
