// A trainer's own exercise: a meeting that she recorded, with the books as they stood before it and no one's name.
import { buildBooks } from "../../books/buildBooks.js";
import { CUT_OFF_ASSETS, CUT_OFF_SOURCES, cutOffId } from "../../books/cutOff.js";
import { loadBookFacts } from "../../books/facts.js";
import { partyField, partyOf } from "../../books/parties.js";
import { SHG_MAX_MEMBERS, SHG_MIN_MEMBERS } from "../../profiles/membership.js";
import { refusal } from "../../records/problem.js";
import { daysAfter, daysBetween, newId } from "../../values/index.js";
import { LINE_AMOUNTS } from "../parts/meeting.js";
import { addApprovedShg, addFederation } from "./bookkeeping.js";

export const OPENING_BALANCES = [...CUT_OFF_ASSETS, ...CUT_OFF_SOURCES];

const pick = (row, names) =>
  Object.fromEntries(names.filter((name) => row[name] != null).map((name) => [name, row[name]]));

function lineOf(line, { before, paidOut, date }) {
  const isHers = (loan) => loan.borrower_id === partyOf(line);
  const running = before.loans.filter((loan) => isHers(loan) && loan.outstanding > 0);
  return {
    ...pick(line, ["present", "mode", ...LINE_AMOUNTS]),
    held: Math.max(0, before.savings.get(partyOf(line)) ?? 0),
    loans: running.map(({ outstanding, rate_pct, instalment, interest_due, next_due_on }) => {
      return { outstanding, rate_pct, instalment, interest_due, due_in_days: daysBetween(date, next_due_on) };
    }),
    payouts: paidOut.filter(isHers).map((loan) => pick(loan, ["amount", "rate_pct", "term_months", "mode"])),
  };
}

/** The `custom_exercises` row whose key is this submitted meeting. */
export async function exerciseFromMeeting(view, meetingId, { title, lesson }) {
  const meeting = await view.get("meetings", meetingId);
  if (meeting?.status !== "submitted" || meeting.entries.length === 0) throw refusal("KEY_NOT_SUBMITTED");
  if (meeting.entries.length > SHG_MAX_MEMBERS) throw refusal("KEY_TOO_LARGE", undefined, { max: SHG_MAX_MEMBERS });
  const facts = await loadBookFacts(view, meeting.cbo_id);
  const isOfMeeting = (loan) => loan.payout_meeting_id === meeting.id;
  const earlier = {
    ...facts,
    meetings: facts.meetings.filter(({ id }) => id !== meeting.id),
    loans: facts.loans.filter((loan) => !isOfMeeting(loan)),
  };
  const before = buildBooks(earlier, meeting.date);
  const context = { before, paidOut: facts.loans.filter(isOfMeeting), date: meeting.date };
  return {
    id: newId(),
    title,
    lesson,
    type: meeting.type,
    mode: meeting.mode,
    savings_amount: meeting.saving_rate ?? facts.cbo.savings_amount,
    opening: Object.fromEntries(OPENING_BALANCES.map((account) => [account, Math.max(0, before.balances[account])])),
    lines: meeting.entries.map((line) => lineOf(line, context)),
    vouchers: (meeting.vouchers ?? []).map((voucher) => pick(voucher, ["kind", "amount", "mode"])),
  };
}

function setUp(world, { type, mode, savings_amount, opening, lines: recorded, vouchers }) {
  const { day, random } = world;
  const { cbo, parties } =
    type === "SHG"
      ? addApprovedShg(world, Math.max(SHG_MIN_MEMBERS, recorded.length), { savings_amount })
      : addFederation(world, type, recorded.length, { savings_amount });
  // Each attempt deals the lines out afresh, so a neighbour's page is of no use.
  const lines = random.sample(recorded, recorded.length).map((line, place) => ({ ...line, party: parties[place] }));
  const named = ({ party }) => ({ [partyField(cbo)]: party.id });
  const loanFor = ({ party }) => ({
    id: world.nextId(),
    borrower_type: type === "SHG" ? "member" : "cbo",
    borrower_id: party.id,
    status: "disbursed",
    disbursed_on: day,
  });

  const held = lines.map((line) => ({ ...named(line), savings: line.held }));
  world.add("cut_offs", { id: cutOffId(cbo.id), cbo_id: cbo.id, date: day, ...opening, entries: held });
  for (const line of lines) {
    for (const { outstanding, rate_pct, instalment, interest_due, due_in_days } of line.loans ?? []) {
      const running = { instalment, unpaid_interest: interest_due, oldest_due: daysAfter(day, due_in_days) };
      world.add("loans", { ...loanFor(line), amount: outstanding, rate_pct, running });
    }
  }

  const entries = lines.map((line) => ({ ...named(line), ...pick(line, ["present", "mode", ...LINE_AMOUNTS]) }));
  const meeting = { id: world.nextId(), cbo_id: cbo.id, type, status: "submitted", date: day, mode, entries, vouchers };
  const loans = lines.flatMap((line) => (line.payouts ?? []).map((payout) => ({ ...loanFor(line), ...payout })));
  return {
    parts: [
      { kind: "meeting", cbo, parties, meeting },
      { kind: "loans", cbo, parties, loans, cost: 30 },
    ],
  };
}

/** A `custom_exercises` row in the shape of a built-in exercise. */
export const customExercise = (row) => ({
  id: row.id,
  title: row.title,
  lesson: row.lesson,
  retired: row.retired,
  steps: [
    "start_meeting",
    "attendance",
    "collections",
    "vouchers",
    "submit_meeting",
    ...(row.lines.some((line) => line.payouts?.length) ? ["apply", "pay_out"] : []),
  ],
  setUp: (world) => setUp(world, row),
});
