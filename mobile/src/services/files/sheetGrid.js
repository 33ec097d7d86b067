import { MAX_SHEET_COLUMNS, MAX_SHEET_LINES, refusal } from "@cooperative-erp/domain";
import { read, SSF } from "@e965/xlsx";

const UTF_8 = 65001;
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

function readWorkbook(bytes) {
  try {
    // `raw` keeps a CSV's text as it is written, leading zeros and day-first dates included.
    return read(bytes, { raw: true, dense: true, cellNF: true, codepage: UTF_8, sheetRows: MAX_SHEET_LINES + 1 });
  } catch {
    throw refusal("SHEET_UNREADABLE");
  }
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
