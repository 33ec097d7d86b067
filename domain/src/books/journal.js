import { replayLoans } from "../loans/loanHistory.js";
import { indexById, sortBy } from "../values/index.js";
import {
  broughtForward,
  cutOffPostings,
  meetingMoney,
  mirrored,
  paymentPostings,
  payoutPosting,
  voucherPosting,
} from "./postings.js";

const inDateOrder = (rows) =>
  sortBy(
    rows,
    (row) => row.date ?? row.disbursed_on ?? "",
    (row) => row.id,
  );

/** The meetings that post, oldest first. */
export const submittedMeetings = (meetings) => inDateOrder(meetings.filter(({ status }) => status === "submitted"));

/** What passed between a CBO and its parties, as that CBO enters it. */
function postDealings({ cutOff, meetings, loans, repayments }) {
  const money = submittedMeetings(meetings).map(meetingMoney);
  const loansById = indexById(loans);
  const direct = repayments
    .filter((repayment) => loansById.has(repayment.loan_id))
    .map(({ id, loan_id, date, amount, mode }) => {
      const { borrower_id } = loansById.get(loan_id);
      return { date, amount, mode, loan_id, borrower_id, source_type: "repayment", source_id: id };
    });
  const { histories, applied } = replayLoans(loans, [...direct, ...money.flatMap(({ payments }) => payments)]);
  const postings = [
    ...(cutOff ? cutOffPostings(cutOff) : []),
    ...money.flatMap((each) => each.postings),
    ...applied.flatMap(paymentPostings),
    ...loans.filter((loan) => histories.has(loan.id)).map(payoutPosting),
  ];
  return { postings, loans, histories, applied };
}

/** Within a day: the opening position, then receipts, transfers and payments, so that cash does not dip needlessly. */
function stage({ kind, debit, credit }) {
  if (kind === "opening") return 0;
  const [comesIn, goesOut] = [debit, credit].map((account) => account === "cash" || account === "bank");
  return goesOut ? (comesIn ? 2 : 3) : 1;
}

const byDayAndStage = (left, right) =>
  left.date === right.date ? stage(left) - stage(right) : left.date < right.date ? -1 : 1;

function postJournal(facts) {
  const { cbo, cutOff, repayments } = facts;
  const loans = inDateOrder(facts.loans);
  const isTaken = (loan) => loan.borrower_id === cbo.id;
  const given = postDealings({ ...facts, loans: loans.filter((loan) => !isTaken(loan)) });
  const taken = postDealings({
    cutOff: facts.parentCutOff,
    meetings: facts.parentMeetings,
    loans: loans.filter(isTaken),
    repayments,
  });
  const postings = [
    ...given.postings,
    ...taken.postings
      .filter((posting) => posting.party_id === cbo.id)
      .map((posting) => mirrored(posting, cbo.parent_id)),
    ...inDateOrder(facts.vouchers).map((voucher) =>
      voucherPosting(voucher, { date: voucher.date, source_type: "voucher", source_id: voucher.id }),
    ),
  ].flatMap((posting) => (posting.date < cutOff?.date ? broughtForward(posting, cutOff.date) : posting));
  return { postings: postings.sort(byDayAndStage), given, taken };
}

const journals = new WeakMap();

/** Every posting in date order, and the history of the loans `given` and `taken`. Worked out once per `facts`. */
export const journalOf = (facts) => journals.get(facts) ?? journals.set(facts, postJournal(facts)).get(facts);
