// An exercise's source papers in her language, as sections that both the screen and the printer take.
import { formatAmount, inDevanagari, VOUCHER_KINDS } from "@cooperative-erp/domain";
import { formatDay, i18n, t, valueText } from "../../i18n";
import { kindText } from "../books/words";

const nameText = (name) => (i18n.language === "hi" ? inDevanagari(name) : name);

function wordText(word) {
  if (word in VOUCHER_KINDS) return kindText(word);
  return t([`training.words.${word}`, `common.${word}`, `marking.columns.${word}`, `values.${word}`]);
}

function cellText(cell) {
  if (Array.isArray(cell)) return cell.map(cellText).join(", ");
  if (cell?.name) return nameText(cell.name);
  if (cell?.word) return i18n.exists(`values.${cell.word}`) ? valueText(cell.word) : wordText(cell.word);
  if (cell?.day) return formatDay(cell.day);
  if (cell?.paise) return formatAmount(cell.paise);
  return cell == null || typeof cell === "object" ? "" : String(cell);
}

export const paperSections = ({ papers }) =>
  papers.map(({ title, subject, note, fields = [], closing = [], table }) => ({
    heading: `${wordText(title)}: ${nameText(subject)}`,
    text: note && t(`training.notes.${note}`),
    fields: [...fields, ...closing].map(([label, cell]) => [wordText(label), cellText(cell)]),
    table: table && {
      columns: table.columns.map(wordText),
      rows: table.rows.map((row) => row.map(cellText)),
      total: table.total?.map(cellText),
    },
  }));
