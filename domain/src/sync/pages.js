// A shelf is the rows of one table under one home, cut into pages. Bundles carry pages exactly as a device stores them.
import { groupBy } from "../values/index.js";
import { packRows, unpackRows } from "./packRows.js";

export const PAGE_ROWS = 64;
// At three bytes a character this stays well under what Android can read back in one value.
const PAGE_CHARACTERS = 120_000;
export const TAG_LENGTH = 5;

/** The end of an id: enough to tell which pages cannot hold it. */
export const tagOf = (id) => id.slice(-TAG_LENGTH);

/** `[{ tags, text }]` for the rows, in order. */
export function toPages(rows) {
  if (rows.length === 0) return [];
  if (rows.length > PAGE_ROWS) {
    const starts = Array.from({ length: Math.ceil(rows.length / PAGE_ROWS) }, (_, index) => index * PAGE_ROWS);
    return starts.flatMap((start) => toPages(rows.slice(start, start + PAGE_ROWS)));
  }
  const text = packRows(rows);
  if (text.length <= PAGE_CHARACTERS || rows.length === 1) {
    return [{ tags: rows.map((row) => tagOf(row.id)).join(""), text }];
  }
  const half = Math.ceil(rows.length / 2);
  return [...toPages(rows.slice(0, half)), ...toPages(rows.slice(half))];
}

/** The row that a pulled change stands for, as a view gives it. */
export const rowOfChange = ({ payload, version, created_by, updated_by, updated_at }) => ({
  ...payload,
  version,
  created_by,
  updated_by,
  updated_at,
});

export const groupByShelf = (changes) => [...groupBy(changes, ({ table, home }) => `${table}/${home}`).values()];

export const packShelves = (changes) =>
  groupByShelf(changes).map((group) => ({
    table: group[0].table,
    home: group[0].home,
    pages: toPages(group.map(rowOfChange)),
  }));

export const rowsOfPages = (pages) => pages.flatMap((page) => unpackRows(page.text));

/** `{ table: rows }` */
export const unpackShelves = (shelves) =>
  Object.fromEntries(
    [...groupBy(shelves, (shelf) => shelf.table)].map(([table, group]) => [
      table,
      group.flatMap((shelf) => rowsOfPages(shelf.pages)),
    ]),
  );
