import { beforeEach, expect, test } from "vitest";
import {
  assignmentId,
  CAPACITY_GAPS,
  loadCapacityPlan,
  loadModuleCatalogue,
  planTaskChanges,
} from "../../src/index.js";
import { supervisor, TODAY, trainee } from "../books/world.js";
import { colleague, createOffice, faults } from "../hr/office.js";
import { evaluationOf } from "./evaluated.js";

const admin = { id: supervisor.id, role: "admin" };

let office;
beforeEach(() => {
  office = createOffice();
});

const plan = (more, actor) =>
  office.save(
    "capacity_plan_items",
    { cbo_id: office.shg.id, module: "Books", due: TODAY, status: "planned", ...more },
    actor,
  );
const suggested = async () => (await loadCapacityPlan(office.view, office.shg.id, TODAY)).suggestions;
const titles = async () => (await suggested()).map(({ module }) => module.title);

test("the shipped modules pass the catalogue's own rules, and address every gap", async () => {
  const catalogue = await loadModuleCatalogue(office.view);
  expect(catalogue.length).toBeGreaterThanOrEqual(12);
  expect(new Set(catalogue.flatMap((module) => module.gaps))).toEqual(new Set(CAPACITY_GAPS));
  for (const module of catalogue) await office.save("training_modules", module, admin);
  expect(await loadModuleCatalogue(office.view)).toMatchObject(catalogue);
  expect(await faults(office.save("training_modules", catalogue[0], supervisor))).toEqual([["FORBIDDEN"]]);
});

test("gaps in the latest evaluation suggest modules, the worst first", async () => {
  await office.save("evaluations", evaluationOf(office.shg, "2028-01-01", 0));
  await office.save("evaluations", evaluationOf(office.shg, "2028-06-01", 3, { writes_books: 0, repays_on_time: 2 }));
  expect(await suggested()).toMatchObject([
    { module: { title: "Writing and checking the books" }, reasons: [{ kind: "cbo", gap: "bookkeeping", score: 0 }] },
    { module: { title: "Repaying on time" }, reasons: [{ gap: "repayment", score: 2 }] },
  ]);
});

test("the books alone show poor attendance, missed savings and overdue loans", async () => {
  expect(await suggested()).toEqual([]);
  const entries = office.members.map(({ id }, index) => ({
    member_id: id,
    present: index < 6,
    savings: index < 9 ? 100 : 0,
  }));
  await office.meet(office.shg, "2028-12-20", entries);
  await office.lend(office.members[0], "2028-10-01");
  const reasons = [...new Set((await suggested()).flatMap((suggestion) => suggestion.reasons))];
  expect(reasons).toMatchObject([
    { kind: "overdue", count: 1 },
    { kind: "attendance", share: 0.5 },
    { kind: "savings", share: 0.75 },
  ]);
});

test("a module is not suggested while planned, lately taught or retired", async () => {
  await office.save("evaluations", evaluationOf(office.shg, "2028-01-01", 4, { writes_books: 1 }));
  const [{ module }] = await suggested();
  const item = await plan({ module_id: module.id });
  expect(await titles()).toEqual([]);
  await plan({ ...item, status: "done", done_on: "2028-12-01" });
  expect(await titles()).toEqual([]);
  await plan({ ...item, status: "done", done_on: "2028-06-01" });
  expect(await titles()).toEqual([module.title]);
  await office.save("training_modules", { ...module, retired: true }, admin);
  expect(await titles()).toEqual([]);
});

test("only a supervisor gives a session to another, who must hold the SHG", async () => {
  const hers = { assignee_id: colleague.id };
  expect(await faults(plan(hers))).toEqual([["PLAN_ASSIGN_SELF", "assignee_id"]]);
  expect(await faults(plan(hers, supervisor))).toEqual([["PLAN_ASSIGNEE_UNKNOWN", "assignee_id"]]);
  const assignment = { id: assignmentId(colleague.id, office.shg.id), user_id: colleague.id, cbo_id: office.shg.id };
  await office.save("assignments", assignment, supervisor);
  expect(await faults(plan(hers, supervisor))).toEqual([]);
});

test("attendees are the SHG's own members, each once", async () => {
  const attended = (attendee_ids) => faults(plan({ status: "done", attendee_ids }));
  const { id } = office.members[0];
  expect(await attended([id])).toEqual([]);
  expect(await attended([])).toEqual([["PLAN_NOBODY_ATTENDED", "attendee_ids"]]);
  for (const ids of [[id, id], [trainee.id]]) expect(await attended(ids)).toEqual([["INVALID_VALUE", "attendee_ids"]]);
});

test("a session's task follows it", async () => {
  const item = await plan({ assignee_id: trainee.id });
  const changes = (row) => planTaskChanges(office.view, row, trainee.id);
  const task = await office.save("tasks", (await changes(item))[0].row);
  expect(task).toMatchObject({ title: "Books: SHG", status: "pending", due: TODAY });
  expect(await changes(item)).toEqual([]);
  expect(await changes({ ...item, status: "done" })).toMatchObject([{ row: { id: task.id, status: "done" } }]);
  expect(await changes({ ...item, assignee_id: colleague.id })).toEqual([{ table: "tasks", remove: task.id }]);
});
