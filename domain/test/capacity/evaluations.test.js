import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { evaluationHistory, impactByDomain, newId } from "../../src/index.js";
import { supervisor } from "../books/world.js";
import { colleague, createOffice, faults } from "../hr/office.js";
import { evaluationOf } from "./evaluated.js";

let office;
beforeEach(() => {
  office = createOffice();
});

const save = (evaluation, actor) => faults(office.save("evaluations", evaluation, actor));

test("every question needs an answer from 0 to 4", async () => {
  const withAnswer = (answer) => evaluationOf(office.shg, "2028-01-01", 2, { writes_books: answer });
  for (const answer of [5, -1, 1.5, "3"]) {
    expect(await save(withAnswer(answer))).toEqual([["ANSWER_OUT_OF_RANGE", "answers.writes_books"]]);
  }
  expect(await save(withAnswer(null))).toEqual([["ANSWER_MISSING", "answers.writes_books"]]);
  expect(await save({ ...withAnswer(0), total: 15 })).toEqual([["EVALUATION_TOTAL", "total"]]);
  expect(await save({ ...withAnswer(0), total: 14 })).toEqual([]);
});

test("another program's answers are taken as a list or by name, under the same range", async () => {
  const outside = (answers) =>
    save({ subject_type: "member", subject_id: office.members[0].id, date: "2028-01-01", answers });
  expect(await outside([0, 4, 2])).toEqual([]);
  expect(await outside({ q1: 3, q2: 1 })).toEqual([]);
  expect(await outside([0, 9])).toEqual([["ANSWER_OUT_OF_RANGE", "answers.1"]]);
  for (const answers of [[], "good", 7]) expect(await outside(answers)).toEqual([["INVALID_VALUE", "answers"]]);
});

test("only its author or a supervisor changes an evaluation", async () => {
  const saved = await office.save("evaluations", evaluationOf(office.shg, "2028-01-01", 1));
  expect(await save({ ...saved, note: "Mine" }, colleague)).toEqual([["FORBIDDEN"]]);
  expect(await save({ ...saved, note: "Checked" }, supervisor)).toEqual([]);
});

test("the earliest is the one baseline, whatever order they arrive in", () => {
  const made = [
    { ...evaluationOf(office.shg, "2028-01-01", 1), recorded_at: 1 },
    { ...evaluationOf(office.shg, "2028-01-01", 2), recorded_at: 2, is_baseline: true },
    evaluationOf(office.shg, "2028-06-01", 0),
  ];
  const holds = (arrived) => {
    expect(
      evaluationHistory(arrived).map(({ total, is_baseline, improvement }) => [total, is_baseline, improvement]),
    ).toEqual([
      [8, true, null],
      [16, false, 8],
      [0, false, -8],
    ]);
  };
  fc.assert(fc.property(fc.shuffledSubarray(made, { minLength: 3 }), holds), { seed: 8, numRuns: 20 });
});

test("only evaluations with the same questions are compared", () => {
  const older = { id: newId(), date: "2027-01-01", answers: [4, 4] };
  const history = evaluationHistory([
    older,
    evaluationOf(office.shg, "2028-01-01", 1),
    evaluationOf(office.shg, "2028-06-01", 3),
  ]);
  expect(history.map(({ is_baseline, improvement }) => [is_baseline, improvement])).toEqual([
    [true, null],
    [false, null],
    [false, 16],
  ]);
});

test("members' impact compares the same women, and leaves out those who left", () => {
  const [twice, once, gone] = office.members;
  const evaluations = [
    evaluationOf(twice, "2028-01-01", 1),
    evaluationOf(twice, "2028-06-01", 2, { own_income: 3 }),
    evaluationOf(once, "2028-06-01", 4),
    evaluationOf(gone, "2028-06-01", 0),
  ];
  expect(impactByDomain(evaluations, new Set([twice.id, once.id]))[0]).toEqual({
    subject: "member",
    domain: "money",
    score: 3.25,
    evaluated: 2,
    compared: 1,
    before: 1,
    after: 2.5,
    change: 1.5,
  });
});
