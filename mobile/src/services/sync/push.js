// Sends the outbox in order, as many ops to a request as fit.
import { problem } from "@cooperative-erp/domain";
import { ApiError } from "../api/ApiError.js";
import { editOutbox, readOps, sendableOps } from "../store/outbox.js";
import { readState } from "../store/syncState.js";
import { recordResults } from "./results.js";
import { isPassingFailure } from "./retries.js";

const MAX_OPS = 500;
// At three bytes a character, under the server's 5 MB.
const MAX_CHARACTERS = 1_600_000;

// A 2G link. Without time for it, a long queue would time out at every try.
const SLOW_CHARACTERS_PER_MS = 4;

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

async function markFailed(tx, batch, error) {
  const ids = new Set(batch.map((op) => op.id));
  const failed = (await readOps(tx)).filter((op) => ids.has(op.id) && op.state === "queued");
  const problems = error.problems ?? [problem("BAD_REPLY")];
  await editOutbox(tx, { put: failed.map((op) => ({ ...op, state: "error", problems })) });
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
          timeout: api.defaults.timeout + Math.ceil(body.length / SLOW_CHARACTERS_PER_MS),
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
