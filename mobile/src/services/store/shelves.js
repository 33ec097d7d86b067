// Rows are stored by table and home, so one CBO is read and written without the others. Keys:
//   <table>                  the homes that have a shelf
//   <table>/<home>           the shelf's head: [page number, tags of its ids] for each page
//   <table>/<home>/<number>  a page of packed rows
import { PAGE_ROWS, refusal, TAG_LENGTH, tagOf, toPages, unpackRows } from "@cooperative-erp/domain";

const NO_PAGES = [];

export const shelfKey = (table, home) => `${table}/${home}`;
const pageKey = (table, home, number) => `${table}/${home}/${number}`;

export const readHomes = async (db, table) => (await db.get(table)) ?? [];
export const readHead = async (db, table, home) => (await db.get(shelfKey(table, home))) ?? NO_PAGES;

/** A test for the pages that may hold any of the ids. */
function pagesWith(ids) {
  const wanted = new Set(ids.map(tagOf));
  if (wanted.size === 1) return ([, tags]) => tags.includes(tagOf(ids[0]));
  return ([, tags]) => {
    for (let at = 0; at < tags.length; at += TAG_LENGTH) if (wanted.has(tags.slice(at, at + TAG_LENGTH))) return true;
    return false;
  };
}

/** `[{ home, number, rows }]` for the chosen pages of several shelves. */
export async function readPages(db, table, homes, isChosen = () => true) {
  const headKeys = homes.map((home) => shelfKey(table, home));
  for (;;) {
    const heads = await db.getMany(headKeys);
    const pages = homes.flatMap((home, index) =>
      (heads[index] ?? []).filter(isChosen).map(([number]) => ({ home, number })),
    );
    const contents = await db.getMany(
      pages.map(({ home, number }) => pageKey(table, home, number)),
      unpackRows,
    );
    // A commit between the two reads may have moved rows to other pages.
    if ((await db.getMany(headKeys)).some((head, index) => head !== heads[index])) continue;
    if (contents.includes(undefined)) throw refusal("STORAGE_READ_FAILED");
    return pages.map((page, index) => ({ ...page, rows: contents[index] }));
  }
}

export const readShelf = async (db, table, home) => (await readPages(db, table, [home])).flatMap((page) => page.rows);

/** The rows with these ids on the shelves of `homes`, by id. */
export async function findRows(db, table, homes, ids) {
  const wanted = new Set(ids);
  const found = new Map();
  for (const { home, rows } of await readPages(db, table, homes, pagesWith(ids))) {
    for (const row of rows) if (wanted.has(row.id)) found.set(row.id, { row, home });
  }
  return found;
}

async function writeHead(tx, table, home, head) {
  const existed = (await readHead(tx, table, home)).length > 0;
  if (head.length > 0) tx.set(shelfKey(table, home), head);
  else tx.remove(shelfKey(table, home));
  tx.touch(table, shelfKey(table, home));
  if (existed === head.length > 0) return;
  const homes = await readHomes(tx, table);
  tx.set(table, existed ? homes.filter((other) => other !== home) : [...homes, home]);
}

/** Fills an empty shelf with pages that are already packed. */
export function adoptPages(tx, table, home, pages) {
  pages.forEach((page, number) => tx.setText(pageKey(table, home, number), page.text));
  const head = pages.map((page, number) => [number, page.tags]);
  return writeHead(tx, table, home, head);
}

/** Drops all but the last `keep` pages, unread. */
export async function dropPages(tx, table, home, keep = 0) {
  const head = await readHead(tx, table, home);
  if (head.length <= keep) return;
  head.slice(0, head.length - keep).forEach(([number]) => tx.remove(pageKey(table, home, number)));
  await writeHead(tx, table, home, head.slice(head.length - keep));
}

/** Replaces or appends the rows in `put` and takes out the ids in `remove`, rewriting only the pages involved. */
export async function editShelf(tx, table, home, { put = [], remove = [] }) {
  if (put.length + remove.length === 0) return;
  const head = await readHead(tx, table, home);
  const [incoming, removed] = [new Map(put.map((row) => [row.id, row])), new Set(remove)];
  const isInvolved = pagesWith([...incoming.keys(), ...removed]);
  const openPage = put.length > 0 && head.at(-1)?.[1].length < PAGE_ROWS * TAG_LENGTH ? head.at(-1) : undefined;
  const edited = new Map();
  for (const { number, rows } of await readPages(tx, table, [home], (page) => page === openPage || isInvolved(page))) {
    const kept = rows.filter((row) => !removed.has(row.id)).map((row) => incoming.get(row.id) ?? row);
    kept.forEach((row) => incoming.delete(row.id));
    if (kept.length < rows.length || kept.some((row, index) => row !== rows[index]) || number === openPage?.[0]) {
      edited.set(number, kept);
    }
  }
  if (openPage) edited.set(openPage[0], [...edited.get(openPage[0]), ...incoming.values()]);

  let unusedNumber = head.reduce((next, [number]) => Math.max(next, number + 1), 0);
  function store(rows, firstNumber) {
    let end = 0;
    return toPages(rows).map(({ tags, text }, index) => {
      const number = (index === 0 ? firstNumber : undefined) ?? unusedNumber++;
      tx.setText(pageKey(table, home, number), text, rows.slice(end, (end += tags.length / TAG_LENGTH)));
      return [number, tags];
    });
  }
  const nextHead = head.flatMap((page) => {
    if (!edited.has(page[0])) return [page];
    tx.remove(pageKey(table, home, page[0]));
    return store(edited.get(page[0]), page[0]);
  });
  await writeHead(tx, table, home, openPage ? nextHead : [...nextHead, ...store([...incoming.values()])]);
}
