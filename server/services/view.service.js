import { isSupervising } from "@cooperative-erp/domain";
import { rowOf } from "./recordFormat.service.js";
import { openWorkingSet } from "./workingSet.service.js";

const liveRows = (records) => records.filter((record) => !record.deleted).map(rowOf);

/** Whether someone may work on a CBO of her block, given her assignment to it if she has one. */
export const mayReach = (actor, cbo, assignment) =>
  isSupervising(actor) || (assignment ? !assignment.withdrawn : cbo.created_by === actor.id);

/** The view that the shared rules read. It holds the whole block: only `reaches` depends on who is acting. */
export function viewOf(workingSet, actor) {
  const view = {
    get: async (table, id) => liveRows(await workingSet.records(table, [id]))[0],
    getMany: async (table, ids) => liveRows(await workingSet.records(table, [...new Set(ids)])),
    list: async (table, home) => liveRows(await workingSet.list(table, home)),
    async reaches(cboId) {
      const cbo = await view.get("cbos", cboId);
      if (!cbo || !actor || isSupervising(actor)) return Boolean(cbo);
      const assignment = (await view.list("assignments", actor.id)).find((row) => row.cbo_id === cboId);
      return mayReach(actor, cbo, assignment);
    },
  };
  return view;
}

/** A view of a block for one request. Reading a table whole first makes each later `list` of it free. */
export const readView = (ctx, { blockId, actor }) => viewOf(openWorkingSet(ctx.db, blockId), actor);
