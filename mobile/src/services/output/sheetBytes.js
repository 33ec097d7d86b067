import { daysBetween } from "@cooperative-erp/domain";
import { utils, write } from "@e965/xlsx";
import { cellText } from "./cells.js";

/** Spreadsheets count days from here. */
const DAY_ZERO = "1899-12-30";
const WIDTHS = { least: 10, most: 50 };

// Text is stored as a string in a cell formatted as text, so "=1+1" and "00123" stay as typed, even once edited.
function sheetCell(cell) {
  if (cell?.paise != null) return { t: "n", v: cell.paise / 100, z: "#,##0.00" };
  if (cell?.day) return { t: "n", v: daysBetween(DAY_ZERO, cell.day), z: "dd/mm/yyyy" };
  if (typeof cell === "number") return { t: "n", v: cell };
  // The format reads _x0041_ as the letter A unless its underscore is escaped, which the library does not do.
  const text = cellText(cell).replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
  return text ? { t: "s", v: text, z: "@" } : null;
}

function columnWidths(rows) {
  const widths = [];
  for (const row of rows) {
    row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? WIDTHS.least, cellText(cell).length + 2)));
  }
  return widths.map((width) => ({ wch: Math.min(width, WIDTHS.most) }));
}

/** An .xlsx workbook of one sheet, from rows of cells. */
export function sheetBytes(rows) {
  const cells = rows.map((row) => row.map(sheetCell));
  const sheet = { ...utils.aoa_to_sheet(cells, { dense: true }), "!cols": columnWidths(rows) };
  return new Uint8Array(write(utils.book_new(sheet), { type: "array", bookSST: true, compression: true }));
}
