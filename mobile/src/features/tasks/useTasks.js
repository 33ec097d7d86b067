import { countTasks, indexById, inWorkingOrder, taskKindOf, withTaskStatus } from "@cooperative-erp/domain";
import { removeRecord, saveRecord, today, useLiveQuery, view } from "../records";
import { presentRow } from "../records/presenters";

/** One person's tasks, or with no `assigneeId` those of everyone in the block, each with its assignee's name. */
export const useTasks = (assigneeId) =>
  useLiveQuery(
    async (view) => {
      const tasks = inWorkingOrder(await view.list("tasks", assigneeId));
      const people = indexById(assigneeId ? [] : await view.list("users"));
      return {
        counts: countTasks(tasks),
        rows: tasks.map((task) => ({ task, assignee: people.get(task.assignee_id)?.name })),
      };
    },
    [assigneeId],
  );

export const setTaskStatus = (task, status) => saveRecord("tasks", withTaskStatus(task, status, today()));

export const deleteTask = (task) => removeRecord("tasks", task.id);

/** `[route, params]` for a task's record, or undefined if the record is not on the device. */
async function routeOf(task) {
  const { target_type: type, target_id: id } = task;
  if (type === "cbo_loans") return ["CboProfile", { cboId: id, tab: "loans" }];
  if (type === "exercise") return ["Exercise", { exerciseId: id }];
  if (type === "training_module") return ["Module", { moduleId: id }];
  if (task.kind === "documents") return ["Documents", { cboId: id, part: "checklist" }];
  if (type === "cbo")
    return ["CboProfile", { cboId: id, tab: taskKindOf(task) === "meeting" ? "meetings" : undefined }];
  const table = `${type}s`;
  return (await presentRow(table, await view.get(table, id), view)).route;
}

/** Gives where a task leads. Opening one's own pending task starts it. */
export async function openTask(task, user) {
  const route = await routeOf(task);
  // The server moves an exercise's task along with her attempts.
  const starts = task.status === "pending" && task.target_type !== "exercise";
  if (route && task.assignee_id === user.id && starts) await setTaskStatus(task, "in_progress");
  return route;
}
