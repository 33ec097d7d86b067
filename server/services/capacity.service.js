import {
  loadBlockNeeds,
  loadTrainingCalendar,
  loadTrainingCoverage,
  newPlanTask,
  planForMany,
} from "@cooperative-erp/domain";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

const scopeOf = ({ actor, block }) => ({ blockId: block.id, actor });

export const needsOf = (ctx, scope) => loadBlockNeeds(readView(ctx, scopeOf(scope)), ctx.today());

export const calendarOf = (ctx, scope, month) =>
  loadTrainingCalendar(readView(ctx, scopeOf(scope)), month, ctx.today());

export const coverageOf = (ctx, scope) => loadTrainingCoverage(readView(ctx, scopeOf(scope)));

export const scheduleForMany = (ctx, scope, request) =>
  writeRecords(ctx, scopeOf(scope), async (tx) => {
    const items = await planForMany(tx.view, request, tx);
    await tx.putMany("capacity_plan_items", items);
    await tx.putMany("tasks", await Promise.all(items.map((item) => newPlanTask(tx.view, item))));
    return { scheduled: items.length, skipped: new Set(request.cbo_ids).size - items.length };
  });
