// One SHG's training plan.
import { buildBooks } from "../books/buildBooks.js";
import { loadBookFacts } from "../books/facts.js";
import { sortBy } from "../values/index.js";
import { loadModuleCatalogue } from "./catalogue.js";
import { impactByDomain, currentMemberIds } from "./impact.js";
import { needsFromBooks, needsFromImpact, suggestModules } from "./suggestions.js";

/** planned, overdue or done. */
export const planItemState = (item, today) => (item.status === "planned" && item.due < today ? "overdue" : item.status);

export const planItemDay = (item) => (item.status === "done" && item.done_on) || item.due;

export async function loadCapacityPlan(view, cboId, today) {
  const [facts, members, evaluations, planItems, catalogue] = await Promise.all([
    loadBookFacts(view, cboId),
    view.list("members", cboId),
    view.list("evaluations", cboId),
    view.list("capacity_plan_items", cboId),
    loadModuleCatalogue(view),
  ]);
  const needs = [
    ...needsFromImpact(impactByDomain(evaluations, currentMemberIds(members, today))),
    ...needsFromBooks({ meetings: facts.meetings, loans: buildBooks(facts, today).loans, today }),
  ];
  return {
    items: sortBy(planItems, planItemDay, (item) => item.module),
    suggestions: suggestModules({ needs, catalogue, planItems, today }),
    catalogue,
    isEvaluated: evaluations.length > 0,
  };
}
