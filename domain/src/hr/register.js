// The staff register: who works in the block, and what each looks after.
import { isTaskOverdue } from "../tasks/progress.js";
import { groupBy, indexById, sortBy } from "../values/index.js";
import { staffRecordId } from "./staff.records.js";

/** A Map from each user to the CBOs assigned to her or, for field staff, made by her; less practice sets. */
export async function loadCbosLookedAfter(view) {
  const [cbos, assignments, users] = await Promise.all(["cbos", "assignments", "users"].map((name) => view.list(name)));
  const held = new Map(users.map((user) => [user.id, new Set()]));
  const fieldStaff = new Set(users.filter((user) => user.role === "trainee").map((user) => user.id));
  for (const cbo of cbos) if (fieldStaff.has(cbo.created_by)) held.get(cbo.created_by).add(cbo.id);
  for (const { user_id, cbo_id, withdrawn } of assignments) held.get(user_id)?.[withdrawn ? "delete" : "add"](cbo_id);
  const real = indexById(cbos.filter((cbo) => !cbo.practice_owner_id));
  return new Map([...held].map(([userId, ids]) => [userId, [...ids].map((id) => real.get(id)).filter(Boolean)]));
}

export const hasLeftPost = (record, today) => Boolean(record?.left_on) && record.left_on < today;

/** Every user with her `record`, her `post` and whether she has `left`; those still serving first. */
export async function loadStaff(view, today) {
  const [users, records, posts] = await Promise.all(
    ["users", "staff_records", "staff_posts"].map((table) => view.list(table)),
  );
  const [recordsById, postsById] = [indexById(records), indexById(posts)];
  const staff = users.map((user) => {
    const record = recordsById.get(staffRecordId(user.id));
    return { ...user, record, post: postsById.get(record?.post_id), left: !user.active || hasLeftPost(record, today) };
  });
  return sortBy(
    staff,
    (person) => person.left,
    (person) => person.name,
  );
}

/** Each user's CBOs and her counts of open and overdue tasks. */
export async function loadWorkloads(view, today) {
  const [lookedAfter, tasks] = await Promise.all([loadCbosLookedAfter(view), view.list("tasks")]);
  const openTasks = groupBy(
    tasks.filter((task) => task.status !== "done"),
    (task) => task.assignee_id,
  );
  return [...lookedAfter].map(([user_id, cbos]) => {
    const open = openTasks.get(user_id) ?? [];
    return {
      user_id,
      cbos: sortBy(cbos, (cbo) => cbo.name).map(({ id, name, type, village }) => ({ id, name, type, village })),
      open_tasks: open.length,
      overdue_tasks: open.filter((task) => isTaskOverdue(task, today)).length,
    };
  });
}
