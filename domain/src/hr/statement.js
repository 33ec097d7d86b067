import { daysBetween, divideHalfUp, sortBy, sumBy } from "../values/index.js";
import { isInSpan, monthSpan } from "./quarters.js";

const shareOfDay = (day) => (day.portion === "half_day" ? 0.5 : 1);

const honorariumFor = (day) => (day.portion === "half_day" ? divideHalfUp(BigInt(day.day_rate), 2n) : day.day_rate);

export const leaveLength = ({ from, to }) => daysBetween(from, to) + 1;

const within = (leave, span) => ({
  from: leave.from > span.from ? leave.from : span.from,
  to: leave.to < span.to ? leave.to : span.to,
});

/** One employee's month. Only approved duty days are paid, each at the rate that it was approved at. */
export function honorariumStatement({ dutyDays, leaveRequests, month }) {
  const span = monthSpan(month);
  const logged = sortBy(
    dutyDays.filter((day) => isInSpan(day.date, span)),
    (day) => day.date,
  );
  const lines = logged
    .filter((day) => day.status === "approved")
    .map((day) => ({ ...day, amount: honorariumFor(day) }));
  const leave = leaveRequests.filter(
    ({ status, from, to }) => status === "approved" && from <= span.to && to >= span.from,
  );
  return {
    logged,
    lines,
    days: sumBy(lines, shareOfDay),
    amount: sumBy(lines, (line) => line.amount),
    waiting: logged.filter((day) => day.status === "submitted").length,
    leave_days: sumBy(leave, (request) => leaveLength(within(request, span))),
  };
}
