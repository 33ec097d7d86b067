// Marks come only from here: a trainee hands an attempt in, and the server marks the records that it holds.
import {
  buildScene,
  certificateFor,
  exerciseTaskId,
  loadExercise,
  loadProgress,
  markScene,
  withTaskStatus,
} from "@cooperative-erp/domain";

/** Keeps her task for an exercise in step with her attempts, and certifies her once the course is passed. */
export async function followCourse({ row, tx }) {
  const progress = await loadProgress(tx.view, row.user_id);
  if (!progress) return;
  for (const { exercise, status } of progress.standings) {
    const task = await tx.view.get("tasks", exerciseTaskId(row.user_id, exercise.id));
    if (task && task.status !== status)
      await tx.put("tasks", withTaskStatus(task, status, tx.today), { keepVersion: true });
  }
  if (!progress.complete) return;
  const { name } = await tx.view.get("users", row.user_id);
  const certificate = certificateFor(progress, { name, today: tx.today });
  if (!(await tx.view.get("certificates", certificate.id))) await tx.put("certificates", certificate, { by: null });
}

export async function markHandIn({ row, tx }) {
  const attempt = await tx.view.get("exercise_attempts", row.attempt_id);
  const exercise = await loadExercise(tx.view, attempt.exercise_id);
  if (!exercise) return;
  const marks = await markScene(buildScene(exercise, attempt), tx.view, tx.today);
  const about = { exercise_id: exercise.id, mode: attempt.mode, marked_on: tx.today };
  await tx.put("attempt_marks", { ...row, ...about, ...marks }, { by: null });
}
