// Which modules an SHG needs, and why.
import { daysAfter, daysBetween, sortBy, sumBy } from "../values/index.js";
import { isGapScore } from "./impact.js";
import { MAX_ANSWER } from "./questionnaires.js";

const RECENT_DAYS = 180;
const REGULAR_FROM = 0.8;
const LONGEST_PAUSE_DAYS = 45;
/** A lesson needs this long to show in the books before it is suggested again. */
const SETTLING_DAYS = 90;

// A need is `{ kind, gap, severity, ...figures }`, with severity from 0 to 1.

function habitNeed(kind, gap, lines, keptHabit) {
  const share = lines.filter(keptHabit).length / lines.length;
  return share < REGULAR_FROM && { kind, gap, share, severity: 1 - share };
}

function pauseNeed(meetings, today) {
  const last = sortBy(meetings, (meeting) => meeting.date).at(-1);
  const days = last ? daysBetween(last.date, today) : 0;
  return days > LONGEST_PAUSE_DAYS && { kind: "pause", gap: "meetings", days, severity: 1 };
}

function overdueNeed(loans) {
  const running = loans.filter((loan) => loan.outstanding > 0);
  const count = running.filter((loan) => loan.days_overdue > 0).length;
  return count > 0 && { kind: "overdue", gap: "repayment", count, severity: 0.5 + count / running.length / 2 };
}

/** What an SHG's meetings and the positions of its loans show. */
export function needsFromBooks({ meetings, loans, today }) {
  const held = meetings.filter((meeting) => meeting.status === "submitted");
  const since = daysAfter(today, -RECENT_DAYS);
  const lines = held.filter((meeting) => meeting.date >= since).flatMap((meeting) => meeting.entries);
  return [
    pauseNeed(held, today),
    habitNeed("attendance", "meetings", lines, (line) => line.present),
    habitNeed("savings", "saving", lines, (line) => line.savings > 0),
    overdueNeed(loans),
  ].filter(Boolean);
}

export const needsFromImpact = (impact) =>
  impact
    .filter(({ score }) => isGapScore(score))
    .map(({ subject, domain, score }) => ({ kind: subject, gap: domain, score, severity: 1 - score / MAX_ANSWER }));

/** `{ module, reasons }`, the most needed first, less what is already planned or was lately taught. */
export function suggestModules({ needs, catalogue, planItems, today }) {
  const settledBefore = daysAfter(today, -SETTLING_DAYS);
  const inHand = planItems.filter((item) => item.status === "planned" || (item.done_on ?? item.due) > settledBefore);
  const suggestions = catalogue
    .filter((module) => !module.retired && !inHand.some((item) => item.module_id === module.id))
    .map((module) => ({ module, reasons: needs.filter((need) => module.gaps.includes(need.gap)) }))
    .filter(({ reasons }) => reasons.length > 0);
  // A module given over to one gap does more for it than one that touches three.
  return sortBy(suggestions, ({ module, reasons }) => -sumBy(reasons, (need) => need.severity) / module.gaps.length);
}
