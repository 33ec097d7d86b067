import { expect, test } from "vitest";
import { measureQuarter } from "../../src/index.js";

const noon = (day) => Date.parse(`${day}T12:00:00+05:30`);
const cbos = [
  { id: "ganga", name: "Ganga" },
  { id: "durga", name: "Durga" },
  { id: "practice", name: "Practice", practice_owner_id: "sita" },
];
const NOTHING = { cboRevisions: [], meetings: [], planItems: [], tasks: [], marks: [] };
const measured = (records) =>
  measureQuarter({ userId: "sita", quarter: "2026-27 Q1", today: "2026-06-15", cbos, ...NOTHING, ...records });

test("with no records, counts are zero and shares are unknown", () => {
  expect(Object.values(measured()).map(({ value }) => value)).toEqual([0, null, null, null, 0, null]);
});

test("counts her submitted meetings of the quarter, outside practice sets", () => {
  const meeting = (date, more) => ({
    cbo_id: "ganga",
    status: "submitted",
    created_by: "sita",
    date,
    entered_on: "2026-04-09",
    ...more,
  });
  const { meetings_recorded, meetings_on_time } = measured({
    meetings: [
      meeting("2026-04-01"),
      meeting("2026-04-02"),
      meeting("2026-03-31"),
      meeting("2026-04-03", { status: "draft" }),
      meeting("2026-04-04", { created_by: "gita" }),
      meeting("2026-04-05", { cbo_id: "practice" }),
    ],
  });
  expect(meetings_recorded).toMatchObject({
    value: 2,
    records: [{ cbo_name: "Ganga", day: "2026-04-01" }, { day: "2026-04-02" }],
  });
  expect(meetings_on_time).toMatchObject({ value: 50, records: [{ met: false }, { met: true }] });
});

test("a profile that was returned before its approval is not approved first time", () => {
  const history = (id, statuses) =>
    statuses.map((status) => ({
      id,
      status,
      updated_by: status === "submitted" ? "sita" : "meena",
      updated_at: noon("2026-05-01"),
    }));
  const cboRevisions = [
    ...history("ganga", ["submitted", "returned", "submitted", "approved"]),
    ...history("durga", ["submitted", "approved", "submitted", "returned"]),
  ];
  expect(measured({ cboRevisions }).profiles_first_time).toMatchObject({
    value: 50,
    records: [
      { id: "ganga", met: false },
      { id: "durga", met: true },
    ],
  });
});

test("a task still in time counts neither way", () => {
  const tasks = [
    { due: "2026-05-01", status: "done", done_on: "2026-05-01" },
    { due: "2026-05-01", status: "done", updated_at: noon("2026-05-02") },
    { due: "2026-06-14", status: "pending" },
    { due: "2026-06-15", status: "pending" },
  ];
  expect(measured({ tasks }).tasks_on_time.value).toBe(33.3);
});

test("modules count on the day held, and marks only from tests", () => {
  const session = (done_on, assignee_id) => ({
    cbo_id: "ganga",
    status: "done",
    due: "2026-03-01",
    done_on,
    assignee_id,
  });
  const mark = (mode, score) => ({ mode, score, marked_on: "2026-05-01" });
  expect(
    measured({
      planItems: [session("2026-04-01", "sita"), session("2026-03-01", "sita"), session("2026-04-01", "gita")],
      marks: [mark("test", 80), mark("test", 65), mark("practice", 100)],
    }),
  ).toMatchObject({ modules_delivered: { value: 1 }, test_marks: { value: 72.5 } });
});
