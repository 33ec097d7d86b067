// Sends the outbox in order, and records the server's answer to each op.
import { changedFields, definitionOf, newId, problem } from "@cooperative-erp/domain";
import { ApiError } from "../api/ApiError.js";
import { editOutbox, indexOutbox, readOps, rowAfter, rowKey, sendableOps, stuckOps } from "../store/outbox.js";
import { copyOfChange, storeCopies } from "../store/serverCopies.js";
import { readState } from "../store/syncState.js";
import { isPassingFailure } from "./retries.js";
import { logSent } from "./sentLog.js";

const MAX_OPS = 500;
// At three bytes a character, under the server's 5 MB.
const MAX_CHARACTERS = 1_600_000;

/** The ops that fit in one request, and their JSON. */
function nextBatch(ops) {
  const texts = [];
  let size = 0;
  for (const { id, table, row_id, op, version, payload } of ops.slice(0, MAX_OPS)) {
    const text = JSON.stringify({ id, table, row_id, op, version, payload: op === "delete" ? undefined : payload });
    size += text.length;
    if (texts.length > 0 && size > MAX_CHARACTERS) break;
    texts.push(text);
  }
  return { batch: ops.slice(0, texts.length), json: `[${texts.join(",")}]` };
}

/** Two people made the same change, so there is nothing to choose. */
function agrees(op, server) {
  if (op.op === "delete" || server.op === "delete") return op.op === server.op;
  return changedFields(op.payload, server.payload, definitionOf(op.table).fieldNames).length === 0;
}

async function recordResults(tx, userId, { results, updated_at }) {
  const ops = await readOps(tx);
  const { chainsOf } = indexOutbox(ops, userId);
  const resultById = new Map(results.map((result) => [result.id, result]));
  const [put, remove, sent, copies] = [[], [], [], []];
  const [stuck, agreed] = [stuckOps(), new Set()];

  for (const op of ops.filter(({ practice }) => !practice)) {
    const result = resultById.get(op.id);
    const { table, home, row_id: id } = op;
    if (agreed.has(rowKey(op))) remove.push(op);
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
    } else if (result.status === "conflict") {
      if (!op.byPull) copies.push(copyOfChange(result.server));
      const { op: kind, version, payload, created_by, updated_by, updated_at: at } = result.server;
      const server = { op: kind, version, payload, created_by, updated_by, updated_at: at };
      if (agrees(chainsOf(table).get(id).last, server)) {
        agreed.add(rowKey(op));
        remove.push(op);
      } else {
        put.push({ ...op, state: "conflict", server });
        stuck.add(put.at(-1));
      }
    } else {
      const problems = result.problems ?? [problem(result.code)];
      put.push({ ...op, state: "error", refused: true, problems });
      stuck.add(op);
    }
  }
  await storeCopies(tx, copies, { onlyNewer: true });
  await editOutbox(tx, { put, remove });
  await logSent(tx, sent);
}

async function markFailed(tx, batch, error) {
  const ids = new Set(batch.map((op) => op.id));
  const failed = (await readOps(tx)).filter((op) => ids.has(op.id) && op.state === "queued");
  await editOutbox(tx, { put: failed.map((op) => ({ ...op, state: "error", problems: error.problems })) });
}

export async function pushOutbox({ store, api, block, patiently, report }) {
  const { db } = store;
  for (let done = 0; ;) {
    const { epoch, history } = await readState(db);
    const ops = sendableOps((await store.outbox()).ops).filter((op) => op.epoch === epoch);
    if (ops.length === 0) return;
    report({ phase: "push", done, total: done + ops.length });
    const { batch, json } = nextBatch(ops);
    const body = `${JSON.stringify({ epoch, history, block }).slice(0, -1)},"ops":${json}}`;
    try {
      const reply = await patiently(() =>
        api.post("/sync/push", body, {
          headers: { "Content-Type": "application/json" },
          transformRequest: [],
          validateStatus: (status) => status === 200 || status === 409,
        }),
      );
      if (reply.results?.length !== batch.length) throw new ApiError({ code: "BAD_REPLY" });
      await db.transact(async (tx) => {
        if ((await readState(tx)).history === history) await recordResults(tx, store.user().id, reply);
      });
    } catch (error) {
      if (isPassingFailure(error) || error.status === 413) await db.transact((tx) => markFailed(tx, batch, error));
      throw error;
    }
    done += batch.length;
  }
}
