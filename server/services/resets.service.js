// A block's reset moves its training records aside and starts a new epoch. Undoing it moves both back.
import { definitionOf, newId, refusal, RESET_UNDO_DAYS, TABLES } from "@cooperative-erp/domain";
import { findBlock, GLOBAL, lockBlock, updateBlock } from "../repos/blocks.repo.js";
import {
  closeReset,
  countRecords,
  eraseRecords,
  findOpenResetsBefore,
  findResets,
  forgetConflicts,
  insertReset,
  moveRecords,
} from "../repos/resets.repo.js";
import { ApiError } from "../utils/apiError.js";
import { describeFault } from "../utils/describeFault.js";
import { readView } from "./view.service.js";

const UNDO_MS = RESET_UNDO_DAYS * 24 * 60 * 60 * 1000;
const PURGE_EVERY_MS = 60 * 60 * 1000;
const tables = TABLES.filter(({ survivesReset }) => !survivesReset).map(({ table }) => table);

async function requireBlock(ctx, blockId, transaction) {
  const block = await findBlock(ctx.db, blockId, transaction);
  if (!block) throw new ApiError(404, "NOT_FOUND");
  return block;
}

const underLock = (ctx, blockId, work) =>
  ctx.db.transact(async (transaction) => {
    await lockBlock(ctx.db, GLOBAL, transaction);
    await lockBlock(ctx.db, blockId, transaction);
    return work(await requireBlock(ctx, blockId, transaction), transaction);
  });

/** The reset that began the block's present epoch, while it can be undone. */
async function undoableReset(ctx, block, transaction) {
  const [reset] = await findResets(ctx.db, { block_id: block.id, new_epoch: block.epoch, closed: false }, transaction);
  return reset && ctx.config.now() < reset.reset_at + UNDO_MS ? reset : undefined;
}

// The stamps move too, so that nothing cached about the block is taken for current.
const enterEpoch = (ctx, { id, stamp }, epoch, transaction) =>
  updateBlock(ctx.db, id, { epoch, stamp: stamp + 1, reach_stamp: stamp + 1 }, transaction);

export async function previewReset(ctx, blockId) {
  const reset = await undoableReset(ctx, await requireBlock(ctx, blockId));
  const counts = new Map((await countRecords(ctx.db, blockId)).map(({ table_name, count }) => [table_name, count]));
  const present = TABLES.filter(({ table }) => counts.has(table)).map(({ table }) => ({
    table,
    count: counts.get(table),
  }));
  return {
    name: (await readView(ctx, { blockId }).get("places", blockId)).name,
    removed: present.filter(({ table }) => !definitionOf(table).survivesReset),
    kept: present.filter(({ table }) => definitionOf(table).survivesReset),
    last_reset: reset ? { reset_at: reset.reset_at, undo_until: reset.reset_at + UNDO_MS } : null,
  };
}

export const resetBlock = (ctx, blockId, actor) =>
  underLock(ctx, blockId, async (block, transaction) => {
    const earlier = await findResets(ctx.db, { block_id: blockId }, transaction);
    // An undone reset's epoch is never used again, or the ops queued in it would be accepted.
    const epoch = Math.max(block.epoch, ...earlier.map((reset) => reset.new_epoch)) + 1;
    const reset = { id: newId(), block_id: blockId, old_epoch: block.epoch, new_epoch: epoch, closed: false };
    await insertReset(ctx.db, { ...reset, reset_by: actor.id, reset_at: ctx.config.now() }, transaction);
    await moveRecords(ctx.db, { from: blockId, to: reset.id, tables }, transaction);
    await forgetConflicts(ctx.db, blockId, transaction);
    await enterEpoch(ctx, block, epoch, transaction);
    return { epoch };
  });

export async function undoReset(ctx, blockId) {
  const undone = await underLock(ctx, blockId, async (block, transaction) => {
    const reset = await undoableReset(ctx, block, transaction);
    if (!reset) throw refusal("RESET_NOT_UNDOABLE", undefined, { days: RESET_UNDO_DAYS });
    await eraseRecords(ctx.db, { block_id: blockId, table_name: tables }, transaction);
    await moveRecords(ctx.db, { from: reset.id, to: blockId, tables }, transaction);
    await closeReset(ctx.db, reset.id, transaction);
    await enterEpoch(ctx, block, reset.old_epoch, transaction);
    return reset;
  });
  await ctx.files.remove([blockId, undone.new_epoch]);
  return { epoch: undone.old_epoch };
}

/** Deletes the records and files of resets that can no longer be undone. */
async function purgeOldResets(ctx) {
  for (const { id, block_id, old_epoch } of await findOpenResetsBefore(ctx.db, ctx.config.now() - UNDO_MS)) {
    await underLock(ctx, block_id, async (_block, transaction) => {
      // It may have been undone in its last moment, which puts its files back in use.
      if ((await findResets(ctx.db, { id, closed: false }, transaction)).length === 0) return;
      await ctx.files.remove([block_id, old_epoch]);
      await eraseRecords(ctx.db, { block_id: id }, transaction);
      await closeReset(ctx.db, id, transaction);
    });
  }
}

/** Purges now and every hour. Gives a function that stops it. */
export function keepPurgingResets(ctx) {
  const purge = () =>
    purgeOldResets(ctx).catch((error) => ctx.config.log(`Old resets were not purged: ${describeFault(error)}`));
  let latest = purge();
  const timer = setInterval(() => (latest = purge()), PURGE_EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return latest;
  };
}
