// An assigned plan item shows in My Tasks as a task that follows it.
import { changedFields } from "../records/changedFields.js";
import { newId } from "../values/index.js";
import { planItemDay } from "./plan.js";

export const PLAN_TASK_TARGET = "capacity_plan_item";

/** In letters, each of which may take two of the 200 places that a task's title has. */
const MAX_TITLE = 100;

function taskFields(item, cbo, task) {
  const isDone = item.status === "done";
  const openStatus = !task || task.status === "done" ? "pending" : task.status;
  return {
    assignee_id: item.assignee_id,
    title: [...`${item.module}: ${cbo.name}`].slice(0, MAX_TITLE).join(""),
    target_type: PLAN_TASK_TARGET,
    target_id: item.id,
    due: item.due,
    status: isDone ? "done" : openStatus,
    done_on: isDone ? planItemDay(item) : null,
  };
}

/** The `{ table, row }` and `{ table, remove }` changes that bring one user's tasks in step with an item. */
export async function planTaskChanges(view, item, userId) {
  const tasks = (await view.list("tasks", userId)).filter((task) => task.target_id === item.id);
  const removals = (stale) => stale.map((task) => ({ table: "tasks", remove: task.id }));
  if (item.assignee_id !== userId) return removals(tasks);
  const [task, ...extras] = tasks;
  const fields = taskFields(item, await view.get("cbos", item.cbo_id), task);
  const isStale = changedFields(task, fields, Object.keys(fields)).length > 0;
  return [...removals(extras), ...(isStale ? [{ table: "tasks", row: { id: newId(), ...task, ...fields } }] : [])];
}

/** The task for an item that is only now being planned. */
export const newPlanTask = async (view, item) => ({
  id: newId(),
  ...taskFields(item, await view.get("cbos", item.cbo_id)),
});
