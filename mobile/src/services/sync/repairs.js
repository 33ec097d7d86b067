// What a person can do about a failed op: try it again, or give it up.
import { editIds, HELD } from "../store/holdings.js";
import { editOutbox, nextSeq, readOps, requeued, rowKey, stuckOps } from "../store/outbox.js";
import { dependantsOf } from "../store/queueWrites.js";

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
    const isLost = !op.practice && (rowKey(op) === rowKey(target) || stuck.holdUp(op));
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
