// Capacity building across a block. Trainees' practice sets are left out.
import { isInSpan, monthSpan } from "../hr/quarters.js";
import { groupBy, indexById, sortBy, sumBy } from "../values/index.js";
import { loadModuleCatalogue } from "./catalogue.js";
import { impactByDomain, isGapScore, currentMemberIds } from "./impact.js";
import { planItemDay, planItemState } from "./plan.js";
import { CAPACITY_GAPS } from "./questionnaires.js";

export const loadBlockShgs = async (view) =>
  (await view.list("cbos")).filter((cbo) => cbo.type === "SHG" && !cbo.practice_owner_id);

const mean = (values) => (values.length > 0 ? sumBy(values, (value) => value) / values.length : null);
const known = (values) => values.filter((value) => value != null);

function shgNeeds({ id, name, village }, impact) {
  const byDomain = (key) => Object.fromEntries(impact.map((line) => [line.domain, line[key]]));
  const gaps = impact.filter((line) => isGapScore(line.score)).map((line) => line.domain);
  return { id, name, village, gaps, scores: byDomain("score"), changes: byDomain("change") };
}

function domainNeeds(domain, shgs) {
  const scores = known(shgs.map((shg) => shg.scores[domain]));
  return {
    domain,
    evaluated: scores.length,
    with_gap: scores.filter(isGapScore).length,
    average: mean(scores),
    change: mean(known(shgs.map((shg) => shg.changes[domain]))),
  };
}

/** Each SHG's latest score in each domain, the neediest first, and each domain summed up. */
export async function loadBlockNeeds(view, today) {
  const [groups, members, evaluations] = await Promise.all([
    loadBlockShgs(view),
    view.list("members"),
    view.list("evaluations"),
  ]);
  const membersById = indexById(members);
  const memberIds = currentMemberIds(members, today);
  const byShg = groupBy(evaluations, ({ subject_type, subject_id }) =>
    subject_type === "member" ? membersById.get(subject_id)?.cbo_id : subject_id,
  );
  const shgs = groups.map((shg) => shgNeeds(shg, impactByDomain(byShg.get(shg.id) ?? [], memberIds)));
  return {
    shgs: sortBy(
      shgs,
      (shg) => -shg.gaps.length,
      (shg) => shg.name,
    ),
    domains: CAPACITY_GAPS.map((domain) => domainNeeds(domain, shgs)),
  };
}

async function loadBlockPlan(view) {
  const shgs = indexById(await loadBlockShgs(view));
  return { shgs, items: (await view.list("capacity_plan_items")).filter((item) => shgs.has(item.cbo_id)) };
}

/** The sessions of a month, and those overdue from any month. */
export async function loadTrainingCalendar(view, month, today) {
  const { shgs, items } = await loadBlockPlan(view);
  const users = indexById(await view.list("users"));
  const sessions = sortBy(items, planItemDay, (item) => shgs.get(item.cbo_id).name).map((item) => ({
    id: item.id,
    cbo_id: item.cbo_id,
    cbo_name: shgs.get(item.cbo_id).name,
    module: item.module,
    module_id: item.module_id,
    assignee_name: users.get(item.assignee_id)?.name,
    day: planItemDay(item),
    state: planItemState(item, today),
  }));
  const span = monthSpan(month);
  return {
    sessions: sessions.filter((session) => isInSpan(session.day, span)),
    overdue: sessions.filter((session) => session.state === "overdue"),
  };
}

function reachOf(items) {
  const done = items.filter((item) => item.status === "done");
  return {
    planned: items.length - done.length,
    shgs_trained: new Set(done.map((item) => item.cbo_id)).size,
    members_trained: new Set(done.flatMap((item) => item.attendee_ids ?? [])).size,
  };
}

/** How many SHGs and women training has reached, in all and by module. Each counts once, however often she came. */
export async function loadTrainingCoverage(view) {
  const [{ shgs, items }, catalogue] = await Promise.all([loadBlockPlan(view), loadModuleCatalogue(view)]);
  const byModule = groupBy(items, (item) => item.module_id ?? item.module);
  const listed = catalogue.filter((module) => !module.retired || byModule.has(module.id));
  const titles = new Map([
    ...listed.map((module) => [module.id, module.title]),
    ...items.map((item) => [item.module_id ?? item.module, item.module]),
  ]);
  return {
    shgs: shgs.size,
    ...reachOf(items),
    modules: [...titles].map(([id, module]) => ({ module_id: id, module, ...reachOf(byModule.get(id) ?? []) })),
  };
}
