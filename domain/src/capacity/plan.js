// One SHG's training plan, and the tasks that carry it to staff.
import { buildBooks } from "../books/buildBooks.js";
import { loadBookFacts } from "../books/facts.js";
import { sortBy, stableId } from "../values/index.js";
import { loadModuleCatalogue } from "./catalogue.js";
import { impactByDomain, leaverIdsOf } from "./impact.js";
import { needsFromBooks, needsFromImpact, suggestModules } from "./suggestions.js";

/** planned, overdue or done. */
export const planItemState = (item, today) => (item.status === "planned" && item.due < today ? "overdue" : item.status);

export const planItemDay = (item) => (item.status === "done" && item.done_on) || item.due;

export const planTaskId = (itemId, assigneeId) => stableId("plan task", itemId, assigneeId);

/** The task that stands for an assigned plan item. `task` is the stored one, whose progress is kept. */
export function planTaskFor(item, cbo, task) {
  const isDone = item.status === "done";
  const openStatus = !task || task.status === "done" ? "pending" : task.status;
  return {
    ...task,
    id: planTaskId(item.id, item.assignee_id),
    assignee_id: item.assignee_id,
    title: [...`${item.module}: ${cbo.name}`].slice(0, 100).join(""),
    target_type: "capacity_plan_item",
    target_id: item.id,
    due: item.due,
    status: isDone ? "done" : openStatus,
    done_on: isDone ? planItemDay(item) : null,
  };
}

export async function loadCapacityPlan(view, cboId, today) {
  const [facts, members, evaluations, planItems, catalogue] = await Promise.all([
    loadBookFacts(view, cboId),
    view.list("members", cboId),
    view.list("evaluations", cboId),
    view.list("capacity_plan_items", cboId),
    loadModuleCatalogue(view),
  ]);
  const needs = [
    ...needsFromImpact(impactByDomain(evaluations, leaverIdsOf(members, today))),
    ...needsFromBooks({ meetings: facts.meetings, loans: buildBooks(facts, today).loans, today }),
  ];
  return {
    items: sortBy(planItems, planItemDay, (item) => item.module),
    suggestions: suggestModules({ needs, catalogue, planItems, today }),
    catalogue,
    isEvaluated: evaluations.length > 0,
  };
}
