// The records that one request or transaction has read or written. Each is fetched once, in batches.
import { findRecords, listRecords } from "../repos/records.repo.js";
import { shelfOf } from "./recordFormat.service.js";

// A rule that reads a table for a few CBOs in turn is about to read it for the rest of those expected.
const READS_BEFORE_BATCHING = 2;

function openTable(db, blockId, table, transaction) {
  const shelf = shelfOf(table, blockId);
  const byId = new Map();
  const byHome = new Map();
  const loadedHomes = new Set();
  let isWhole = false;

  function set(id, record) {
    byHome.get(byId.get(id)?.home)?.delete(id);
    byId.set(id, record);
    if (!record) return;
    if (!byHome.has(record.home)) byHome.set(record.home, new Map());
    byHome.get(record.home).set(id, record);
  }

  function absorb(records) {
    for (const record of records) if (!byId.has(record.id)) set(record.id, record);
  }

  async function load(ids) {
    const unknown = isWhole ? [] : ids.filter((id) => typeof id === "string" && !byId.has(id));
    if (unknown.length === 0) return;
    absorb(await findRecords(db, shelf, table, [...new Set(unknown)], transaction));
    for (const id of unknown) if (!byId.has(id)) set(id, undefined);
  }

  async function all() {
    if (!isWhole) absorb(await listRecords(db, shelf, table, undefined, transaction));
    isWhole = true;
    return [...byId.values()].filter(Boolean);
  }

  async function under(home, expectedHomes) {
    if (!isWhole && !loadedHomes.has(home)) {
      const batch = loadedHomes.size >= READS_BEFORE_BATCHING && expectedHomes.has(home) ? [...expectedHomes] : [home];
      const homes = batch.filter((other) => !loadedHomes.has(other));
      absorb(await listRecords(db, shelf, table, homes, transaction));
      for (const loaded of homes) loadedHomes.add(loaded);
    }
    return [...(byHome.get(home)?.values() ?? [])];
  }

  return { load, all, under, set, known: (id) => byId.get(id) };
}

export function openWorkingSet(db, blockId, transaction) {
  const tables = new Map();
  const expectedHomes = new Set();
  const of = (table) => tables.get(table) ?? tables.set(table, openTable(db, blockId, table, transaction)).get(table);
  return {
    /** Says that rules will run for each of these CBOs or users, so that their rows can be read together. */
    expect: (homes) => homes.forEach((home) => expectedHomes.add(home)),
    /** The stored records among `ids`, deleted ones too. */
    async records(table, ids) {
      await of(table).load(ids);
      return ids.map(of(table).known).filter(Boolean);
    },
    list: (table, home) => (home === undefined ? of(table).all() : of(table).under(home ?? "", expectedHomes)),
    set: (table, id, record) => of(table).set(id, record),
  };
}
