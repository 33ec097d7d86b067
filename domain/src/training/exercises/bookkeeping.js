// The exercises about money. `setUp(world)` adds what she starts with, and gives the parts to mark.
import { partyField } from "../../books/parties.js";
import { SHG_MIN_MEMBERS } from "../../profiles/membership.js";
import { POSTS } from "../../profiles/terms.js";
import { daysAfter, monthsAfter, sumBy } from "../../values/index.js";
import { LENDING_RATES } from "../invent/world.js";
import { keyOf } from "../marking/entries.js";
import { plantSlip } from "../marking/plantSlip.js";
import { meetingPart } from "../parts/meeting.js";

const MEETING_STEPS = ["start_meeting", "meeting_date", "attendance", "collections", "vouchers", "submit_meeting"];
const LOAN_RUPEES = { SHG: [3000, 9000, 500], VO: [20_000, 40_000, 1000], CLF: [60_000, 150_000, 5000] };
const BANK_RUPEES = { SHG: [14_000, 24_000], VO: [60_000, 90_000], CLF: [200_000, 400_000] };

export function addApprovedShg(world, size = world.random.integer(SHG_MIN_MEMBERS, SHG_MIN_MEMBERS + 2), details) {
  const draft = world.addCbo("SHG", details);
  const parties = world.addMembers(draft, size);
  world.addBearers(draft, parties.slice(0, POSTS.length));
  return { cbo: world.approve(draft), parties };
}

export function addFederation(world, type, size, details) {
  const cbo = world.addCbo(type, details);
  const childType = type === "CLF" ? "VO" : "SHG";
  return { cbo, parties: Array.from({ length: size }, () => world.addCbo(childType, { parent_id: cbo.id })) };
}

const inventBalances = ({ random }, cbo) => ({
  cash: random.rupees(1200, 2900),
  bank: random.rupees(...BANK_RUPEES[cbo.type]),
});

/** Opens the books a month before `date`, with loans whose instalments fall due on it. Gives a meeting paid as due. */
function meetingAsDue(world, { cbo, parties }, { date = world.day, borrowers, mode = "cash" }) {
  const { random } = world;
  const opening = monthsAfter(date, -1);
  world.add("cut_offs", world.inventCutOff(cbo, parties, opening, inventBalances(world, cbo)));
  const dues = new Map();
  for (const party of random.sample(parties, borrowers)) {
    const terms = {
      date: opening,
      dueOn: date,
      amount: random.rupees(...LOAN_RUPEES[cbo.type]),
      months: random.integer(7, 13),
    };
    dues.set(party.id, world.add("loans", world.inventRunningLoan(cbo, party, terms)).running.instalment);
  }
  const entries = parties.map(({ id }) => {
    return { [partyField(cbo)]: id, present: true, savings: cbo.savings_amount, repayment: dues.get(id) ?? 0 };
  });
  const meeting = { id: world.nextId(), cbo_id: cbo.id, type: cbo.type, status: "submitted", date, mode, entries };
  return { kind: "meeting", cbo, parties, meeting: { ...meeting, place: cbo.village, vouchers: [] } };
}

const expense = ({ random }) => ({ kind: "expense", amount: random.rupees(35, 195, 5) });
const deposit = ({ random }) => ({ kind: "bank_deposit", amount: random.rupees(1200, 1900, 50) });

function loanToGive(world, { cbo }, borrower, [least, most]) {
  const { random } = world;
  return {
    id: world.nextId(),
    borrower_type: cbo.type === "SHG" ? "member" : "cbo",
    borrower_id: borrower.id,
    amount: random.rupees(least, most, 500),
    rate_pct: LENDING_RATES[cbo.type],
    term_months: random.pick([6, 8, 10, 12]),
    status: "disbursed",
    disbursed_on: world.day,
    mode: "bank",
  };
}

const cutOff = {
  slug: "cut_off",
  title: "Enter a cut-off",
  steps: ["cut_off", "running_loans"],
  setUp(world) {
    const { random } = world;
    const { cbo, parties } = addApprovedShg(world, SHG_MIN_MEMBERS);
    const date = daysAfter(world.day, -random.integer(3, 25));
    const loans = random.sample(parties, 2).map((member) => {
      const loan = world.inventRunningLoan(cbo, member, { date, amount: random.rupees(2100, 8900, 50), months: 8 });
      return { ...loan, running: { ...loan.running, unpaid_interest: random.rupees(20, 90) } };
    });
    const balances = { ...inventBalances(world, cbo), grants: random.rupees(10_000, 15_000, 2500) };
    return {
      parts: [{ kind: "cut_off", cbo, parties, loans, cutOff: world.inventCutOff(cbo, parties, date, balances) }],
    };
  },
};

