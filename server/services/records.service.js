// The one way to write synced rows.
import { checkDelete, checkWrite, definitionOf, storedFields } from "@cooperative-erp/domain";
import { findBlock, GLOBAL, insertBlock, lockBlock } from "../repos/blocks.repo.js";
import { ApiError } from "../utils/apiError.js";
import { openChangeSet } from "./changeSet.service.js";
import { AFTER_SAVE } from "./hooks.service.js";
import { rowOf } from "./recordFormat.service.js";
import { viewOf } from "./view.service.js";

/** Locks a block for the rest of a transaction. The global row is always locked first, so no two writers deadlock. */
export async function lockForWriting(ctx, { blockId, holdsGlobal }, transaction) {
  if (holdsGlobal) await lockBlock(ctx.db, GLOBAL, transaction);
  await lockBlock(ctx.db, blockId, transaction);
  const block = await findBlock(ctx.db, blockId, transaction);
  if (!block) throw new ApiError(404, "NOT_FOUND");
  return openChangeSet(ctx, { block, holdsGlobal }, transaction);
}

/** What `actor` can do within a change set. With no actor, the server itself is writing. */
export function writerFor(ctx, changeSet, actor) {
  const { workingSet, stage, block, transaction } = changeSet;
  const view = viewOf(workingSet, actor);
  const today = ctx.today();
  const stored = async (table, id) => (await workingSet.records(table, [id]))[0];

  async function runHooks(table, row, before) {
    for (const hook of AFTER_SAVE[table] ?? []) await hook({ table, row, before, tx, ctx });
  }

  const tx = {
    view,
    actor,
    block,
    today,
    transaction,
    beforeStoring: changeSet.beforeStoring,

    /** Stores a row as it is, with no rules or hooks. `keepVersion` amends it without putting editors in conflict. */
    async put(table, row, { by = actor?.id, keepVersion } = {}) {
      const definition = definitionOf(table);
      const fields = storedFields(definition, row);
      const [previous, home] = [await stored(table, row.id), await definition.home(fields, view)];
      return rowOf(stage(table, fields, { previous, home, actorId: by, keepVersion }));
    },

    /** `put` for many rows of one table, with one read for them all. */
    async putMany(table, rows, options) {
      await workingSet.records(
        table,
        rows.map((row) => row.id),
      );
      for (const row of rows) await tx.put(table, row, options);
    },

    /** Deletes a row with no rules or hooks. */
    async remove(table, id) {
      const previous = await stored(table, id);
      if (!previous || previous.deleted) return;
      stage(table, JSON.parse(previous.payload), { previous, home: previous.home, actorId: actor?.id, deleted: true });
    },

    /** Stores a row as a pushed op would: under the shared rules, and followed by the table's hooks. */
    async save(table, payload) {
      const before = await view.get(table, payload.id);
      const { row, home } = await checkWrite(definitionOf(table), { payload, before, actor, today, view });
      const record = stage(table, row, { previous: await stored(table, row.id), home, actorId: actor.id });
      await runHooks(table, rowOf(record), before);
      return rowOf(record);
    },

    /** Deletes a stored row as a pushed op would. */
    async discard(table, id) {
      const before = await view.get(table, id);
      await checkDelete(definitionOf(table), { before, actor, today, view });
      await tx.remove(table, id);
      await runHooks(table, undefined, before);
    },

    /** Makes another block, if there is none of that id. */
    addBlock: (id) => insertBlock(ctx.db, id, transaction),
  };
  return tx;
}

/** Like `writeRecords`, within a transaction that is already open. */
export async function writeWithin(ctx, { blockId, actor }, work, transaction) {
  const holdsGlobal = !actor || actor.role === "admin";
  const changeSet = await lockForWriting(ctx, { blockId, holdsGlobal }, transaction);
  const result = await work(writerFor(ctx, changeSet, actor));
  await changeSet.store();
  return result;
}

/**
 * Runs `work(tx)` under the block's lock and commits all that it wrote, or nothing if it throws.
 * On a cluster `work` may be run again, so it must have no effect outside `tx`.
 */
export const writeRecords = (ctx, scope, work) =>
  ctx.db.transact((transaction) => writeWithin(ctx, scope, work, transaction));
