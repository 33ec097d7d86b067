import { expect, test } from "vitest";
import { countTasks, followedStatus, isTaskOverdue, planAssignments, withTaskStatus } from "../../src/index.js";
import { createBlock, refusedWith, supervisor, TODAY, trainee } from "./block.js";

const brief = { assignee_id: trainee.id, title: "Visit the bank", due: "2027-01-05" };

test("Acceptance 11: completing one of three pending tasks moves it to Done", async () => {
  const block = createBlock();
  for (let count = 0; count < 3; count += 1) await block.save("tasks", brief, supervisor);
  const done = await block.save("tasks", withTaskStatus(block.tables.tasks[0], "done", TODAY));
  expect(countTasks(block.tables.tasks)).toEqual({ pending: 2, in_progress: 0, returned: 0, done: 1 });
  expect([block.tables.tasks[0], done].map((task) => isTaskOverdue(task, TODAY))).toEqual([true, false]);
});

test("a trainee reports progress, but does not set, move or delete her tasks", async () => {
  const block = createBlock();
  const task = await block.save("tasks", brief, supervisor);
  expect(await refusedWith(block.save("tasks", brief))).toEqual(["FORBIDDEN"]);
  expect(await refusedWith(block.save("tasks", { ...task, due: "2027-12-31" }))).toEqual(["FORBIDDEN"]);
  expect(await refusedWith(block.remove("tasks", task))).toEqual(["FORBIDDEN"]);
});

test.each([
  ["profile", "cbos", "returned", "returned"],
  ["profile", "cbos", "submitted", "in_progress"],
  ["profile", "cbos", "approved", "done"],
  ["profile", "meetings", "submitted", undefined],
  ["meeting", "meetings", "submitted", "done"],
  ["meeting", "cbos", "approved", undefined],
])("a %s task follows %s that are %s", (kind, table, status, expected) => {
  const task = { kind, target_type: "cbo", target_id: "shg", status: "pending" };
  const row = table === "cbos" ? { id: "shg", status } : { id: "meeting", cbo_id: "shg", status };
  expect(followedStatus(task, table, row)).toBe(expected);
});

test("assigning twice adds nothing", async () => {
  const block = createBlock();
  const cbos = [await block.addCbo({ name: "Ganga" }), await block.addCbo({ name: "Kosi" })];
  const task = { kind: "profile", title: "Profile", due: TODAY };
  for (let round = 0; round < 2; round += 1) {
    const request = { user_ids: [trainee.id], cbo_ids: cbos.map(({ id }) => id), task };
    for (const { table, row } of await planAssignments(block.view, request, TODAY))
      await block.save(table, row, supervisor);
  }
  expect(block.tables.assignments).toHaveLength(2);
  expect(block.tables.tasks.map(({ title }) => title)).toEqual(["Profile: Ganga", "Profile: Kosi"]);
});
