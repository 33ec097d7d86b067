// The queue of unsent ops. An op is the spec's SyncOp ({ id, table, row_id, op, payload, state }) with:
//   seq, home, epoch, at    its place in the queue, its row's home, and when it was queued
//   version, created_by, status_before    of the row that the edit was made on
//   problems                why it is in `error`; `refused` if the server's rules said no
//   server                  the server's change, when it is in `conflict`
//   byPull                  the server's answer may be old, so only a pull may store this row
//   replayed, practice      sent again after a restore; a staged conflict, which is never sent
import { definitionOf, newId, sortBy } from "@cooperative-erp/domain";
import { editShelf, readHead, readShelf, shelfKey } from "./shelves.js";

export const OUTBOX = "outbox";

export const rowKey = ({ table, row_id }) => `${table}/${row_id}`;

/** The row as it will be once the server accepts the op. */
export const rowAfter = (op, userId, at = op.at) =>
  op.op === "delete"
    ? undefined
    : { ...op.payload, version: op.version + 1, created_by: op.created_by, updated_by: userId, updated_at: at };

/** A refused move did not happen: the row goes back to a status in which it can be corrected. */
function statusAfterRefusal({ table, status_before, payload }) {
  const startsAsDraft = definitionOf(table).schema.fields.status.getDefault() === "draft";
  return status_before ?? (startsAsDraft ? "draft" : payload.status);
}

/** The unsent ops on one row. While it `covers` the server's copy, readers get its `row` instead. */
function toChain(ops, userId) {
  const [first, last] = [ops[0], ops.at(-1)];
  const covers = first.state !== "conflict" && !(first.refused && first.op === "delete");
  const row = rowAfter(last, userId);
  if (row?.status && covers && first.refused) row.status = statusAfterRefusal(first);
  return { ops, first, last, home: first.home, covers, row };
}

/** The queue with its ops by table and row. `add` is for a transaction that is still queueing more. */
export function indexOutbox(ops, userId) {
  const chains = new Map();
  const chainsOf = (table) => chains.get(table) ?? chains.set(table, new Map()).get(table);
  function add(op) {
    const earlier = chainsOf(op.table).get(op.row_id)?.ops ?? [];
    if (!op.practice) chainsOf(op.table).set(op.row_id, toChain([...earlier, op], userId));
  }
  ops.forEach(add);
  return { ops, chainsOf, add };
}

export const readOps = async (db) => sortBy(await readShelf(db, OUTBOX, null), (op) => op.seq);

const indexes = new WeakMap();

/** The indexed queue, rebuilt only when it has changed. */
export async function readOutbox(db, userId) {
  for (;;) {
    const head = await readHead(db, OUTBOX, null);
    if (indexes.has(head)) return indexes.get(head);
    const ops = await readOps(db);
    if (head === (await readHead(db, OUTBOX, null))) indexes.set(head, indexOutbox(ops, userId));
  }
}

export function editOutbox(tx, { put = [], remove = [] }) {
  for (const { table, home } of [...put, ...remove]) tx.touch(table, shelfKey(table, home));
  return editShelf(tx, OUTBOX, null, { put, remove: remove.map((op) => op.id) });
}

export const nextSeq = (ops) => (ops.at(-1)?.seq ?? 0) + 1;

/** The op, queued again. The server repeats its answer to an id, so one that it has turned down needs a new one. */
export function requeued({ problems: _problems, refused, ...op }, changes) {
  return { ...op, ...(refused && { id: newId(), byPull: false }), state: "queued", ...changes };
}

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Tracks stuck ops. Another depends on them if it is on the same row, or names a row that one of them creates. */
export function stuckOps() {
  const [rows, uncreated] = [new Set(), new Set()];
  return {
    add(op) {
      rows.add(rowKey(op));
      if (op.version === 0 && op.state !== "conflict") uncreated.add(op.row_id);
    },
    holdUp: (op) =>
      rows.has(rowKey(op)) ||
      (uncreated.size > 0 && (JSON.stringify(op.payload).match(ID_PATTERN) ?? []).some((id) => uncreated.has(id))),
  };
}

/** The queued ops that wait for no failed one, in order. */
export function sendableOps(ops) {
  const stuck = stuckOps();
  return ops.filter((op) => {
    if (op.practice) return false;
    if (op.state === "queued" && !stuck.holdUp(op)) return true;
    stuck.add(op);
    return false;
  });
}
