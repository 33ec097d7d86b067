import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { isSupervising, supervisors } from "../records/roles.js";
import { stableId } from "../values/index.js";

const { required } = field;

export const TASK_STATUSES = ["pending", "in_progress", "returned", "done"];

/** What is to be done with a task's CBO, which decides the screen that it opens and what finishes it. */
export const TASK_KINDS = ["profile", "meeting", "documents", "other"];

export const assignmentId = (userId, cboId) => stableId("assignment", userId, cboId);

const assignments = defineRecord({
  table: "assignments",
  scope: "user",
  fields: { user_id: required(field.id()), cbo_id: required(field.id()), withdrawn: field.flag().default(false) },
  mayWrite: supervisors,
  async check({ row, view }) {
    const cbo = await view.get("cbos", row.cbo_id);
    return [
      row.id !== assignmentId(row.user_id, row.cbo_id) && problem("INVALID_VALUE", "id"),
      !cbo && problem("MISSING_OWNER", "cbo_id"),
      cbo?.practice_owner_id && cbo.practice_owner_id !== row.user_id && problem("PRACTICE_SET_IS_PRIVATE", "cbo_id"),
    ];
  },
});

const briefFields = {
  assignee_id: required(field.id()),
  title: required(field.text(200)),
  kind: field.oneOf(TASK_KINDS),
  /** `exercise`, or a table's name in the singular, such as `cbo` or `meeting`. */
  target_type: field.text(40),
  target_id: field.id(),
  due: field.day(),
};

/** Whoever plans a module for an SHG gives herself its task. */
const isOwnPlan = (task, actor) => task.assignee_id === actor.id && task.target_type === "capacity_plan_item";

/** The assignee reports progress. Only a supervisor sets or returns the work. */
const mayWriteTask = ({ row, before, actor }) =>
  isSupervising(actor) ||
  (isOwnPlan(row, actor) && isOwnPlan(before ?? row, actor)) ||
  (Boolean(before) &&
    changedFields(before, row, Object.keys(briefFields)).length === 0 &&
    (row.status !== "returned" || before.status === "returned"));

const tasks = defineRecord({
  table: "tasks",
  scope: "user",
  home: (row) => row.assignee_id,
  fields: { ...briefFields, status: required(field.oneOf(TASK_STATUSES)).default("pending"), done_on: field.day() },
  mayWrite: mayWriteTask,
  mayDelete: ({ row, actor }) => isSupervising(actor) || isOwnPlan(row, actor),
});

export const taskTables = [assignments, tasks];
