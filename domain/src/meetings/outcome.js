// What one meeting does to the books.
import { balancesOf } from "../books/accounts.js";
import { factsWith } from "../books/facts.js";
import { journalOf } from "../books/journal.js";
import { LINE_AMOUNTS } from "../books/parties.js";
import { isPaise } from "../records/fields.js";
import { sumBy } from "../values/index.js";

/** Notes and coins, in paise. */
export const DENOMINATIONS = [500, 200, 100, 50, 20, 10, 5, 2, 1].map((rupees) => rupees * 100);

export const countedCash = (cashCount) =>
  sumBy(cashCount, ({ value, count }) => (Number.isSafeInteger(count) ? value * count : 0));

/** `present` and the sum of each column. A cell that is still being typed counts as nothing. */
export const lineTotals = (lines) => ({
  present: lines.filter((line) => line.present).length,
  ...Object.fromEntries(
    LINE_AMOUNTS.map((name) => [name, sumBy(lines, (line) => (isPaise(line[name]) ? line[name] : 0))]),
  ),
});

/** The loan rows that change when `meeting` is submitted: its new payouts, and earlier ones if its date was corrected. */
export function loansPaidOutIn(meeting, loans) {
  const paidOut = { status: "disbursed", disbursed_on: meeting.date, payout_meeting_id: meeting.id };
  return loans.flatMap((loan) => {
    const planned = loan.status === "approved" && meeting.payouts?.find(({ loan_id }) => loan_id === loan.id);
    if (planned) return { ...loan, ...paidOut, mode: planned.mode };
    return loan.payout_meeting_id === meeting.id && loan.disbursed_on !== meeting.date ? { ...loan, ...paidOut } : [];
  });
}

/** The facts as they will be once `meeting` is submitted. */
export const factsAfterMeeting = (facts, meeting) =>
  loansPaidOutIn(meeting, facts.loans).reduce(
    (after, loan) => factsWith(after, "loans", loan),
    factsWith(facts, "meetings", { ...meeting, status: "submitted" }),
  );

/** A submitted meeting's `postings`, with the balances at the end of its day without them and with them. */
export function meetingOutcome(facts, meeting) {
  const upToDay = journalOf(facts).postings.filter((posting) => posting.date <= meeting.date);
  return {
    postings: upToDay.filter((posting) => posting.meeting_id === meeting.id),
    opening: balancesOf(upToDay.filter((posting) => posting.meeting_id !== meeting.id)),
    closing: balancesOf(upToDay),
  };
}
