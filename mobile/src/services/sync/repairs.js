// What a person can do about an op that is stuck: try it again, give it up, or settle its conflict.
import {
  changedFields,
  definitionOf,
  newId,
  Refusal,
  refusal,
  rowOfChange,
  storedFields,
} from "@cooperative-erp/domain";
import { editIds, HELD, releaseCbos } from "../store/holdings.js";
import { editOutbox, nextSeq, readOps, requeued, rowAfter, rowKey, stuckOps } from "../store/outbox.js";
import { dependantsOf } from "../store/queueWrites.js";
import { storedRow } from "../store/serverCopies.js";
import { readState } from "../store/syncState.js";

const isOn = (target) => (op) => rowKey(op) === rowKey(target);

/** Queues the chosen ops in `error` again, with what depended on them. */
export async function retryOps(store, isChosen) {
  const isFailed = (op) => op.state === "error" && isChosen(op);
  if (!(await store.outbox()).ops.some(isFailed)) return;
  await store.db.transact(async (tx) => {
    const ops = await readOps(tx);
    const failed = ops.filter(isFailed);
    const again = new Set([...failed, ...dependantsOf(failed, ops)]);
    const chosen = ops.filter((op) => again.has(op));
    // A refused op goes behind whatever was saved since to put it right. One that was never answered keeps its place.
    const first = failed.some((op) => op.refused) ? nextSeq(ops) : undefined;
    const put = chosen.map((op, index) => requeued(op, first && { seq: first + index }));
    await editOutbox(tx, { put, remove: chosen.filter((op, index) => op.id !== put[index].id) });
  });
}

/** A row's ops, and those that can never be sent without them. */
export function opsLostWith(target, ops) {
  const stuck = stuckOps();
  return ops.filter((op) => {
    const isLost = !op.practice && (isOn(target)(op) || stuck.holdUp(op));
    if (isLost) stuck.add(op);
    return isLost;
  });
}

/** Gives up a failed change. The server's copy of the row, if there is one, shows again. */
export const discardOps = (store, target) =>
  store.db.transact(async (tx) => {
    const lost = opsLostWith(target, await readOps(tx));
    if (lost.length === 0 || lost[0].state === "queued") return;
    await editOutbox(tx, { remove: lost });
    const unborn = lost.filter((op) => op.table === "cbos" && op.version === 0 && op.refused);
    await editIds(tx, HELD, { remove: unborn.map((op) => op.row_id) });
  });

export const removeCbos = (store, cboIds) =>
  store.db.transact(async (tx) => {
    if ((await readOps(tx)).some((op) => cboIds.includes(op.home))) throw refusal("UNSENT_WORK");
    await releaseCbos(tx, cboIds);
  });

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

  try {
    await settle();
  } catch (error) {
    // Keeping her own values does not mean undoing a move that she had no part in.
    const keptStatus = keep === "mine" && taken.includes("status") && mine.status === op.status_before;
    if (!(error instanceof Refusal && keptStatus)) throw error;
    await settle({ status: theirs.status });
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
