import { problem, Refusal } from "../records/problem.js";
import { groupBy, newId } from "../values/index.js";
import { assignmentId } from "./tasks.tables.js";

/** People times CBOs, in one go. */
export const MAX_ASSIGNED_AT_ONCE = 2000;

function assertAssignable({ user_ids, cbo_ids, task }, { people, cbos, today }) {
  const problems = [
    user_ids.length === 0 && problem("REQUIRED", "user_ids"),
    people.filter((person) => person.active).length < user_ids.length && problem("ASSIGNEE_NOT_FOUND", "user_ids"),
    cbos.length < cbo_ids.length && problem("MISSING_OWNER", "cbo_ids"),
    cbo_ids.length === 0 && !task && problem("NOTHING_TO_ASSIGN", "cbo_ids"),
    cbo_ids.length === 0 && task && task.kind !== "other" && problem("TASK_NEEDS_CBO", "cbo_ids"),
    task && !task.title?.trim() && problem("REQUIRED", "title"),
    task?.due < today && problem("DUE_IN_PAST", "due"),
    user_ids.length * cbo_ids.length > MAX_ASSIGNED_AT_ONCE &&
      problem("TOO_MUCH_TO_ASSIGN", "cbo_ids", { max: MAX_ASSIGNED_AT_ONCE }),
  ].filter(Boolean);
  if (problems.length > 0) throw new Refusal(problems);
}

const taskFor = (person, { kind, title, due }, cbo) => ({
  id: newId(),
  assignee_id: person.id,
  kind,
  title: cbo ? `${title.trim()}: ${cbo.name}`.slice(0, 200).replace(/[\uD800-\uDBFF]$/, "") : title.trim(),
  due,
  ...(cbo && { target_type: "cbo", target_id: cbo.id }),
});

/**
 * The writes that give each person each CBO, and the `task` for each. Asking twice adds nothing: an open task with
 * the same title and record only takes the new due date.
 */
export async function planAssignments(view, request, today) {
  const people = await view.getMany("users", request.user_ids);
  const cbos = await view.getMany("cbos", request.cbo_ids);
  assertAssignable(request, { people, cbos, today });
  const writes = [];
  for (const person of people) {
    const held = new Set(
      (await view.list("assignments", person.id)).filter((row) => !row.withdrawn).map((row) => row.cbo_id),
    );
    for (const cbo of cbos.filter(({ id }) => !held.has(id))) {
      const row = { id: assignmentId(person.id, cbo.id), user_id: person.id, cbo_id: cbo.id, withdrawn: false };
      writes.push({ table: "assignments", row });
    }
    if (!request.task) continue;
    const keyOf = (task) => `${task.target_id ?? ""}/${task.title}`;
    const open = (await view.list("tasks", person.id)).filter((task) => task.status !== "done");
    const openByKey = new Map(open.map((task) => [keyOf(task), task]));
    for (const cbo of cbos.length > 0 ? cbos : [undefined]) {
      const task = taskFor(person, request.task, cbo);
      const same = openByKey.get(keyOf(task));
      writes.push({ table: "tasks", row: same ? { ...same, due: task.due } : task });
    }
  }
  return writes;
}

/** The writes that take a CBO from someone, with her unfinished tasks on it, which she could no longer open. */
export async function planWithdrawal(view, { user_id, cbo_id }) {
  const tasks = (await view.list("tasks", user_id)).filter(
    (task) => task.target_id === cbo_id && task.status !== "done",
  );
  return [
    { table: "assignments", row: { id: assignmentId(user_id, cbo_id), user_id, cbo_id, withdrawn: true } },
    ...tasks.map((task) => ({ table: "tasks", remove: task.id })),
  ];
}

/** The block's CBOs, less practice sets, each with the trainees who work on it: by assignment, or as its creator. */
export async function loadAssignable(view) {
  const trainees = new Set((await view.list("users")).filter((user) => user.role === "trainee").map(({ id }) => id));
  const byCbo = groupBy(await view.list("assignments"), (row) => row.cbo_id);
  return (await view.list("cbos"))
    .filter((cbo) => !cbo.practice_owner_id)
    .map(({ id, name, type, village, parent_id, created_by }) => {
      const isWithdrawn = new Map([
        [created_by, false],
        ...(byCbo.get(id) ?? []).map((row) => [row.user_id, row.withdrawn]),
      ]);
      const user_ids = [...isWithdrawn.keys()].filter((userId) => trainees.has(userId) && !isWithdrawn.get(userId));
      return { id, name, type, village, parent_id, user_ids };
    });
}
