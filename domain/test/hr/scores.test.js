import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  daysAfter,
  honorariumStatement,
  isInSpan,
  isQuarter,
  KPI_TEMPLATES,
  quarterOf,
  quartersAfter,
  quarterSpan,
  scoreKpis,
  totalKpiWeight,
} from "../../src/index.js";

const SEEDED = { seed: 8 };

describe("a KPI score", () => {
  test("is weight × actual ÷ target, capped at 1.2 a line", () => {
    const { score, provisional, lines } = scoreKpis([
      { target: 10, actual: 15, weight_pct: 50 },
      { target: 3, actual: 2, weight_pct: 30 },
      { target: 5, actual: 4, weight_pct: 20 },
    ]);
    expect({ score, provisional }).toEqual({ score: 96, provisional: false });
    expect(lines.map(({ points, weak }) => [points, weak])).toEqual([
      [60, false],
      [20, true],
      [16, false],
    ]);
  });

  test.each([
    [8, 50],
    [4, 100],
    [1, 120],
    [0, 120],
  ])("where lower is better, %d against 4 scores %d", (actual, score) => {
    expect(scoreKpis([{ target: 4, actual, weight_pct: 100, lower_is_better: true }]).score).toBe(score);
  });

  test("is provisional while an actual is blank, but not for a zero", () => {
    const scored = (actual) =>
      scoreKpis([
        { target: 1, actual: 1, weight_pct: 60 },
        { target: 1, actual, weight_pct: 40 },
      ]);
    expect(scored(null)).toMatchObject({ score: 60, provisional: true });
    expect(scored(0)).toMatchObject({ score: 60, provisional: false });
  });

  test("stays from 0 to 120, and never falls as an actual rises", () => {
    const figure = fc.integer({ min: 0, max: 1e6 });
    const score = (weight, target, actual) =>
      scoreKpis([
        { target, actual, weight_pct: weight },
        { target: 7, actual: 9, weight_pct: 100 - weight },
      ]).score;
    const holds = (weight, target, actual, more) => {
      const [low, high] = [score(weight, target + 1, actual), score(weight, target + 1, actual + more)];
      return low >= 0 && low <= high && high <= 120;
    };
    fc.assert(fc.property(fc.integer({ min: 1, max: 99 }), figure, figure, figure, holds), SEEDED);
  });

  test("has no meaning for a zero target", () => {
    expect(() => scoreKpis([{ target: 0, actual: 1, weight_pct: 100 }])).toThrow("above zero");
  });

  test.each(Object.entries(KPI_TEMPLATES))("the %s template's weights total 100", (_, kpis) => {
    expect(totalKpiWeight(kpis)).toBe(100);
  });
});

describe("quarters", () => {
  test("start in April", () => {
    const days = ["2026-03-31", "2026-04-01", "2026-12-31", "2027-01-01"];
    expect(days.map(quarterOf)).toEqual(["2025-26 Q4", "2026-27 Q1", "2026-27 Q3", "2026-27 Q4"]);
    expect(["2026-27 Q3", "2026-28 Q3", "2026-27 Q5", "2026-Q3"].map(isQuarter)).toEqual([true, false, false, false]);
  });

  test("hold every day, and follow each other with no gap", () => {
    const holds = (offset) => {
      const day = daysAfter("2020-01-01", offset);
      const span = quarterSpan(quarterOf(day));
      return isInSpan(day, span) && quarterSpan(quartersAfter(quarterOf(day), 1)).from === daysAfter(span.to, 1);
    };
    fc.assert(fc.property(fc.nat(9000), holds), SEEDED);
  });
});

describe("an honorarium statement", () => {
  const day = (date, status, portion = "full_day", day_rate = 35_025) => ({ date, status, portion, day_rate });

  test("pays the month's approved days, a half day rounded up to the paisa", () => {
    const dutyDays = [
      day("2026-03-31", "approved"),
      day("2026-04-01", "approved"),
      day("2026-04-30", "approved", "half_day"),
      day("2026-04-10", "submitted"),
      day("2026-04-11", "returned"),
    ];
    const leaveRequests = [
      { from: "2026-03-20", to: "2026-04-03", status: "approved" },
      { from: "2026-04-20", to: "2026-04-22", status: "rejected" },
    ];
    expect(honorariumStatement({ dutyDays, leaveRequests, month: "2026-04" })).toMatchObject({
      days: 1.5,
      amount: 52_538,
      waiting: 1,
      leave_days: 3,
    });
  });

  test("pays each approved day in exactly one month", () => {
    const holds = (logged) => {
      const dutyDays = logged.map(([offset, rate]) =>
        day(daysAfter("2028-01-01", offset), "approved", "full_day", rate),
      );
      const paid = ["2028-01", "2028-02", "2028-03"].map(
        (month) => honorariumStatement({ dutyDays, leaveRequests: [], month }).amount,
      );
      return paid[0] + paid[1] + paid[2] === logged.reduce((sum, [, rate]) => sum + rate, 0);
    };
    fc.assert(fc.property(fc.array(fc.tuple(fc.nat(90), fc.nat(1e6))), holds), SEEDED);
  });
});
