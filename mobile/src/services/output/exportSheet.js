import { fileNameFor } from "./fileName.js";
import { shareFile } from "./shareFile";

const XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Hands the user a spreadsheet of `rows`, the first of which is the header. */
export async function exportSheet(title, rows) {
  const { sheetBytes } = await import("./sheetBytes.js");
  await shareFile(fileNameFor(title, "xlsx"), sheetBytes(rows), XLSX_MIME);
}
