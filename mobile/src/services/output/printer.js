import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { documentHtml } from "./documentHtml.js";
import { fileNameFor } from "./fileName.js";
import { shareFile } from "./shareFile";

const A4_POINTS = { short: 595, long: 842 };
// iOS takes its margins from here; Android takes them from the page's own style.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const pageOptions = (content) => ({
  html: documentHtml(content),
  width: content.landscape ? A4_POINTS.long : A4_POINTS.short,
  height: content.landscape ? A4_POINTS.short : A4_POINTS.long,
  orientation: content.landscape ? "landscape" : "portrait",
  margins: MARGINS,
});

export async function printDocument(content) {
  try {
    await printAsync(pageOptions(content));
  } catch (error) {
    // This is how iOS reports that the user closed the print dialog.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}

export async function shareDocument(content) {
  const pdf = new File((await printToFileAsync(pageOptions(content))).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  await shareFile(fileNameFor(content.title, "pdf"), bytes, "application/pdf");
}
