import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { admins, isSupervising } from "../records/roles.js";
import { assignmentId } from "../tasks/tasks.tables.js";
import { CAPACITY_GAPS } from "./questionnaires.js";

const { required } = field;

/** An admin's own module, or her edit of a shipped one, which it replaces by having its id. */
export const trainingModules = defineRecord({
  table: "training_modules",
  scope: "global",
  fields: {
    title: required(field.text()),
    objectives: required(field.text(1000)),
    notes: required(field.text(6000)),
    title_hi: field.text(),
    objectives_hi: field.text(1000),
    notes_hi: field.text(6000),
    duration_minutes: required(field.integer(10, 2400)),
    gaps: required(field.list(field.oneOf(CAPACITY_GAPS), CAPACITY_GAPS.length)),
    retired: field.flag().default(false),
  },
  mayWrite: admins,
});

/** A session can go only to someone who can open its SHG. */
export async function mayLeadSession(view, user, cboId) {
  if (!user?.active) return false;
  if (isSupervising(user)) return true;
  const assignment = await view.get("assignments", assignmentId(user.id, cboId));
  return assignment ? !assignment.withdrawn : (await view.get("cbos", cboId))?.created_by === user.id;
}

async function assigneeProblem({ row, before, actor, view }) {
  if (!row.assignee_id || row.assignee_id === before?.assignee_id || row.assignee_id === actor.id) return false;
  if (!isSupervising(actor)) return problem("PLAN_ASSIGN_SELF", "assignee_id");
  const assignee = await view.get("users", row.assignee_id);
  return !(await mayLeadSession(view, assignee, row.cbo_id)) && problem("PLAN_ASSIGNEE_UNKNOWN", "assignee_id");
}

async function attendeeProblem({ row, before, view }) {
  if (!row.attendee_ids) return false;
  if (row.attendee_ids.length === 0) return problem("PLAN_NOBODY_ATTENDED", "attendee_ids");
  const memberIds = (await view.list("members", row.cbo_id)).map((member) => member.id);
  const allowed = new Set([...memberIds, ...(before?.attendee_ids ?? [])]);
  // Deleting as it goes also catches a member who is listed twice.
  return !row.attendee_ids.every((id) => allowed.delete(id)) && problem("INVALID_VALUE", "attendee_ids");
}

export const mayRemovePlanItem = ({ actor, row }) =>
  isSupervising(actor) || (row.status === "planned" && row.created_by === actor.id);

/** `module` is the title as it was when planned; `module_id` finds it in the catalogue. */
export const capacityPlanItems = defineRecord({
  table: "capacity_plan_items",
  scope: "cbo",
  fields: {
    cbo_id: required(field.id()),
    module: required(field.text()),
    module_id: field.id(),
    due: required(field.day()),
    status: required(field.oneOf(["planned", "done"])),
    assignee_id: field.id(),
    done_on: field.day(),
    attendee_ids: field.list(field.id(), 100),
    note: field.text(1000),
  },
  mayDelete: mayRemovePlanItem,
  check: async (context) => [
    context.row.done_on > context.today && problem("DATE_IN_FUTURE", "done_on"),
    await assigneeProblem(context),
    await attendeeProblem(context),
  ],
});
