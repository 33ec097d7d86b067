// Who holds which CBOs, and which rows holding them brings.
import { anyone, definitionOf, groupBy, isSupervising, nobody, TABLES } from "@cooperative-erp/domain";
import { findBlock } from "../repos/blocks.repo.js";
import { listRecords, locateRecords } from "../repos/records.repo.js";
import { ApiError } from "../utils/apiError.js";
import { rowOf } from "./recordFormat.service.js";
import { mayReach } from "./view.service.js";

const SHARED_TABLES = TABLES.filter((one) => one.sharedUp !== nobody || one.sharedDown !== nobody).map(
  (one) => one.table,
);

async function loadGraph(db, blockId) {
  const [cbos, assignments] = await Promise.all(
    ["cbos", "assignments"].map((table) => listRecords(db, blockId, table)),
  );
  const live = cbos.filter((cbo) => !cbo.deleted);
  return {
    cbos: new Map(cbos.map((cbo) => [cbo.id, cbo])),
    children: groupBy(live, (cbo) => rowOf(cbo).parent_id),
    assignments: groupBy(assignments, (assignment) => assignment.home),
  };
}

/** A block's CBOs and assignments, kept until one of them changes. */
async function graphOf(ctx, block) {
  const key = `${block.history}/${block.epoch}/${block.reach_stamp}`;
  const cached = ctx.graphs.get(block.id);
  if (cached?.key === key) return cached.graph;
  const graph = loadGraph(ctx.db, block.id);
  ctx.graphs.set(block.id, { key, graph });
  graph.catch(() => ctx.graphs.delete(block.id));
  return graph;
}

/** How one person stands to each CBO of a block. */
export async function reachOf(ctx, { actor, block }) {
  const { cbos, children, assignments } = await graphOf(ctx, block);
  const mine = isSupervising(actor) ? [] : (assignments.get(actor.id) ?? []);
  const assignmentTo = new Map(mine.map((assignment) => [rowOf(assignment).cbo_id, assignment]));

  /** True also of a deleted CBO that was hers, so that she hears of the delete. */
  function holds(cbo) {
    const assignment = assignmentTo.get(cbo.id);
    return mayReach(actor, cbo, assignment && !assignment.deleted ? rowOf(assignment) : undefined);
  }
  return {
    cbos,
    children,
    holds,
    reaches: (cbo) => !cbo.deleted && holds(cbo),
    /** The stamp at which her access to a CBO last changed. */
    changedAt: (cboId) => assignmentTo.get(cboId)?.stamp ?? 0,
  };
}

/**
 * The homes whose rows come with holding some CBOs: `id -> { isHeld, isBelow, above, since }`. `above` lists the held
 * CBOs that it is an ancestor of. `since` is the stamp at which its rows last came into view.
 */
export function homesFor({ cbos, children, changedAt }, held) {
  const homes = new Map(held.map(({ id }) => [id, { isHeld: true, since: changedAt(id) }]));

  function relate(id, since) {
    if (!homes.has(id)) homes.set(id, { above: [], since: changedAt(id) });
    const home = homes.get(id);
    if (home.isHeld) return { above: [] };
    home.since = Math.max(home.since, since);
    return home;
  }
  function descend(id, since) {
    for (const child of children.get(id) ?? []) {
      relate(child.id, Math.max(since, child.link_stamp)).isBelow = true;
      descend(child.id, Math.max(since, child.link_stamp));
    }
  }
  function ascend(cbo, heldId, since) {
    const parent = cbos.get(rowOf(cbo).parent_id);
    if (!parent || parent.deleted) return;
    relate(parent.id, Math.max(since, cbo.link_stamp)).above.push(heldId);
    ascend(parent, heldId, Math.max(since, cbo.link_stamp));
  }
  for (const cbo of held.filter(({ deleted }) => !deleted)) {
    descend(cbo.id, changedAt(cbo.id));
    ascend(cbo, cbo.id, changedAt(cbo.id));
  }
  return homes;
}

/** What to ask the database for, to get every row of these homes that might be shown. */
export const sourcesOf = (homes) => [
  { homes: [...homes.keys()].filter((id) => homes.get(id).isHeld) },
  { homes: [...homes.keys()].filter((id) => !homes.get(id).isHeld), tables: SHARED_TABLES },
];

/** Whether a record, or an earlier `revision` of it, is for this person's eyes. */
export function isShown(record, { actor, homes }, revision = record) {
  const { scope, mayRead, sharedUp, sharedDown } = definitionOf(record.table_name);
  if (mayRead !== anyone && !mayRead({ actor, row: rowOf(revision) })) return false;
  if (scope === "user") return record.home === actor.id || isSupervising(actor);
  if (scope !== "cbo") return true;
  const home = homes.get(record.home);
  if (!home || home.isHeld) return Boolean(home);
  const row = rowOf(revision);
  return Boolean(home.isBelow && sharedUp(row)) || home.above.some((cboId) => sharedDown(row, cboId));
}

/** The `{ actor, block }` in which to work on a CBO, or a refusal. An admin is taken to whichever block holds it. */
export async function enterCbo(ctx, { actor, block }, cboId) {
  const reach = await reachOf(ctx, { actor, block });
  const cbo = reach.cbos.get(cboId);
  if (cbo && reach.reaches(cbo)) return { actor, block };
  if (cbo && !cbo.deleted) throw new ApiError(403, "OUT_OF_SCOPE");
  const [elsewhere] = !cbo && actor.role === "admin" ? await locateRecords(ctx.db, "cbos", [cboId]) : [];
  if (!elsewhere || elsewhere.block_id === block.id) throw new ApiError(404, "NOT_FOUND");
  const other = await findBlock(ctx.db, elsewhere.block_id);
  return enterCbo(ctx, { actor: { ...actor, block_id: other.id }, block: other }, cboId);
}
