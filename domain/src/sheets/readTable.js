// Finds the table in a sheet as offices keep it: under a title, among blank rows and totals, with headings of their own.
import { refusal } from "../records/problem.js";
import { foldName } from "../values/index.js";

export const MAX_SHEET_BYTES = 5 * 1_048_576;
export const MAX_SHEET_ROWS = 5000;
export const MAX_SHEET_COLUMNS = 200;
const MAX_ROWS_ABOVE_HEADINGS = 30;

/** A reader may stop after this many lines, blank ones included: the sheet is then too long. */
export const MAX_SHEET_LINES = 2 * MAX_SHEET_ROWS + MAX_ROWS_ABOVE_HEADINGS;

const TOTAL = /^(?:(?:grand |sub ?)?totals?|कुल(?: योग)?|योग) ?:?$/i;
// What a file that is not UTF-8 turns into, and what Excel leaves of Hindi when it saves one.
const LOST_LETTERS = /\uFFFD|\?{2}/;

const tidyCell = (text = "") => text.replace(/\s+/g, " ").trim();

/** Case, punctuation, a possessive and a hint in brackets make no difference to a heading. */
const headingKey = (text) =>
  foldName(text)
    .replace(/\([^()]*\)|['’]s\b/g, "")
    .replace(/[^a-z\d\u0900-\u097F]/g, "");

/** Where each known column is in a row. Of two that fit, the heading listed first wins. */
function locateColumns(row, columns) {
  const keys = row.map(headingKey);
  return Object.entries(columns).flatMap(([name, { headings }]) => {
    const key = headings.map(headingKey).find((heading) => keys.includes(heading));
    return key ? [{ name, index: keys.indexOf(key), isRepeated: keys.indexOf(key) !== keys.lastIndexOf(key) }] : [];
  });
}

function findHeadings(grid, columns) {
  let best = { at: 0, found: [] };
  grid.slice(0, MAX_ROWS_ABOVE_HEADINGS + 1).forEach((row, at) => {
    const found = locateColumns(row, columns);
    if (found.length > best.found.length) best = { at, found };
  });
  const isMissing = ([name, { required }]) => required && !best.found.some((column) => column.name === name);
  const missing = Object.entries(columns).find(isMissing);
  if (missing) throw refusal("SHEET_COLUMN_MISSING", undefined, { heading: missing[1].headings[0] });
  const repeated = best.found.find((column) => column.isRepeated);
  if (repeated) throw refusal("SHEET_COLUMN_TWICE", undefined, { heading: grid[best.at][repeated.index] });
  return best;
}

/**
 * Reads a `grid` (rows of cell texts) by `columns`: `{ name: { headings: [...], required } }`.
 * Gives `rows` of `{ line, cells: { name: text } }`, where `line` is the row number that a spreadsheet shows, and the
 * `unusedHeadings`. Throws a Refusal when the sheet as a whole cannot be used.
 */
export function readTable(grid, columns) {
  const tooLong = () => refusal("SHEET_TOO_LONG", undefined, { max: MAX_SHEET_ROWS });
  if (grid.length > MAX_SHEET_LINES) throw tooLong();
  if (grid.every((row) => row.every((cell) => !cell.trim()))) throw refusal("SHEET_EMPTY");
  const { at, found } = findHeadings(grid, columns);
  const headings = grid[at].map(tidyCell);
  const rows = [];
  for (let line = at + 2; line <= grid.length; line += 1) {
    const row = grid[line - 1];
    const texts = found.map(({ index }) => tidyCell(row[index]));
    const repeatsHeadings = found.every(({ index }, place) => texts[place] === headings[index]);
    const isTotal = row.some((cell) => TOTAL.test(cell.trim()));
    if (!texts.some(Boolean) || repeatsHeadings || isTotal) continue;
    if (texts.some((text) => LOST_LETTERS.test(text))) throw refusal("SHEET_LETTERS_LOST", undefined, { line });
    const cells = Object.fromEntries(Object.keys(columns).map((name) => [name, ""]));
    found.forEach(({ name }, place) => (cells[name] = texts[place]));
    rows.push({ line, cells });
  }
  if (rows.length === 0) throw refusal("SHEET_EMPTY");
  if (rows.length > MAX_SHEET_ROWS) throw tooLong();
  const isUnused = (heading, index) => heading && !found.some((column) => column.index === index);
  return { rows, unusedHeadings: headings.filter(isUnused) };
}