const ordinaryMeeting = {
  slug: "ordinary_meeting",
  title: "Record an ordinary meeting",
  steps: ["start_meeting", "attendance", "collections", "submit_meeting"],
  setUp: (world) => ({ parts: [meetingAsDue(world, addApprovedShg(world), { borrowers: 3 })] }),
};

const unevenMeeting = {
  slug: "uneven_meeting",
  title: "Record absences, fines and a part-payment",
  steps: MEETING_STEPS,
  setUp(world) {
    const { random } = world;
    const date = daysAfter(world.day, -random.integer(1, 3));
    const part = meetingAsDue(world, addApprovedShg(world), { date, borrowers: 3 });
    const { entries, vouchers } = part.meeting;
    const [away, alsoAway, late, alsoLate] = random.sample(
      entries.filter((line) => !line.repayment),
      4,
    );
    const short = random.pick(entries.filter((line) => line.repayment));
    for (const line of [away, alsoAway]) Object.assign(line, { present: false, savings: 0 });
    for (const line of [late, alsoLate]) line.fine = random.rupees(5, 25, 5);
    short.repayment = random.rupees(110, short.repayment / 100 - 50, 10);
    vouchers.push(expense(world), deposit(world));
    return { parts: [part] };
  },
};

const memberLoan = {
  slug: "member_loan",
  title: "Take a loan from request to payout",
  steps: ["apply", "pay_out"],
  slipCost: 35,
  setUp(world) {
    const group = addApprovedShg(world);
    const { cbo, parties } = group;
    world.add("cut_offs", world.inventCutOff(cbo, parties, monthsAfter(world.day, -1), inventBalances(world, cbo)));
    const loan = loanToGive(world, group, world.random.pick(parties), [4500, 12_500]);
    return { parts: [{ kind: "loans", ...group, loans: [loan], cost: 100 }] };
  },
};

const voMeeting = {
  slug: "vo_meeting",
  title: "Record a VO meeting with a federation loan",
  steps: ["start_meeting", "attendance", "collections", "submit_meeting", "apply", "pay_out"],
  slipCost: 15,
  setUp(world) {
    const federation = addFederation(world, "VO", 4);
    const part = meetingAsDue(world, federation, { borrowers: 2 });
    const borrower = federation.parties[part.meeting.entries.findIndex((line) => !line.repayment)];
    const loan = loanToGive(world, federation, borrower, [15_000, 25_000]);
    return { parts: [part, { kind: "loans", ...federation, loans: [loan], cost: 60 }] };
  },
};

const clfMeeting = {
  slug: "clf_meeting",
  title: "Record a CLF meeting",
  steps: MEETING_STEPS,
  slipCost: 15,
  setUp(world) {
    const { random } = world;
    const date = daysAfter(world.day, -random.integer(1, 3));
    const part = meetingAsDue(world, addFederation(world, "CLF", 4), { date, borrowers: 2, mode: "bank" });
    Object.assign(random.pick(part.meeting.entries.filter((line) => !line.repayment)), { present: false, savings: 0 });
    part.meeting.vouchers.push(
      { kind: "honorarium", amount: random.rupees(450, 1150, 50) },
      { kind: "bank_interest", amount: random.rupees(610, 990) },
    );
    return { parts: [part] };
  },
};

const CASH_BOOK_SLIPS = [
  "swapped_digits",
  "missed_entry",
  "missing_zero",
  "deposit_as_expense",
  "repayment_as_savings",
];

const cashBookError = {
  slug: "cash_book_error",
  title: "Find the error in a cash book",
  steps: ["read_cash_book", "reopen_meeting", "collections", "vouchers", "submit_meeting"],
  slipCost: 100,
  setUp(world) {
    const { random } = world;
    const part = meetingAsDue(world, addApprovedShg(world), { date: daysAfter(world.day, -2), borrowers: 4 });
    const { meeting } = part;
    meeting.vouchers.push(expense(world), deposit(world));
    const entries = meetingPart.entries(part);
    const slip = random
      .sample(CASH_BOOK_SLIPS, Infinity)
      .reduce((found, kind) => found ?? plantSlip(kind, entries, random), null);
    world.writes.push(...meetingPart.writes(part, { ...keyOf(entries), ...slip, meeting: meeting.id }));

    const opening = world.writes.find(({ table }) => table === "cut_offs").row;
    const received = sumBy(meeting.entries, (line) => line.savings + line.repayment);
    const counted = [
      ["cash", { paise: opening.cash + received - sumBy(meeting.vouchers, ({ amount }) => amount) }],
      ["bank", { paise: opening.bank + meeting.vouchers[1].amount }],
    ];
    return {
      parts: [part],
      papers: [{ title: "cash_count", subject: part.cbo.name, fields: counted }, ...meetingPart.papers(part)],
    };
  },
};

export const bookkeeping = { cutOff, ordinaryMeeting, unevenMeeting, memberLoan, voMeeting, clfMeeting, cashBookError };
