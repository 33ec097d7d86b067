// An employee claims days and asks for leave; a supervisor decides. Neither can touch the other's fields.
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { dayAsTyped, daysBetween } from "../values/index.js";
import { isInSpan } from "./quarters.js";
import { loadStaffPost, staffRecordId } from "./staff.records.js";
import { herManager, leavesAlone, theEmployee } from "./staffGuards.js";

const { required } = field;

export const DUTY_PORTIONS = ["full_day", "half_day"];
export const LEAVE_KINDS = ["casual", "sick", "maternity", "other"];

const MAX_LEAVE_DAYS = 366;
const decision = { decided_by: field.id(), decision_note: field.text(500) };

const eachToHerOwn = (claimed, decided) => (context) =>
  theEmployee(context) ? leavesAlone(context, decided) : leavesAlone(context, claimed) && Boolean(context.before);

const decisionProblems = ({ row, actor }, refusedStatus) => [
  row.decided_by !== actor.id && problem("INVALID_VALUE", "decided_by"),
  row.status === refusedStatus && !row.decision_note?.trim() && problem("REQUIRED", "decision_note"),
];

async function employmentProblem({ row, view }, day, name) {
  const record = await view.get("staff_records", staffRecordId(row.user_id));
  return (day < record?.joined_on || day > record?.left_on) && problem("OUTSIDE_EMPLOYMENT", name);
}

const standingLeave = async ({ row, view }) =>
  (await view.list("leave_requests", row.user_id)).filter(
    (leave) => leave.id !== row.id && (leave.status === "requested" || leave.status === "approved"),
  );

const typedSpan = ({ from, to }) => ({ from: dayAsTyped(from), to: dayAsTyped(to) });

async function claimProblems(context) {
  const { row, today, view } = context;
  const days = await view.list("duty_days", row.user_id);
  const leave = (await standingLeave(context)).find((span) => isInSpan(row.date, span));
  return [
    row.date > today && problem("DATE_IN_FUTURE", "date"),
    days.some((day) => day.id !== row.id && day.date === row.date) && problem("DUTY_DAY_LOGGED", "date"),
    leave && problem("DUTY_ON_LEAVE", "date", typedSpan(leave)),
    await employmentProblem(context, row.date, "date"),
  ];
}

async function rateProblem({ row, view }) {
  const post = await loadStaffPost(view, row.user_id);
  return post ? row.day_rate !== post.day_rate && problem("DAY_RATE_CHANGED") : problem("STAFF_POST_MISSING");
}

/** A visit keeps the CBO's name, and an approval the post's rate, so that a past statement never changes. */
export const dutyDays = defineRecord({
  table: "duty_days",
  scope: "user",
  fields: {
    user_id: required(field.id()),
    date: required(field.day()),
    portion: required(field.oneOf(DUTY_PORTIONS)),
    work: required(field.text(500)),
    visits: field.list(field.group({ cbo_id: required(field.id()), name: required(field.text(200)) }), 30),
    status: required(field.oneOf(["submitted", "approved", "returned"])),
    day_rate: field.paise(),
    ...decision,
  },
  mayWrite: eachToHerOwn(["date", "portion", "work", "visits"], ["day_rate", ...Object.keys(decision)]),
  mayDelete: (context) => theEmployee(context) && context.row.status !== "approved",
  moves: {
    new: { submitted: theEmployee },
    submitted: { approved: herManager, returned: herManager },
    returned: { submitted: theEmployee },
    approved: { returned: herManager },
  },
  survivesReset: true,
  async check(context) {
    const { row } = context;
    if (theEmployee(context)) return row.status === "approved" ? [problem("ALREADY_DECIDED")] : claimProblems(context);
    const payProblems =
      row.status === "approved" ? [await rateProblem(context), ...(await claimProblems(context))] : [];
    return [...decisionProblems(context, "returned"), ...payProblems];
  },
});

async function requestProblems(context) {
  const { row, view } = context;
  if (row.to < row.from) return [problem("LEAVE_ENDS_FIRST", "to")];
  const clash = (await standingLeave(context)).find((other) => other.from <= row.to && row.from <= other.to);
  const days = await view.list("duty_days", row.user_id);
  const worked = days.find((day) => day.status !== "returned" && isInSpan(day.date, row));
  return [
    daysBetween(row.from, row.to) >= MAX_LEAVE_DAYS && problem("LEAVE_TOO_LONG", "to", { max: MAX_LEAVE_DAYS }),
    clash && problem("LEAVE_OVERLAPS", "from", typedSpan(clash)),
    worked && problem("LEAVE_ON_DUTY", "from", { date: dayAsTyped(worked.date) }),
    await employmentProblem(context, row.from, "from"),
  ];
}

export const leaveRequests = defineRecord({
  table: "leave_requests",
  scope: "user",
  fields: {
    user_id: required(field.id()),
    from: required(field.day()),
    to: required(field.day()),
    kind: required(field.oneOf(LEAVE_KINDS)),
    reason: field.text(500),
    status: required(field.oneOf(["requested", "approved", "rejected"])),
    ...decision,
  },
  mayWrite: eachToHerOwn(["from", "to", "kind", "reason"], Object.keys(decision)),
  mayDelete: (context) => theEmployee(context) && context.row.status === "requested",
  moves: {
    new: { requested: theEmployee },
    requested: { approved: herManager, rejected: herManager },
    approved: { rejected: herManager },
  },
  survivesReset: true,
  check(context) {
    if (!theEmployee(context)) return decisionProblems(context, "rejected");
    return context.row.status === "requested" ? requestProblems(context) : [problem("ALREADY_DECIDED")];
  },
});
