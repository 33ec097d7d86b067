// The server has sent everything again: after a change of role, or because it was restored from a backup.
import {
  changedFields,
  definitionOf,
  groupByShelf,
  newId,
  nobody,
  sortBy,
  storedFields,
  TABLES,
} from "@cooperative-erp/domain";
import { dequal } from "dequal/lite";
import { editOutbox, readOps, rowKey } from "../store/outbox.js";
import { copyOfChange } from "../store/serverCopies.js";
import { editShelf, readHomes, readPages } from "../store/shelves.js";
import { readState } from "../store/syncState.js";
import { survivesReset } from "./resets.js";
import { takeSent } from "./sentLog.js";

const keyOf = ({ table, id }) => rowKey({ table, row_id: id });

async function readAllCopies(tx) {
  const copies = new Map();
  for (const { table } of TABLES) {
    for (const { home, rows } of await readPages(tx, table, await readHomes(tx, table))) {
      for (const row of rows) copies.set(keyOf({ table, id: row.id }), { table, home, id: row.id, row });
    }
  }
  return copies;
}

/** Her rows that the server lacks and that no logged op will bring back, such as those from her other phone. */
function opsForLostRows({ mine, theirs, loggedOps, withdrawn, store }) {
  const logged = new Set(loggedOps.map(rowKey));
  const lost = [...mine.values()].filter(
    (copy) =>
      copy.row.updated_by === store.user().id &&
      copy.row.version > (theirs.get(keyOf(copy))?.version ?? 0) &&
      definitionOf(copy.table).mayWrite !== nobody &&
      !logged.has(keyOf(copy)) &&
      !withdrawn.includes(copy.home),
  );
  return sortBy(
    lost,
    (copy) => copy.table !== "cbos",
    (copy) => copy.row.updated_at,
  ).map((copy) => ({
    id: newId(),
    table: copy.table,
    row_id: copy.id,
    home: copy.home,
    op: "upsert",
    version: theirs.get(keyOf(copy))?.version ?? 0,
    payload: storedFields(definitionOf(copy.table), copy.row),
    at: copy.row.updated_at,
    created_by: copy.row.created_by,
    status_before: theirs.get(keyOf(copy))?.row?.status,
  }));
}

/** Version numbers repeat after a restore, so someone's new edit may carry the one that this op was made on. */
function matchesByChance(op, mine, theirs) {
  const [known, current] = [mine.get(rowKey(op))?.row, theirs.get(rowKey(op))?.row];
  if (!known || !current || current.updated_at <= known.updated_at || current.version > known.version) return false;
  return op.version === current.version && changedFields(known, current, definitionOf(op.table).fieldNames).length > 0;
}

/** Queues the sent ops again under their old ids: the server repeats its answer to those that the backup holds. */
async function queueWhatWasLost(tx, store, { mine, theirs, withdrawn }) {
  const { epoch } = await readState(tx);
  const loggedOps = (await takeSent(tx)).filter((op) => op.epoch === epoch || survivesReset(op));
  const queuedOps = await readOps(tx);
  // A queued op may be one whose reply was lost, and whose row then came by pull.
  const answeredOps = queuedOps.filter((op) => op.version < mine.get(rowKey(op))?.row.version);
  const lostRows = opsForLostRows({ mine, theirs, loggedOps: [...loggedOps, ...answeredOps], withdrawn, store });
  const replays = [...loggedOps, ...lostRows].map((op) => ({ ...op, state: "queued", replayed: true, byPull: true }));
  const put = [...replays, ...queuedOps].map((op, index) => ({
    ...op,
    seq: index + 1,
    epoch,
    // Version 0 matches no stored row, so the server answers with a conflict and she chooses.
    version: matchesByChance(op, mine, theirs) ? 0 : op.version,
  }));
  await editOutbox(tx, { put });
}

export async function replaceAllCopies(tx, store, { changes, withdrawn, history }) {
  const mine = await readAllCopies(tx);
  const theirs = new Map(changes.map(copyOfChange).map((copy) => [keyOf(copy), copy]));
  if (history !== (await readState(tx)).history) await queueWhatWasLost(tx, store, { mine, theirs, withdrawn });

  const gone = [...mine.values()].filter((copy) => !theirs.get(keyOf(copy))?.row);
  const changed = [...theirs.values()].filter((copy) => copy.row && !dequal(copy.row, mine.get(keyOf(copy))?.row));
  for (const group of groupByShelf(gone)) {
    await editShelf(tx, group[0].table, group[0].home, { remove: group.map((copy) => copy.id) });
  }
  for (const group of groupByShelf(changed)) {
    await editShelf(tx, group[0].table, group[0].home, { put: group.map((copy) => copy.row) });
  }
}
