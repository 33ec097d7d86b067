import { beforeEach, expect, test } from "vitest";
import { loadPerformanceTrend, loadTeamTable } from "../../src/index.js";
import { supervisor, TODAY, trainee } from "../books/world.js";
import { colleague, createOffice, faults, QUARTER } from "./office.js";

const REVIEW = { status: "reviewed", comment: "Steady work.", reviewed_by: supervisor.id, reviewed_at: 1 };

let office;
beforeEach(() => {
  office = createOffice();
});

async function reviewed() {
  const kpi = await office.kpi({ actual: 9 });
  await office.appraise({ status: "issued" });
  await office.appraise(REVIEW);
  return kpi;
}

test("a bad target, weight or quarter is refused by its field", async () => {
  expect(await faults(office.kpi({ target: 0 }))).toEqual([["KPI_TARGET_ZERO", "target"]]);
  expect(await faults(office.kpi({ weight_pct: 101 }))).toEqual([["OUT_OF_RANGE", "weight_pct"]]);
  expect(await faults(office.kpi({ quarter: "Q3" }))).toEqual([["QUARTER_UNREADABLE", "quarter"]]);
});

test("nobody sets her own targets or actuals, whatever her role", async () => {
  const kpi = await office.kpi();
  expect(await faults(office.kpi({ ...kpi, actual: 12 }, trainee))).toEqual([["FORBIDDEN"]]);
  expect(await faults(office.remove("kpis", kpi, trainee))).toEqual([["FORBIDDEN"]]);
  expect(await faults(office.kpi({}, colleague))).toEqual([["OUT_OF_SCOPE"]]);
  expect(await faults(office.kpi({ user_id: supervisor.id }))).toEqual([["FORBIDDEN"]]);
});

test("KPIs arrive one at a time, and are issued only when their weights total 100", async () => {
  await office.kpi({ weight_pct: 60 });
  expect(await faults(office.appraise({ status: "issued" }))).toEqual([["KPI_WEIGHTS_TOTAL", "weights"]]);
  await office.kpi({ weight_pct: 40 });
  expect(await faults(office.appraise({ status: "issued" }))).toEqual([]);
});

test("once issued only actuals change, until the set is taken back", async () => {
  const kpi = await office.kpi();
  await office.appraise({ status: "issued" });
  expect(await faults(office.kpi({ ...kpi, actual: 7 }))).toEqual([]);
  for (const write of [office.kpi({ ...kpi, target: 5 }), office.kpi(), office.remove("kpis", kpi, supervisor)]) {
    expect(await faults(write)).toEqual([["KPIS_ISSUED"]]);
  }
  await office.appraise({ status: "draft" });
  expect(await faults(office.kpi({ ...kpi, target: 5 }))).toEqual([]);
});

test("a review needs every actual and a comment", async () => {
  await office.kpi();
  await office.appraise({ status: "issued" });
  expect(await faults(office.appraise({ ...REVIEW, comment: " " }))).toEqual([
    ["KPI_ACTUALS_MISSING"],
    ["REQUIRED", "comment"],
  ]);
});

test("only she acknowledges, and only the review that she read", async () => {
  await reviewed();
  const acknowledgement = { acknowledged_on: TODAY, reviewed_at: 1 };
  expect(await faults(office.respond(acknowledgement, supervisor))).toEqual([["FORBIDDEN"]]);
  await office.appraise({ ...REVIEW, status: "issued" });
  expect(await faults(office.appraise({ ...REVIEW, comment: "Poor." }))).toEqual([["INVALID_VALUE", "reviewed_at"]]);
  await office.appraise({ ...REVIEW, comment: "Poor.", reviewed_at: 2 });
  expect(await faults(office.respond(acknowledgement))).toEqual([["APPRAISAL_CHANGED"]]);
});

test("an acknowledged quarter is locked for everyone", async () => {
  const kpi = await reviewed();
  await office.respond({ acknowledged_on: TODAY, reviewed_at: 1 });
  const writes = [
    () => office.kpi({ ...kpi, actual: 1 }),
    () => office.remove("kpis", kpi, supervisor),
    () => office.appraise({ status: "issued" }),
    () => office.respond({ comment: "Second thoughts" }),
  ];
  for (const write of writes) expect(await faults(write())).toEqual([["APPRAISAL_LOCKED"]]);
  expect(await faults(office.kpi({ ...kpi, quarter: "2028-29 Q4" }))).toEqual([["INVALID_VALUE", "quarter"]]);
});

test("the team table and the trend score only whole sets", async () => {
  await reviewed();
  await office.kpi({ quarter: "2028-29 Q2", actual: 5 });
  await office.kpi({ user_id: colleague.id, weight_pct: 50, actual: 10 });
  expect(await loadTeamTable(office.view, QUARTER, TODAY)).toMatchObject([
    { name: "Sita", stage: "reviewed", score: 90, previous: 50 },
    { name: "Gita", stage: "draft", score: null },
    { name: "Meena", stage: "unset", score: null },
  ]);
  expect(await loadPerformanceTrend(office.view, trainee.id)).toMatchObject([
    { quarter: "2028-29 Q2", score: 50, weak: ["Meetings"] },
    { quarter: QUARTER, score: 90, weak: [] },
  ]);
});
