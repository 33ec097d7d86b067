// Records the server's answer to each op of a push.
import { changedFields, definitionOf, groupBy, newId, problem } from "@cooperative-erp/domain";
import { editOutbox, indexOutbox, readOps, rowAfter, rowKey, stuckOps } from "../store/outbox.js";
import { copyOfChange, storeCopies } from "../store/serverCopies.js";
import { logSent } from "./sentLog.js";

/** She may have corrected or deleted a refused row before it was ever sent. Then that next op is tried in its place. */
async function skipSuperseded(tx) {
  const [put, remove] = [[], []];
  const ops = (await readOps(tx)).filter(({ practice }) => !practice);
  for (const [first, next, ...later] of groupBy(ops, rowKey).values()) {
    if (!first.refused || !next || (next.op !== "delete" && next.payload.status !== first.payload.status)) continue;
    remove.push(first, next, ...later);
    const wasNeverThere = next.op === "delete" && first.version === 0;
    const kept = wasNeverThere ? later : [{ ...next, seq: first.seq, status_before: first.status_before }, ...later];
    put.push(...kept.map((op, index) => ({ ...op, id: newId(), version: first.version + index })));
  }
  await editOutbox(tx, { put, remove });
}

/** Two people made the same change, so there is nothing to choose. */
function agrees(op, server) {
  if (op.op === "delete" || server.op === "delete") return op.op === server.op;
  return changedFields(op.payload, server.payload, definitionOf(op.table).fieldNames).length === 0;
}

export async function recordResults(tx, userId, { results, updated_at }) {
  const ops = await readOps(tx);
  const { chainsOf } = indexOutbox(ops, userId);
  const resultById = new Map(results.map((result) => [result.id, result]));
  const [put, remove, sent, copies] = [[], [], [], []];
  const [stuck, settled] = [stuckOps(), new Set()];

  for (const op of ops.filter(({ practice }) => !practice)) {
    const result = resultById.get(op.id);
    const { table, home, row_id: id } = op;
    if (settled.has(rowKey(op))) remove.push(op);
    else if (!result) continue;
    else if (result.status === "ok") {
      remove.push(op);
      sent.push({ ...op, state: "sent" });
      const { version } = result;
      const row = rowAfter({ ...op, version: version - 1 }, userId, updated_at);
      if (!op.byPull) copies.push({ table, home, id, version, row });
    } else if (stuck.holdUp(op)) {
      // It failed only for an earlier op's sake, and waits for that one under an id that has no answer yet.
      remove.push(op);
      put.push({ ...op, id: newId(), state: "queued" });
      stuck.add(op);
    } else if (result.server?.op === "delete" && op.version === 0 && !op.replayed) {
      // A new row with the id of a deleted one, such as a second cut-off, carries on from that one's version.
      const chain = chainsOf(table).get(id).ops;
      remove.push(...chain);
      put.push(
        ...chain.map((link, index) => ({
          ...link,
          id: newId(),
          byPull: false,
          version: result.server.version + index,
        })),
      );
      settled.add(rowKey(op));
      stuck.add(op);
    } else if (result.status === "conflict") {
      if (!op.byPull) copies.push(copyOfChange(result.server));
      const { op: kind, version, payload, created_by, updated_by, updated_at: at } = result.server;
      const server = { op: kind, version, payload, created_by, updated_by, updated_at: at };
      if (agrees(chainsOf(table).get(id).last, server)) {
        settled.add(rowKey(op));
        remove.push(op);
      } else {
        put.push({ ...op, state: "conflict", server });
        stuck.add(put.at(-1));
      }
    } else {
      const problems = result.problems?.length > 0 ? result.problems : [problem(result.code)];
      put.push({ ...op, state: "error", refused: true, problems });
      stuck.add(op);
    }
  }
  await storeCopies(tx, copies, { onlyNewer: true });
  await editOutbox(tx, { put, remove });
  if (put.some((op) => op.refused)) await skipSuperseded(tx);
  await logSent(tx, sent);
}
