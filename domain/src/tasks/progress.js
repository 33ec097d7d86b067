import { sortBy } from "../values/index.js";
import { TASK_STATUSES } from "./tasks.tables.js";

export const countTasks = (tasks) =>
  Object.fromEntries(TASK_STATUSES.map((status) => [status, tasks.filter((task) => task.status === status).length]));

export const isTaskOverdue = (task, today) => task.status !== "done" && Boolean(task.due) && task.due < today;

/** Returned work first, finished work last, and otherwise what is due soonest. */
export const inWorkingOrder = (tasks) =>
  sortBy(
    tasks,
    (task) => ({ returned: 0, done: 2 })[task.status] ?? 1,
    (task) => task.due ?? "9999",
    (task) => task.title,
    (task) => task.id,
  );

/** A task on a CBO that does not say what it is for is about the profile. */
export const taskKindOf = (task) => task.kind ?? (task.target_type === "cbo" ? "profile" : "other");

const isOn = (task, type, id) => task.target_type === type && task.target_id === id;

/** The status that a task takes when a record's own status changes, or undefined if it keeps the one it has. */
export function followedStatus(task, table, row) {
  if (table === "cbos" && isOn(task, "cbo", row.id) && taskKindOf(task) === "profile") {
    const isOpen = task.status !== "done";
    return { returned: "returned", approved: "done", submitted: isOpen ? "in_progress" : undefined }[row.status];
  }
  if (table === "meetings" && row.status === "submitted") {
    const isAskedFor = isOn(task, "meeting", row.id) || (isOn(task, "cbo", row.cbo_id) && task.kind === "meeting");
    return isAskedFor ? "done" : undefined;
  }
  return undefined;
}

export const withTaskStatus = (task, status, today) => ({ ...task, status, done_on: status === "done" ? today : null });
