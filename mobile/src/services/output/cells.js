// A table cell, on paper or in a spreadsheet, is text, a number, null, `{ paise }` or `{ day }`.
import { dayAsTyped, formatAmount } from "@cooperative-erp/domain";

export const isFigureCell = (cell) => typeof cell === "number" || cell?.paise != null;

export function cellText(cell) {
  if (cell?.paise != null) return formatAmount(cell.paise);
  if (cell?.day) return dayAsTyped(cell.day);
  return cell == null || typeof cell === "object" ? "" : String(cell);
}
