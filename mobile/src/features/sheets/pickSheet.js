import { MAX_SHEET_BYTES, refusal } from "@cooperative-erp/domain";
import { pickFile } from "../../services/files/pickFile";
import { readSheets } from "../../services/files/sheetGrid";

// Android's file managers give a CSV any of the first three.
const SHEET_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.oasis.opendocument.spreadsheet",
];

/**
 * Asks for a CSV or Excel file. Gives its `name`, its `sheets` and the `grid` of the first, for the domain's
 * `readTable`; or undefined if the user backs out. Throws a Refusal for a file that cannot be used.
 */
export async function pickSheet() {
  const file = await pickFile({ types: SHEET_TYPES, maxBytes: MAX_SHEET_BYTES });
  if (!file) return undefined;
  if (!file.bytes) throw refusal("SHEET_TOO_LARGE", undefined, { max: MAX_SHEET_BYTES / 1_048_576 });
  const sheets = readSheets(file.bytes);
  return { name: file.name, sheets, grid: sheets[0].grid };
}
