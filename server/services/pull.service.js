import { groupBy, isSupervising, TABLES } from "@cooperative-erp/domain";
import { GLOBAL } from "../repos/blocks.repo.js";
import { listChanged, listRevisions } from "../repos/records.repo.js";
import { readCursor, writeCursor } from "./cursor.service.js";
import { homesFor, isShown, reachOf, sourcesOf } from "./reach.service.js";
import { bodyWithChanges, changeJson } from "./recordFormat.service.js";

const USER_TABLES = TABLES.filter(({ scope }) => scope === "user").map(({ table }) => table);

/** The records that `audience` may have been sent once, but may no longer see. */
async function goneFromView(ctx, hidden, audience) {
  const gone = [];
  const edited = hidden.filter((record) => record.version > 1);
  for (const [table, records] of groupBy(edited, (record) => record.table_name)) {
    const ids = records.map((record) => record.id);
    const revisions = groupBy(await listRevisions(ctx.db, records[0].block_id, table, ids), (revision) => revision.id);
    gone.push(...records.filter((record) => revisions.get(record.id)?.some((old) => isShown(record, audience, old))));
  }
  return new Set(gone);
}

async function changesOf(ctx, records, audience) {
  const hidden = new Set(records.filter((record) => !isShown(record, audience)));
  const gone = await goneFromView(ctx, [...hidden], audience);
  return records
    .filter((record) => !hidden.has(record) || gone.has(record))
    .map((record) => changeJson(record, record.deleted || gone.has(record)));
}

async function pullGlobal(ctx, { actor, block }, cursor, limit) {
  if (cursor.global >= block.global_stamp) return { changes: [], global: cursor.global };
  const range = { sources: [{ homes: [""] }], after: cursor.global, upTo: block.global_stamp, limit };
  const records = await listChanged(ctx.db, GLOBAL, range);
  const more = records.length === limit;
  return {
    changes: await changesOf(ctx, records, { actor }),
    global: more ? records.at(-1).stamp : block.global_stamp,
    more,
  };
}

/** First the older rows of homes that have come into view since `from`, then whatever has changed since. */
async function readPage(ctx, { actor, block }, homes, { from, to, after }, limit) {
  const newcomers = new Map([...homes].filter(([, home]) => home.since > from));
  const backlog =
    newcomers.size > 0 && after < from
      ? await listChanged(ctx.db, block.id, { sources: sourcesOf(newcomers), after, upTo: from, limit })
      : [];
  if (backlog.length === limit) return backlog;
  const sources = [...sourcesOf(homes), { homes: ["", actor.id] }, { tables: isSupervising(actor) ? USER_TABLES : [] }];
  const range = { sources, after: Math.max(from, after), upTo: to, limit: limit - backlog.length };
  return [...backlog, ...(await listChanged(ctx.db, block.id, range))];
}

async function pullBlock(ctx, scope, cursor, { cbos, limit }) {
  const { from } = cursor;
  if (from >= scope.block.stamp) return { changes: [], position: cursor };
  const reach = await reachOf(ctx, scope);
  const asked = cbos ? cbos.map((id) => reach.cbos.get(id)).filter(Boolean) : [...reach.cbos.values()];
  const homes = homesFor(reach, asked.filter(reach.holds));

  // Pages read up to a fixed stamp, so that a row that changes meanwhile is met after them rather than skipped.
  const to = cursor.to || scope.block.stamp;
  const records = await readPage(ctx, scope, homes, { ...cursor, to }, limit);
  const isLastPage = records.length < limit;
  const wasTakenAway = (cbo) => from > 0 && !homes.has(cbo.id) && reach.changedAt(cbo.id) > from;
  return {
    changes: [
      ...(await changesOf(ctx, records, { actor: scope.actor, homes })),
      ...(isLastPage ? asked.filter(wasTakenAway).map((cbo) => changeJson(cbo, true)) : []),
    ],
    position: isLastPage ? { from: to } : { from, to, after: records.at(-1).stamp },
    more: !isLastPage || to < scope.block.stamp,
    withdrawn: cbos ? asked.filter((cbo) => !reach.reaches(cbo)).map((cbo) => cbo.id) : [],
  };
}

/** The body of a pull's reply. With nothing new it needs no query beyond the one that signed her in. */
export async function pull(ctx, scope, query) {
  const cursor = readCursor(scope, query.since);
  const shared = await pullGlobal(ctx, scope, cursor, query.limit);
  const room = query.limit - shared.changes.length;
  const own = shared.more
    ? { changes: [], position: cursor }
    : await pullBlock(ctx, scope, cursor, { ...query, limit: room });
  const fields = {
    next_since: writeCursor(scope, { ...own.position, global: shared.global }),
    more: Boolean(shared.more || own.more),
    epoch: scope.block.epoch,
    history: scope.block.history,
    server_time: ctx.config.now(),
    full: cursor.isVoid || undefined,
    withdrawn: own.withdrawn,
  };
  return bodyWithChanges(fields, [...shared.changes, ...own.changes]);
}
