// A posting moves one amount from a credit account to a debit account, so the books cannot be out of balance:
// `{ date, debit, credit, amount, kind, source_type, source_id, meeting_id?, party_id?, loan_id?, note? }`.
// Every dealing is written from the side of the CBO that holds the savings and gives the loan; see `mirrored`.
import { CUT_OFF_ASSETS, CUT_OFF_SOURCES } from "./cutOff.js";
import { partyOf } from "./parties.js";
import { VOUCHER_KINDS } from "./vouchers.js";

const purse = (mode) => mode ?? "cash";
const withAmount = (postings) => postings.filter((posting) => posting.amount > 0);

export function cutOffPostings(cutOff) {
  const source = { date: cutOff.date, kind: "opening", source_type: "cut_off", source_id: cutOff.id };
  return withAmount([
    ...CUT_OFF_ASSETS.map((debit) => ({ ...source, debit, credit: "surplus", amount: cutOff[debit] })),
    ...CUT_OFF_SOURCES.map((credit) => ({ ...source, debit: "surplus", credit, amount: cutOff[credit] })),
    ...cutOff.entries.map((line) => {
      return { ...source, debit: "surplus", credit: "savings_held", amount: line.savings, party_id: partyOf(line) };
    }),
  ]);
}

export function voucherPosting({ kind, amount, mode, note }, source) {
  const { debit = purse(mode), credit = purse(mode) } = VOUCHER_KINDS[kind];
  return { ...source, kind, debit, credit, amount, note };
}

const meetingSource = ({ id, date }) => ({ date, source_type: "meeting", source_id: id, meeting_id: id });

function postMeeting(meeting) {
  const source = meetingSource(meeting);
  const [postings, payments] = [[], []];
  for (const line of meeting.entries) {
    const [party_id, mode] = [partyOf(line), purse(line.mode ?? meeting.mode)];
    const post = (kind, debit, credit) => {
      if (line[kind] > 0) postings.push({ ...source, kind, debit, credit, amount: line[kind], party_id });
    };
    post("savings", mode, "savings_held");
    post("fine", mode, "fines_and_fees");
    post("withdrawal", "savings_held", mode);
    if (line.repayment > 0) payments.push({ ...source, amount: line.repayment, mode, borrower_id: party_id });
  }
  return { postings: [...postings, ...(meeting.vouchers ?? []).map((each) => voucherPosting(each, source))], payments };
}

const postedMeetings = new WeakMap();

/** A meeting's `postings`, and its repayment cells as `payments`, which post once they are split. */
export const meetingMoney = (meeting) =>
  postedMeetings.get(meeting) ?? postedMeetings.set(meeting, postMeeting(meeting)).get(meeting);

export const payoutPosting = (loan) => ({
  date: loan.disbursed_on,
  kind: loan.running ? "opening" : "payout",
  debit: "loans_given",
  credit: loan.running ? "surplus" : purse(loan.mode),
  amount: loan.amount,
  source_type: "loan",
  source_id: loan.id,
  meeting_id: loan.payout_meeting_id ?? undefined,
  party_id: loan.borrower_id,
  loan_id: loan.id,
});

export function paymentPostings({ payment, parts, rounding, excess }) {
  const { date, source_type, source_id, meeting_id, borrower_id: party_id } = payment;
  const postings = [];
  const post = (kind, credit, amount, loan_id) => {
    const debit = purse(payment.mode);
    if (amount > 0)
      postings.push({ date, kind, debit, credit, amount, source_type, source_id, meeting_id, party_id, loan_id });
  };
  for (const { interest, principal, after } of parts) {
    post("interest", "interest_income", interest, after.loan.id);
    post("principal", "loans_given", principal, after.loan.id);
  }
  post("rounding", "rounding", rounding, payment.loan_id);
  post("excess", "unallocated_receipts", excess, payment.loan_id);
  return postings;
}

const MEMBER_SIDE = {
  savings_held: "federation_savings",
  loans_given: "federation_loan",
  interest_income: "interest_paid",
  fines_and_fees: "other_costs",
  unallocated_receipts: "unallocated_payments",
};

/** A federation's posting as its member CBO enters it. One source for both sides keeps them in agreement. */
export const mirrored = (posting, federationId) => ({
  ...posting,
  debit: MEMBER_SIDE[posting.credit] ?? posting.credit,
  credit: MEMBER_SIDE[posting.debit] ?? posting.debit,
  party_id: federationId,
  with_federation: true,
});

const OWED_ACCOUNTS = new Set([
  "savings_held",
  "federation_savings",
  "loans_given",
  "federation_loan",
  "unallocated_receipts",
  "unallocated_payments",
]);

/**
 * Another tier may have recorded a dealing from before this CBO's cut-off. The cash counted at the cut-off already
 * reflects it, so only what is still owed is carried into the opening position.
 */
export function broughtForward(posting, cutOffDate) {
  const [debit, credit] = [posting.debit, posting.credit].map((account) =>
    OWED_ACCOUNTS.has(account) ? account : "surplus",
  );
  return debit === credit
    ? []
    : [{ ...posting, debit, credit, date: cutOffDate, kind: "opening", meeting_id: undefined }];
}
