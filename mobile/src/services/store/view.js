// How screens and rules read the device: the server's copies with unsent edits laid over them.
import { isSupervising } from "@cooperative-erp/domain";
import { HELD, readHeld } from "./holdings.js";
import { findRows, readHomes, readPages, shelfKey } from "./shelves.js";

const RECENT_HOMES = 4;

/** Remembers where rows were seen, so that finding one by id seldom looks at other CBOs' shelves. */
export function createLocator() {
  const homeById = new Map();
  const notedPages = new WeakSet();
  let recentHomes = [];

  function noteHome(home) {
    if (!recentHomes.includes(home)) recentHomes = [home, ...recentHomes].slice(0, RECENT_HOMES);
  }

  function notePage({ home, rows }) {
    if (notedPages.has(rows)) return;
    notedPages.add(rows);
    for (const row of rows) homeById.set(row.id, home);
  }

  async function find(db, table, ids) {
    // A CBO is its own home.
    if (table === "cbos") {
      if (ids.length === 1) noteHome(ids[0]);
      return findRows(db, table, ids, ids);
    }
    const known = ids.filter((id) => homeById.has(id)).map((id) => homeById.get(id));
    const likely = known.length === ids.length ? known : [...known, ...recentHomes, null];
    const found = await findRows(db, table, [...new Set(likely)], ids);
    const missing = ids.filter((id) => !found.has(id));
    if (missing.length > 0) {
      for (const entry of await findRows(db, table, await readHomes(db, table), missing)) found.set(...entry);
    }
    found.forEach(({ home }, id) => homeById.set(id, home));
    return found;
  }

  return { find, noteHome, notePage };
}

/** A view in the domain's shape. `onRead(topic)` hears what each answer depends on, and may give an undo. */
export function createView({ db, outbox, locator, user, onRead = () => {} }) {
  async function getMany(table, ids) {
    // Until the rows are found, a commit to any shelf of the table may concern them.
    const settle = onRead(table);
    const chains = (await outbox()).chainsOf(table);
    const wanted = [...new Set(ids)].filter(Boolean);
    const uncovered = wanted.filter((id) => !chains.get(id)?.covers);
    const stored = uncovered.length > 0 ? await locator.find(db, table, uncovered) : undefined;
    settle?.();
    return wanted.flatMap((id) => {
      const found = chains.get(id)?.covers ? chains.get(id) : stored.get(id);
      onRead(found ? shelfKey(table, found.home) : table);
      return found?.row ?? [];
    });
  }

  async function list(table, home) {
    const everywhere = home === undefined;
    onRead(everywhere ? table : shelfKey(table, home));
    if (!everywhere) locator.noteHome(home);
    const chains = (await outbox()).chainsOf(table);
    const rows = [];
    for (const page of await readPages(db, table, everywhere ? await readHomes(db, table) : [home])) {
      locator.notePage(page);
      for (const row of page.rows) if (!chains.get(row.id)?.covers) rows.push(row);
    }
    for (const chain of chains.values()) {
      if (chain.covers && chain.row && (everywhere || chain.home === home)) rows.push(chain.row);
    }
    return rows;
  }

  async function heldCboIds() {
    onRead(HELD);
    return readHeld(db);
  }

  return {
    get: async (table, id) => (await getMany(table, [id]))[0],
    getMany,
    list,
    reaches: async (cboId) => isSupervising(user()) || (await heldCboIds()).includes(cboId),
    /** The CBOs downloaded or created here. Others are on the device only for the rows that they share with these. */
    heldCboIds,
    /** Makes a live query depend on a topic of the store's own, such as the outbox. */
    watch: onRead,
  };
}
