import { MAX_TERM_MONTHS, rateField } from "../admin/admin.tables.js";
import { bookDateProblem, modeField } from "../books/bookRules.js";
import { cutOffId, mayChangeCutOff } from "../books/cutOff.js";
import { mayReview } from "../profiles/review.js";
import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { anyone, isSupervising } from "../records/roles.js";
import { formatAmount } from "../values/index.js";
import { lenderOf, loanHome, throughBorrowerOrLender } from "./lender.js";

const { required } = field;

const LOAN_STATUSES = ["applied", "approved", "rejected", "disbursed", "closed"];

const TERMS = ["borrower_type", "borrower_id", "product_id", "amount", "rate_pct", "term_months", "running"];
const PAYOUT = ["disbursed_on", "mode", "payout_meeting_id"];

const reviewers = async ({ actor, before, home, view }) =>
  mayReview({ actor, authorId: before.created_by, cbo: await view.get("cbos", home) });

async function applicationProblems({ row, before, today, view }) {
  const product = row.product_id && (await view.get("loan_products", row.product_id));
  const borrower = row.borrower_type === "member" && (await view.get("members", row.borrower_id));
  if (!product) return [problem(row.product_id ? "LOAN_PRODUCT_UNKNOWN" : "REQUIRED", "product_id")];
  return [
    !before && product.retired && problem("LOAN_PRODUCT_UNKNOWN", "product_id"),
    borrower?.left_on && borrower.left_on <= today && problem("BORROWER_HAS_LEFT", "borrower_id"),
    row.amount > product.max_amount && problem("LOAN_TOO_LARGE", "amount", { max: formatAmount(product.max_amount) }),
    !row.term_months && problem("REQUIRED", "term_months"),
    row.term_months > product.max_term_months &&
      problem("LOAN_TOO_LONG", "term_months", { max: product.max_term_months }),
  ];
}

/** A running loan skips approval, so it must belong to the cut-off of its lender or its borrower. */
async function runningProblems({ row, home, actor, view }, lender) {
  const cutOffs = await view.getMany("cut_offs", [...new Set([cutOffId(home), cutOffId(lender.id)])]);
  const cutOff = cutOffs.find(({ date }) => date === row.disbursed_on);
  if (!cutOff || row.status !== "disbursed") return [problem("RUNNING_LOAN_NEEDS_CUT_OFF", "disbursed_on")];
  return [!(await mayChangeCutOff({ actor, home: cutOff.cbo_id, view })) && problem("CUT_OFF_LOCKED")];
}

async function payoutProblems({ row, before, actor, today, view }, lender) {
  if (row.status !== "disbursed") return [row.disbursed_on && problem("LOAN_NOT_PAID_OUT", "disbursed_on")];
  if (!row.disbursed_on) return [problem("REQUIRED", "disbursed_on")];
  // A payout made in a meeting follows that meeting's date when the meeting is corrected.
  const meeting = before?.payout_meeting_id && (await view.get("meetings", before.payout_meeting_id));
  const mayCorrect = isSupervising(actor) || meeting?.date === row.disbursed_on;
  return [
    before?.status === "disbursed" && !mayCorrect && problem("LOAN_PAYOUT_FIXED", "disbursed_on"),
    await bookDateProblem({ cbo: lender, day: row.disbursed_on, today, view }, "disbursed_on"),
  ];
}

async function check(context) {
  const { row, before, home, view } = context;
  const lender = await lenderOf(row, home, view);
  if (!lender) return [problem("LOAN_NEEDS_LENDER", "borrower_id")];
  const changes = (names) => !before || changedFields(before, row, names).length > 0;
  if (before && Boolean(before.running) !== Boolean(row.running)) return [problem("LOAN_TERMS_FIXED")];
  if (row.running) return changes([...TERMS, ...PAYOUT]) ? runningProblems(context, lender) : [];
  if (before && before.status !== "applied" && changes(TERMS)) return [problem("LOAN_TERMS_FIXED", "amount")];
  return [
    ...(changes(TERMS) ? await applicationProblems(context) : []),
    ...(changes([...PAYOUT, "status"]) ? await payoutProblems(context, lender) : []),
  ];
}

/**
 * Filed under the member's SHG, or under the CBO that borrows. `closed` and `outstanding` are computed, never stored.
 * With `running`, it was under way at a cut-off: `amount` is what was outstanding and `disbursed_on` the cut-off's date.
 */
export const loans = defineRecord({
  table: "loans",
  scope: "cbo",
  fields: {
    borrower_type: required(field.oneOf(["member", "cbo"])),
    borrower_id: required(field.id()),
    product_id: field.id(),
    amount: required(field.positivePaise()),
    rate_pct: required(rateField()),
    term_months: field.integer(1, MAX_TERM_MONTHS),
    purpose: field.text(200),
    status: required(field.oneOf(LOAN_STATUSES)).default("applied"),
    applied_on: field.day(),
    request_meeting_id: field.id(),
    rejection_reason: field.text(500),
    disbursed_on: field.day(),
    mode: modeField(),
    payout_meeting_id: field.id(),
    running: field.group({
      unpaid_interest: field.paise(),
      instalment: required(field.positivePaise()),
      oldest_due: required(field.day()),
    }),
  },
  home: loanHome,
  through: ({ row, home, view }) => throughBorrowerOrLender(row, home, view),
  sharedUp: (row) => row.borrower_type === "cbo",
  moves: {
    new: { applied: anyone, disbursed: ({ row }) => Boolean(row.running) },
    applied: { approved: reviewers, rejected: reviewers },
    approved: { disbursed: anyone },
  },
  check,
  mayDelete: ({ row }) => row.status === "applied" || Boolean(row.running),
  async checkDelete({ row, home, actor, view }) {
    if (!row.running) return [];
    const lender = await lenderOf(row, home, view);
    const repaid = (await view.list("repayments", home)).some((repayment) => repayment.loan_id === row.id);
    const mayChange = await mayChangeCutOff({ actor, home: lender.id, view });
    return [repaid && problem("LOAN_HAS_REPAYMENTS"), !mayChange && problem("CUT_OFF_LOCKED")];
  },
});
