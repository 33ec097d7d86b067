import { beforeEach, expect, test } from "vitest";
import { supervisor, trainee } from "../books/world.js";
import { createOffice, faults } from "./office.js";

const APPROVAL = { status: "approved", decided_by: supervisor.id, day_rate: 30_000 };

let office;
let post;
beforeEach(async () => {
  office = createOffice();
  post = await office.save("staff_posts", { name: "Resource person", day_rate: 30_000 }, supervisor);
  await office.employ({ post_id: post.id, joined_on: "2028-04-01" });
});

const logDay = (date, more, actor) =>
  office.save(
    "duty_days",
    { user_id: trainee.id, date, portion: "full_day", work: "Meeting", status: "submitted", ...more },
    actor,
  );
const askLeave = (from, to, more, actor) =>
  office.save("leave_requests", { user_id: trainee.id, from, to, kind: "casual", status: "requested", ...more }, actor);

test("a day is logged once, in the past, while employed and not on leave", async () => {
  await logDay("2028-05-01");
  await askLeave("2028-06-01", "2028-06-03");
  const refused = {
    "2028-05-01": "DUTY_DAY_LOGGED",
    "2029-01-01": "DATE_IN_FUTURE",
    "2028-03-31": "OUTSIDE_EMPLOYMENT",
    "2028-06-03": "DUTY_ON_LEAVE",
  };
  for (const [date, code] of Object.entries(refused)) expect(await faults(logDay(date))).toEqual([[code, "date"]]);
});

test("she cannot approve, price, change or delete her own approved day", async () => {
  const day = await logDay("2028-05-01");
  expect(await faults(logDay(day.date, { ...day, status: "approved" }))).toEqual([["FORBIDDEN", "status"]]);
  expect(await faults(logDay(day.date, { ...day, day_rate: 99_900 }))).toEqual([["FORBIDDEN"]]);
  const approved = await logDay(day.date, { ...day, ...APPROVAL }, supervisor);
  expect(await faults(logDay(day.date, { ...approved, work: "More" }))).toEqual([["ALREADY_DECIDED"]]);
  expect(await faults(office.remove("duty_days", approved))).toEqual([["FORBIDDEN"]]);
});

test("a supervisor approves at the post's rate, and cannot rewrite the claim", async () => {
  const day = await logDay("2028-05-01");
  const approve = (more) => faults(logDay(day.date, { ...day, ...APPROVAL, ...more }, supervisor));
  expect(await approve({ day_rate: 1 })).toEqual([["DAY_RATE_CHANGED"]]);
  expect(await approve({ portion: "half_day" })).toEqual([["FORBIDDEN"]]);
  await office.employ({ post_id: null });
  expect(await approve()).toEqual([["STAFF_POST_MISSING"]]);
});

test("a returned day needs a reason, and can be mended and sent again", async () => {
  const day = await logDay("2028-05-01");
  const decision = { ...day, status: "returned", decided_by: supervisor.id };
  expect(await faults(logDay(day.date, decision, supervisor))).toEqual([["REQUIRED", "decision_note"]]);
  const returned = await logDay(day.date, { ...decision, decision_note: "Half a day only" }, supervisor);
  expect(await faults(logDay(day.date, { ...returned, portion: "half_day", status: "submitted" }))).toEqual([]);
});

test("leave cannot overlap other leave or a duty day, unless that was refused", async () => {
  const leave = await askLeave("2028-06-10", "2028-06-12");
  await logDay("2028-06-20");
  expect(await faults(askLeave("2028-06-12", "2028-06-14"))).toEqual([["LEAVE_OVERLAPS", "from"]]);
  expect(await faults(askLeave("2028-06-19", "2028-06-21"))).toEqual([["LEAVE_ON_DUTY", "from"]]);
  expect(await faults(askLeave("2028-06-15", "2028-06-14"))).toEqual([["LEAVE_ENDS_FIRST", "to"]]);
  expect(await faults(askLeave(leave.from, leave.to, { ...leave, status: "approved" }))).toEqual([
    ["FORBIDDEN", "status"],
  ]);
  const rejection = { ...leave, status: "rejected", decided_by: supervisor.id, decision_note: "Audit week" };
  await askLeave(leave.from, leave.to, rejection, supervisor);
  expect(await faults(askLeave("2028-06-12", "2028-06-14"))).toEqual([]);
});

test("she cannot change her post or its rate", async () => {
  expect(await faults(office.save("staff_posts", { ...post, day_rate: 99_900 }))).toEqual([["FORBIDDEN"]]);
  expect(await faults(office.save("staff_records", office.rows.staff_records[0]))).toEqual([["FORBIDDEN"]]);
});
