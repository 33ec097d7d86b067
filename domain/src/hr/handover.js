// Passing one employee's CBOs, sessions and open tasks to another.
import { object } from "yup";
import { PLAN_TASK_TARGET } from "../capacity/planTasks.js";
import { field } from "../records/fields.js";
import { refusal } from "../records/problem.js";
import { definitionOf } from "../tables.js";
import { assignmentId } from "../tasks/tasks.tables.js";
import { newId } from "../values/index.js";
import { loadCbosLookedAfter, loadStaff } from "./register.js";
import { staffRecordId } from "./staff.records.js";
import { mayManageStaff } from "./staffGuards.js";

export const handoverSchema = object({ successor_id: field.required(field.id()), left_on: field.day() });

export const isLearningTask = (task) => task.target_type === "exercise" || task.target_type === "training_module";

const TARGET_TABLES = { cbo: "cbos", member: "members", meeting: "meetings", loan: "loans" };

/** Her own learning stays with her, as does anything in her practice set. A session's task follows the session. */
async function isWorkToPassOn(view, task, practiceIds) {
  if (task.status === "done" || isLearningTask(task) || task.target_type === PLAN_TASK_TARGET) return false;
  const table = task.target_id && Object.hasOwn(TARGET_TABLES, task.target_type) && TARGET_TABLES[task.target_type];
  const target = table && (await view.get(table, task.target_id));
  return !(target && practiceIds.has(await definitionOf(table).home(target, view)));
}

async function loadWork(view, userId) {
  const practiceIds = new Set((await view.list("cbos")).filter((cbo) => cbo.practice_owner_id).map((cbo) => cbo.id));
  const sessions = (await view.list("capacity_plan_items")).filter(
    (item) => item.assignee_id === userId && item.status === "planned" && !practiceIds.has(item.cbo_id),
  );
  const tasks = [];
  for (const task of await view.list("tasks", userId)) {
    if (await isWorkToPassOn(view, task, practiceIds)) tasks.push(task);
  }
  return { cbos: (await loadCbosLookedAfter(view)).get(userId), sessions, tasks };
}

const assignment = (user_id, cbo_id, withdrawn) => ({
  table: "assignments",
  row: { id: assignmentId(user_id, cbo_id), user_id, cbo_id, withdrawn },
});

/** The `writes` that make a handover, and the `counts` of what changes hands. */
export async function planHandover(view, userId, { successor_id, left_on }, { actor, today }) {
  const staff = await loadStaff(view, today);
  const leaver = staff.find(({ id }) => id === userId);
  if (!leaver) throw refusal("OUT_OF_SCOPE");
  if (!mayManageStaff(actor, userId)) throw refusal("FORBIDDEN");
  if (!staff.some(({ id, left }) => id === successor_id && id !== userId && !left)) {
    throw refusal("SUCCESSOR_UNFIT", "successor_id");
  }
  if (left_on && left_on < leaver.record?.joined_on) throw refusal("LEFT_BEFORE_JOINING_POST", "left_on");

  const { cbos, sessions, tasks } = await loadWork(view, userId);
  const record = { ...leaver.record, id: staffRecordId(userId), user_id: userId, left_on };
  // A session that she was to lead elsewhere needs its SHG to go with it.
  const gained = new Set([...cbos.map((cbo) => cbo.id), ...sessions.map((item) => item.cbo_id)]);
  const writes = [
    ...[...gained].map((cboId) => assignment(successor_id, cboId, false)),
    ...cbos.map((cbo) => assignment(userId, cbo.id, true)),
    ...sessions.map((item) => ({ table: "capacity_plan_items", row: { ...item, assignee_id: successor_id } })),
    ...tasks.flatMap((task) => [
      { table: "tasks", remove: task.id },
      { table: "tasks", row: { ...task, id: newId(), assignee_id: successor_id } },
    ]),
    ...(left_on ? [{ table: "staff_records", row: record }] : []),
  ];
  return { writes, counts: { cbos: cbos.length, sessions: sessions.length, tasks: tasks.length } };
}
