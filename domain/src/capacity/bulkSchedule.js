// One module planned for many SHGs at once.
import { object } from "yup";
import { loadCbosLookedAfter, loadStaff } from "../hr/register.js";
import { coded, field } from "../records/fields.js";
import { refusal } from "../records/problem.js";
import { newId } from "../values/index.js";
import { loadBlockShgs } from "./blockViews.js";
import { loadModuleCatalogue } from "./catalogue.js";

const { required } = field;

export const MAX_SHGS_AT_ONCE = 2000;

/** `led_by` is `field_staff`, for whoever looks after each SHG, or `me`. */
export const bulkScheduleSchema = object({
  module_id: required(field.id()),
  due: required(field.day()),
  led_by: required(field.oneOf(["field_staff", "me"])),
  cbo_ids: required(field.list(field.id(), MAX_SHGS_AT_ONCE).min(1, coded("PLAN_NO_SHGS"))),
});

async function loadFieldWorkerIds(view, today) {
  const [staff, lookedAfter] = await Promise.all([loadStaff(view, today), loadCbosLookedAfter(view)]);
  const serving = staff.filter((person) => person.role === "trainee" && !person.left);
  return new Map(serving.flatMap(({ id }) => lookedAfter.get(id).map((cbo) => [cbo.id, id])));
}

/** The plan items to add. An SHG that already has the module planned gets none, so asking twice does no harm. */
export async function planForMany(view, { module_id, due, led_by, cbo_ids }, { actor, today }) {
  const module = (await loadModuleCatalogue(view)).find(({ id, retired }) => id === module_id && !retired);
  if (!module) throw refusal("PLAN_MODULE_UNKNOWN", "module_id");
  const shgIds = new Set((await loadBlockShgs(view)).map((shg) => shg.id));
  if (!cbo_ids.every((id) => shgIds.has(id))) throw refusal("PLAN_SHG_UNKNOWN", "cbo_ids");

  const waiting = (await view.list("capacity_plan_items")).filter(
    (item) => item.module_id === module_id && item.status === "planned",
  );
  const hasIt = new Set(waiting.map((item) => item.cbo_id));
  const leaders = led_by === "me" ? new Map() : await loadFieldWorkerIds(view, today);
  const session = { module: module.title, module_id, due, status: "planned" };
  return [...new Set(cbo_ids)]
    .filter((id) => !hasIt.has(id))
    .map((cbo_id) => ({ id: newId(), cbo_id, ...session, assignee_id: leaders.get(cbo_id) ?? actor.id }));
}
