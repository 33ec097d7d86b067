// The writes of one transaction, held in memory until they are stored together.
import { GLOBAL, updateBlock } from "../repos/blocks.repo.js";
import { putRecords, putRevisions } from "../repos/records.repo.js";
import { rowOf, shelfOf, withMeta } from "./recordFormat.service.js";
import { openWorkingSet } from "./workingSet.service.js";

const REACH_TABLES = new Set(["cbos", "assignments"]);
export const STAMPS_PER_MILLISECOND = 1000;

export function openChangeSet(ctx, { block, holdsGlobal }, transaction) {
  const now = ctx.config.now();
  const workingSet = openWorkingSet(ctx.db, block.id, transaction);
  const stamps = { [block.id]: block.stamp, [GLOBAL]: block.global_stamp };
  const staged = [];
  const lastSteps = new Map();

  // Greater than the last whatever the clock says, so stamps follow the order of commits.
  const nextStamp = (shelf) => (stamps[shelf] = Math.max(stamps[shelf] + 1, now * STAMPS_PER_MILLISECOND));

  /** Stages the next state of a row, of which `previous` is the stored record if there is one. */
  function stage(table, fields, { previous, home, actorId = null, deleted = false, keepVersion = false }) {
    const shelf = shelfOf(table, block.id);
    if (shelf === GLOBAL && !holdsGlobal) throw new Error(`Only an admin or the server writes ${table}`);
    const stamp = nextStamp(shelf);
    const payload = JSON.stringify(fields);
    const isAmendment = keepVersion && previous !== undefined;
    const keepsParent =
      table === "cbos" && previous && !previous.deleted && rowOf(previous).parent_id === fields.parent_id;
    const record = {
      block_id: shelf,
      table_name: table,
      id: fields.id,
      home: home ?? "",
      version: (previous?.version ?? 0) + (isAmendment ? 0 : 1),
      stamp,
      link_stamp: keepsParent ? previous.link_stamp : stamp,
      bytes: deleted ? 0 : Buffer.byteLength(payload),
      created_by: previous ? previous.created_by : actorId,
      deleted,
      updated_by: isAmendment ? previous.updated_by : actorId,
      updated_at: isAmendment ? previous.updated_at : now,
      payload,
    };
    record.row = withMeta(fields, record);
    workingSet.set(table, record.id, record);
    staged.push({ record, previous });
    return record;
  }

  /** Runs `work`, and takes back what it staged if it throws. */
  async function allOrNothing(work) {
    const mark = staged.length;
    try {
      return await work();
    } catch (error) {
      for (const { record, previous } of staged.splice(mark).reverse()) {
        workingSet.set(record.table_name, record.id, previous);
      }
      throw error;
    }
  }

  /** Runs `work` once for each `key`, after every other write and in the same commit. */
  const beforeStoring = (key, work) => lastSteps.set(key, work);

  async function store() {
    for (const work of lastSteps.values()) await work();
    const records = staged.map(({ record }) => record);
    const replaced = staged.filter(({ record, previous }) => previous?.version < record.version);
    await putRecords(ctx.db, records, transaction);
    await putRevisions(
      ctx.db,
      replaced.map(({ previous }) => previous),
      transaction,
    );
    for (const shelf of new Set(records.map((record) => record.block_id))) {
      const movesReach = shelf === block.id && records.some((record) => REACH_TABLES.has(record.table_name));
      const stamp = stamps[shelf];
      await updateBlock(ctx.db, shelf, movesReach ? { stamp, reach_stamp: stamp } : { stamp }, transaction);
    }
  }

  return { block, now, transaction, workingSet, stage, allOrNothing, beforeStoring, store };
}
