// A row that was changed on two devices: reading both sides, and settling it.
import {
  changedFields,
  correctionsOver,
  definitionOf,
  newId,
  rowOfChange,
  storedFields,
} from "@cooperative-erp/domain";
import { editOutbox, nextSeq, readOps, rowAfter, rowKey } from "../store/outbox.js";
import { storedRow } from "../store/serverCopies.js";
import { readState } from "../store/syncState.js";

const isOn = (target) => (op) => rowKey(op) === rowKey(target);

/** Both sides of a row's conflict, or undefined. A side that deleted the row is undefined too. */
export async function readConflict(store, target) {
  const ops = (await store.outbox()).ops.filter(isOn(target));
  const op = ops.find(({ state }) => state === "conflict");
  if (!op) return undefined;
  const mine = rowAfter(op.practice ? op : ops.findLast(({ practice }) => !practice), store.user().id);
  const stored = op.practice ? undefined : await storedRow(store.db, op);
  const answered = op.server.op === "delete" ? undefined : rowOfChange(op.server);
  const isNewer = stored?.version >= op.server.version;
  const theirs = isNewer ? stored : answered;
  const { version, updated_by, updated_at } = isNewer ? stored : op.server;
  const { fieldNames } = definitionOf(op.table);
  return {
    op,
    mine,
    theirs,
    theirChange: { version, updated_by, updated_at, byName: op.server.byName },
    myChange: { updated_at: ops.at(-1).at },
    differing: mine && theirs ? changedFields(mine, theirs, fieldNames) : [],
  };
}

/** Settles a conflict as it was shown. `keep` is "mine", "theirs", or the names of the fields to take from mine. */
export async function resolveConflict(store, conflict, keep) {
  const { op, mine, theirs, theirChange, differing } = conflict;
  const { table, row_id: id } = op;
  const taken = Array.isArray(keep) ? keep : keep === "mine" ? differing : [];
  const chosen = Object.fromEntries(taken.map((name) => [name, mine[name] ?? null]));

  const settle = (overrides) =>
    store.write(async (tx) => {
      const ops = await readOps(tx);
      if (!ops.some((other) => other.id === op.id)) return [];
      if (op.practice) {
        await editOutbox(tx, { remove: [op] });
        const chosenValues = differing.map((name) => [name, (taken.includes(name) ? mine : theirs)[name] ?? null]);
        return [{ table, row: { ...(await store.view.get(table, id)), ...Object.fromEntries(chosenValues) } }];
      }
      if (keep === "theirs" || (mine && theirs && taken.length === 0)) {
        await editOutbox(tx, { remove: ops.filter((other) => isOn(op)(other) && !other.practice) });
        return [];
      }
      const on = theirChange.version;
      return [mine ? { table, row: { ...(theirs ?? mine), ...chosen, ...overrides }, on } : { table, remove: id, on }];
    });

  // Keeping her own values does not mean undoing a move that she had no part in.
  const keepsTheirStatus = keep === "mine" && theirs && mine?.status === op.status_before;
  try {
    await settle(keepsTheirStatus && { status: theirs.status });
  } catch (error) {
    // Replacing a submitted meeting is a correction, which keeps the other version in its history.
    if (error.code === "MEETING_LOCKED" || error.code === "MEETING_HISTORY_FIXED") {
      return settle({ corrections: correctionsOver(theirs, { actor: store.user(), today: store.today() }) });
    }
    // As in its own form, a change to an approved profile sends it for review again.
    if (error.code !== "EDIT_NEEDS_REVIEW") throw error;
    await settle({ status: "submitted" });
  }
}

/** Pretends, with no network, that `byName` changed `theirs` of a row on another phone. It never blocks the queue. */
export const stageConflict = (store, { table, id, theirs, byName }) =>
  store.db.transact(async (tx) => {
    const [ops, row, definition] = [await readOps(tx), await store.view.get(table, id), definitionOf(table)];
    const [payload, at] = [storedFields(definition, row), store.now()];
    const server = { op: "upsert", version: row.version, payload: { ...payload, ...theirs }, updated_at: at, byName };
    const op = {
      id: newId(),
      seq: nextSeq(ops),
      table,
      row_id: id,
      home: await definition.home(row, store.view),
      op: "upsert",
      version: row.version,
      payload,
      state: "conflict",
      epoch: (await readState(tx)).epoch,
      at,
      server,
      practice: true,
    };
    await editOutbox(tx, { put: [op], remove: ops.filter((other) => other.practice && isOn(op)(other)) });
  });
