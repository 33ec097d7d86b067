// The rows that put someone on a course.
import { assignmentId } from "../tasks/tasks.tables.js";
import { newId, sortBy } from "../values/index.js";
import { enrolmentId } from "./course.js";
import { loadExercise } from "./exercises/catalogue.js";
import { inventFederation } from "./invent/federation.js";
import { exerciseTaskId } from "./progress.js";

// A practice set is checked only against itself, so a class can share numbers and the server hash each once.
const PRACTICE_ID_RANGE = 150;

export const newEnrolment = (userId, today) => ({
  id: enrolmentId(userId),
  user_id: userId,
  seed: newId(),
  issued_on: today,
});

export const exerciseTask = (userId, exercise, due) => ({
  id: exerciseTaskId(userId, exercise.id),
  assignee_id: userId,
  title: exercise.title,
  target_type: "exercise",
  target_id: exercise.id,
  status: "pending",
  due,
});

/** The writes of her own federation, in an order that the real rules accept. */
export const practiceSetOf = ({ user_id, seed, issued_on }, products) =>
  inventFederation({
    seed,
    day: issued_on,
    practice: { practice_owner_id: user_id },
    idRange: PRACTICE_ID_RANGE,
    product: sortBy(
      products.filter(({ retired }) => !retired),
      ({ rate_pct }) => -rate_pct,
      ({ id }) => id,
    )[0],
  });

export const assignmentOf = (cbo) => ({
  id: assignmentId(cbo.practice_owner_id, cbo.id),
  user_id: cbo.practice_owner_id,
  cbo_id: cbo.id,
  withdrawn: false,
});

/** The writes by which a supervisor sets one exercise for someone, in a batch or not. */
export async function exerciseAssignment(view, { userId, exerciseId, due, today }) {
  const task = exerciseTask(userId, await loadExercise(view, exerciseId), due);
  const isEnrolled = await view.get("enrolments", enrolmentId(userId));
  return [
    ...(isEnrolled ? [] : [{ table: "enrolments", row: newEnrolment(userId, today) }]),
    { table: "tasks", row: { ...(await view.get("tasks", task.id)), ...task } },
  ];
}
