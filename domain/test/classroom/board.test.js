import { expect, test } from "vitest";
import { EXERCISES, exerciseTask, loadClassBoard, memoryView, newEnrolment, newId, seatId } from "../../src/index.js";

const DAY = "2026-04-05";
const [FIRST, SECOND] = EXERCISES;

function classOf(names) {
  const batch = { id: newId(), name: "April", exercise_ids: [FIRST.id, SECOND.id], modes: ["practice"], pass_mark: 70 };
  const rows = { batches: [batch] };
  const add = (table, row) => (rows[table] ??= []).push(row);
  const ids = Object.fromEntries(names.map((name) => [name, newId()]));
  for (const name of names) {
    add("users", { id: ids[name], name });
    add("seats", { id: seatId(ids[name]), user_id: ids[name], batch_id: batch.id });
  }
  return {
    batch,
    board: () => loadClassBoard(memoryView(rows), batch.id),
    setUp(name) {
      add("enrolments", { ...newEnrolment(ids[name], DAY), batch_id: batch.id });
      for (const exercise of [FIRST, SECOND]) add("tasks", exerciseTask(ids[name], exercise));
    },
    check(name, exercise, ...results) {
      const about = { user_id: ids[name], exercise_id: exercise.id, mode: "practice" };
      const attempt_id = newId();
      add("exercise_attempts", { ...about, id: attempt_id, number: 1 });
      results.forEach(([score, ...mistakes], index) => {
        const handIn = { ...about, id: newId(), attempt_id, number: index + 1 };
        add("hand_ins", handIn);
        add("attempt_marks", { ...handIn, score, mistakes });
      });
    },
  };
}

test("the board tells who has finished, is stuck, is working or has not started", async () => {
  const room = classOf(["Dipa", "Asha", "Chanda", "Bina"]);
  ["Asha", "Bina", "Chanda"].forEach(room.setUp);
  room.check("Asha", FIRST, [100]);
  room.check("Asha", SECOND, [40], [80]);
  room.check("Bina", FIRST, [40], [50], [60]);
  room.check("Chanda", FIRST, [40], [50]);
  const { trainees } = await room.board();
  expect(trainees.map(({ name, stage, score, isSetUp }) => [name, stage, score, isSetUp])).toEqual([
    ["Asha", "complete", 90, true],
    ["Bina", "stuck", null, true],
    ["Chanda", "working", null, true],
    ["Dipa", "not_started", null, false],
  ]);
});

test("a mistake that two made ranks above one that one trainee made five times", async () => {
  const room = classOf(["Asha", "Bina", "Chanda"]);
  ["Asha", "Bina", "Chanda"].forEach(room.setUp);
  room.check("Asha", FIRST, ...Array(5).fill([60, "extra_zero"]));
  room.check("Bina", SECOND, [80, "missed_entry"]);
  room.check("Chanda", SECOND, [80, "missed_entry"]);
  const { mistakes } = await room.board();
  expect(mistakes.map(({ kind, trainees, exercise }) => [kind, trainees, exercise.id])).toEqual([
    ["missed_entry", 2, SECOND.id],
    ["extra_zero", 1, FIRST.id],
  ]);
});

test("changing the course asks for the class to be set up again", async () => {
  const room = classOf(["Asha"]);
  room.setUp("Asha");
  room.batch.exercise_ids.push(EXERCISES[2].id);
  expect((await room.board()).trainees[0].isSetUp).toBe(false);
});
