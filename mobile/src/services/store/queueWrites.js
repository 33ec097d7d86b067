// A save: check the rules, then add an op to the outbox. That one commit is both the row and its SyncOp.
import {
  changedFields,
  checkDelete,
  checkWrite,
  definitionOf,
  newId,
  refusal,
  storedFields,
} from "@cooperative-erp/domain";
import { editIds, HELD } from "./holdings.js";
import { editOutbox, indexOutbox, nextSeq, readOps, requeued, rowKey, stuckOps } from "./outbox.js";
import { readState } from "./syncState.js";
import { createView } from "./view.js";

/**
 * The version that an edit was made on. A form opened before someone else's change keeps its older version, so the
 * server answers with a conflict. Versions that this device made since are not someone else's.
 */
function baseVersion({ seen, current, ownRun }) {
  const isOwn = ownRun?.to === current && ownRun.from <= seen;
  return seen < current && !isOwn ? seen : current;
}

/** After failed ops are replaced or queued again, what depended on them follows, in its old order. */
export function dependantsOf(failedOps, ops) {
  const stuck = stuckOps();
  failedOps.forEach(stuck.add);
  const homes = new Set(failedOps.map((op) => op.home));
  return ops.filter((op) => {
    if (op.practice || op.state === "conflict" || failedOps.includes(op)) return false;
    // A profile is refused for what its members and bearers lack.
    const follows = stuck.holdUp(op) || (op.refused && homes.has(op.row_id));
    if (follows) stuck.add(op);
    return follows;
  });
}

/**
 * Queues `[{ table, row } or { table, remove: id }]`, each checked as if those before it were saved.
 * A write to a refused row replaces its ops, and so does one that settles a conflict `on` the server's version.
 */
export async function queueWrites(tx, { user, today, now, locator, ownRuns }, writes) {
  const [ops, { epoch }] = [await readOps(tx), await readState(tx)];
  const outbox = indexOutbox(ops, user().id);
  const view = createView({ db: tx, outbox: async () => outbox, locator, user });
  const context = { actor: user(), today: today(), view };
  const [added, replaced, saved, runs] = [[], [], [], new Map()];
  let seq = nextSeq(ops);

  for (const { table, row: payload, remove, on } of writes) {
    const [definition, id] = [definitionOf(table), remove ?? payload.id];
    const chain = outbox.chainsOf(table).get(id);
    if (chain?.first.state === "conflict" && on === undefined) throw refusal("CONFLICT_OPEN");
    const replaces = chain && (on !== undefined || chain.first.refused);
    if (replaces) {
      replaced.push(...chain.ops);
      outbox.chainsOf(table).delete(id);
    }
    const before = await view.get(table, id);
    if (remove && before) await checkDelete(definition, { ...context, before });
    const { row, home } = remove
      ? { row: before && storedFields(definition, before), home: before && (await definition.home(before, view)) }
      : await checkWrite(definition, { ...context, payload, before });

    const current = before?.version ?? (chain ? chain.last.version + 1 : 0);
    const seen = payload?.version ?? current;
    const key = rowKey({ table, row_id: id });
    const ownRun = runs.get(key) ?? ownRuns.get(key);
    const version = on ?? (replaces ? chain.first.version : baseVersion({ seen, current, ownRun }));
    const isSame = remove ? !before : before && changedFields(before, row, definition.fieldNames).length === 0;
    if (!isSame) {
      const op = {
        id: newId(),
        seq: seq++,
        table,
        row_id: id,
        home,
        op: remove ? "delete" : "upsert",
        version,
        // A copy, so that the form can go on changing its own lists. A delete keeps its row, to be named by.
        payload: JSON.parse(JSON.stringify(row)),
        state: "queued",
        epoch,
        at: now(),
        created_by: before?.created_by ?? user().id,
        status_before: before?.status,
      };
      added.push(op);
      outbox.add(op);
      runs.set(key, { from: ownRun?.to === version ? ownRun.from : version, to: version + 1 });
      // A row with a version is not new: it has left the device, and so have its members and books.
      if (table === "cbos" && !before && !payload.version && on === undefined) await editIds(tx, HELD, { add: [id] });
    }
    saved.push(remove ? undefined : await view.get(table, id));
  }

  const dependants = dependantsOf(replaced, ops);
  const moved = dependants.map((op) => requeued(op, { seq: seq++ }));
  const renamed = dependants.filter((op, index) => op.id !== moved[index].id);
  await editOutbox(tx, { put: [...added, ...moved], remove: [...replaced, ...renamed] });
  return { saved, runs };
}
