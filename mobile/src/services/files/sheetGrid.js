import { MAX_SHEET_COLUMNS, MAX_SHEET_LINES, MAX_SHEET_ROWS, refusal } from "@cooperative-erp/domain";
import { read, SSF } from "@e965/xlsx";
import { strFromU8, unzipSync } from "fflate";

// The first bytes of an .xlsx or .ods, and of an .xls. Anything else is taken for UTF-8 text.
const [ZIP, XLS] = ["80,75,3,4", "208,207,17,224"];
/** Several times what the most rows unpack to. */
const MAX_UNPACKED_BYTES = 30 * 1_048_576;
// `raw` keeps a CSV's text as it is written, leading zeros and day-first dates included.
const OPTIONS = { raw: true, dense: true, cellNF: true, sheetRows: MAX_SHEET_LINES + 1 };

const twoDigits = (number) => String(number).padStart(2, "0");

/** A date cell gives YYYY-MM-DD, so that no one's date format can swap its day and month. */
function cellText(cell, date1904) {
  if (cell?.v == null) return "";
  if (cell.t === "e") return cell.w ?? "";
  // A year typed into a date column is stored as that many days after 1900.
  const isYear = Number.isInteger(cell.v) && cell.v >= 1900 && cell.v < 2100;
  const date = cell.t === "n" && !isYear && cell.z && SSF.is_date(cell.z) && SSF.parse_date_code(cell.v, { date1904 });
  return date ? `${date.y}-${twoDigits(date.m)}-${twoDigits(date.d)}` : String(cell.v);
}

/** Read from the archive's directory, with nothing unpacked. */
function unpackedSize(bytes) {
  let total = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (total += originalSize) });
  return total;
}

function readWorkbook(bytes) {
  const signature = bytes.subarray(0, 4).join();
  const text = signature === ZIP || signature === XLS ? undefined : strFromU8(bytes);
  // A picture or UTF-16 has NULs from its first line on.
  if (text?.slice(0, 20).includes("\0")) throw refusal("SHEET_UNREADABLE");
  try {
    if (signature !== ZIP || unpackedSize(bytes) <= MAX_UNPACKED_BYTES) {
      return read(text ?? bytes, { ...OPTIONS, type: text === undefined ? "array" : "string" });
    }
  } catch {
    throw refusal("SHEET_UNREADABLE");
  }
  throw refusal("SHEET_TOO_LONG", undefined, { max: MAX_SHEET_ROWS });
}

/** The `{ name, grid }` of each visible sheet with something in it, from the bytes of a CSV or Excel file. */
export function readSheets(bytes) {
  const { SheetNames, Sheets, Workbook } = readWorkbook(bytes);
  const readRow = (row = []) =>
    Array.from(row.slice(0, MAX_SHEET_COLUMNS), (cell) => cellText(cell, Workbook?.WBProps?.date1904));
  const sheets = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden)
    .map((name) => ({ name, grid: Array.from(Sheets[name]?.["!data"] ?? [], readRow) }))
    .filter(({ grid }) => grid.some((row) => row.some(Boolean)));
  if (sheets.length === 0) throw refusal("SHEET_EMPTY");
  return sheets;
}
