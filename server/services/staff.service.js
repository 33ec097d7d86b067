import { isSupervising, loadWorkloads, measureQuarter, planHandover, refusal } from "@cooperative-erp/domain";
import { listCreatedBy, listRevisions } from "../repos/records.repo.js";
import { followSessionWithTask, putWrites } from "./planHooks.service.js";
import { rowOf } from "./recordFormat.service.js";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

const maySee = (actor, userId) => isSupervising(actor) || actor.id === userId;

export async function workloadsOf(ctx, { actor, block }) {
  const workloads = await loadWorkloads(readView(ctx, { blockId: block.id, actor }), ctx.today());
  return workloads.filter((workload) => maySee(actor, workload.user_id));
}

export async function measuresOf(ctx, { actor, block }, userId, quarter) {
  const view = readView(ctx, { blockId: block.id, actor });
  if (!maySee(actor, userId) || !(await view.get("users", userId))) throw refusal("OUT_OF_SCOPE");
  const cbos = await view.list("cbos");
  const edited = cbos.filter((cbo) => cbo.version > 1 && !cbo.practice_owner_id).map((cbo) => cbo.id);
  const earlier = edited.length > 0 ? await listRevisions(ctx.db, block.id, "cbos", edited) : [];
  return measureQuarter({
    userId,
    quarter,
    today: ctx.today(),
    cbos,
    cboRevisions: [...earlier.map(rowOf), ...cbos],
    meetings: (await listCreatedBy(ctx.db, block.id, "meetings", userId)).map(rowOf),
    planItems: await view.list("capacity_plan_items"),
    tasks: await view.list("tasks", userId),
    marks: await view.list("attempt_marks", userId),
  });
}

export const handOver = (ctx, { actor, block }, userId, request) =>
  writeRecords(ctx, { blockId: block.id, actor }, async (tx) => {
    const { writes, counts } = await planHandover(tx.view, userId, request, tx);
    await putWrites(tx, writes);
    for (const { row } of writes.filter(({ table }) => table === "capacity_plan_items")) {
      await followSessionWithTask({ row, before: { assignee_id: userId }, tx });
    }
    return counts;
  });
