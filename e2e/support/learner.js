import { buildScene, dayAt, loadExercise, memoryView, newId, openingWrites } from "@cooperative-erp/domain";
import { solve } from "../../domain/test/training/solve.js";

/**
 * Does a meeting exercise from its key and hands it in, as an outside program on an `api` client.
 */
export async function handIn({ user, save, rows }, exerciseId) {
  const today = dayAt(Date.now());
  const number = (await rows("exercise_attempts")).length + 1;
  const attempt = { id: newId(), user_id: user.id, exercise_id: exerciseId, number, mode: "test", started_on: today };
  const view = memoryView({
    custom_exercises: await rows("custom_exercises"),
    loan_products: await rows("loan_products"),
  });
  const scene = buildScene(await loadExercise(view, exerciseId), attempt);
  const writes = [["exercise_attempts", attempt], ...openingWrites(scene).map(({ table, row }) => [table, row])];
  const desk = {
    scene,
    today,
    view,
    save: (table, row) => writes.push([table, row]),
    reopened() {},
    letOthersAct() {},
  };
  await solve(desk);
  await save(...writes, ["hand_ins", { id: newId(), user_id: user.id, attempt_id: attempt.id, number: 1 }]);
}
