// Pushes that wait for the same block share one transaction, and each is answered only once that has committed.
import { definitionOf, groupBy, isId } from "@cooperative-erp/domain";
import { findOpResults, putOpResults } from "../repos/opResults.repo.js";
import { locateRecords } from "../repos/records.repo.js";
import { ApiError } from "../utils/apiError.js";
import { applyOp, isWellFormed, rejection } from "./applyOp.service.js";
import { lockForWriting, writerFor } from "./records.service.js";

const MAX_OPS_PER_COMMIT = 2000;

/** Reads, a table at a time, what the ops are certain to need. */
async function prepare(ctx, pushes, changeSet) {
  const { block, workingSet, transaction } = changeSet;
  const ops = pushes.flatMap((push) => push.ops).filter(isWellFormed);
  const rowIds = (some) => some.map((op) => op.row_id);
  const cboIds = [...new Set(ops.map((op) => op.payload?.cbo_id).filter(isId))];
  const newCboIds = rowIds(ops.filter((op) => op.table === "cbos"));
  const actorIds = [...new Set(pushes.map((push) => push.actor.id))];
  const opIds = pushes.flatMap((push) => push.ops.map((op) => op.id));
  workingSet.expect([...cboIds, ...actorIds]);
  const [earlier, located] = await Promise.all([
    opIds.length > 0 ? findOpResults(ctx.db, block.id, actorIds, opIds, transaction) : [],
    newCboIds.length > 0 ? locateRecords(ctx.db, "cbos", newCboIds, transaction) : [],
    workingSet.records("cbos", cboIds),
    ...[...groupBy(ops, (op) => op.table)].map(([table, some]) => workingSet.records(table, rowIds(some))),
  ]);
  return {
    ...changeSet,
    foreignCboIds: new Set(located.filter((found) => found.block_id !== block.id).map((found) => found.id)),
    answered: new Map(earlier.map((row) => [`${row.user_id}/${row.op_id}`, JSON.parse(row.result)])),
    newResults: [],
  };
}

async function firstResult(ctx, op, tx, batch, failure) {
  if (!isWellFormed(op)) return rejection("BAD_OP");
  // Its version counted on the failed op, and could match someone else's edit by chance.
  if (failure) return failure.status === "conflict" ? failure : rejection("EARLIER_OP_FAILED");
  return applyOp(ctx, op, tx, batch);
}

async function applyPush(ctx, { actor, ops, ...sent }, batch) {
  const { id: blockId, epoch, history } = batch.block;
  const details = { epoch, history };
  if ((sent.history ?? history) !== history) return new ApiError(412, "HISTORY_CHANGED", { details });
  if (sent.epoch !== epoch) return new ApiError(410, "TRAINING_RESET", { details });

  const tx = writerFor(ctx, batch, actor);
  const failures = new Map();
  const results = [];
  for (const op of ops) {
    const [opKey, rowKey] = [`${actor.id}/${op.id}`, isWellFormed(op) && `${op.table}/${op.row_id}`];
    let result = batch.answered.get(opKey);
    if (!result) {
      result = await firstResult(ctx, op, tx, batch, failures.get(rowKey));
      batch.answered.set(opKey, result);
      batch.newResults.push({ block_id: blockId, user_id: actor.id, op_id: op.id, result: JSON.stringify(result) });
    }
    if (result.status !== "ok") failures.set(rowKey, result);
    results.push({ id: op.id, ...result });
  }
  return { results, epoch, history, updated_at: batch.now };
}

async function commitTogether(ctx, blockId, pushes, transaction) {
  const isGlobal = (op) => definitionOf(op.table)?.scope === "global";
  const holdsGlobal = pushes.some(({ actor, ops }) => actor.role === "admin" && ops.some(isGlobal));
  const batch = await prepare(ctx, pushes, await lockForWriting(ctx, { blockId, holdsGlobal }, transaction));
  const outcomes = [];
  for (const push of pushes) outcomes.push(await applyPush(ctx, push, batch));
  await batch.store();
  await putOpResults(ctx.db, batch.newResults, transaction);
  return outcomes;
}

async function drain(ctx, blockId, waiting) {
  while (waiting.length > 0) {
    let count = 0;
    const overflow = waiting.findIndex((push) => (count += push.ops.length) > MAX_OPS_PER_COMMIT);
    const pushes = waiting.splice(0, overflow < 0 ? waiting.length : overflow);
    const outcomes = await ctx.db
      .transact((transaction) => commitTogether(ctx, blockId, pushes, transaction))
      .catch((error) => pushes.map(() => error));
    outcomes.forEach((outcome, index) => pushes[index][outcome instanceof Error ? "reject" : "resolve"](outcome));
  }
  ctx.waitingPushes.delete(blockId);
}

/** Gives `{ results, epoch, history, updated_at }`. */
export const push = (ctx, { actor, block }, { epoch, history, ops }) =>
  new Promise((resolve, reject) => {
    const entry = { actor, epoch, history, ops, resolve, reject };
    if (ctx.waitingPushes.has(block.id)) ctx.waitingPushes.get(block.id).push(entry);
    else drain(ctx, block.id, ctx.waitingPushes.set(block.id, [entry]).get(block.id));
  });
