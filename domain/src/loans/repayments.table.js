import { authorOrSupervisors, bookDateProblem, modeField } from "../books/bookRules.js";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { dayAsTyped } from "../values/index.js";
import { lenderOf, loanHome, throughBorrowerOrLender } from "./lender.js";

const { required } = field;

/**
 * An amount repaid outside a meeting. Its principal and interest are computed.
 * More than the payoff is not refused here: two phones may each have taken the cash.
 */
export const repayments = defineRecord({
  table: "repayments",
  scope: "cbo",
  fields: {
    loan_id: required(field.id()),
    date: required(field.day()),
    amount: required(field.positivePaise()),
    mode: modeField(),
    /** The loan's, repeated so that a member's repayments need not travel to the federation's phones. */
    borrower_type: field.oneOf(["member", "cbo"]),
  },
  async home(row, view) {
    const loan = await view.get("loans", row.loan_id);
    return loan && loanHome(loan, view);
  },
  through: async ({ row, home, view }) => throughBorrowerOrLender(await view.get("loans", row.loan_id), home, view),
  sharedUp: (row) => row.borrower_type !== "member",
  mayWrite: authorOrSupervisors,
  mayDelete: authorOrSupervisors,
  async check({ row, home, today, view }) {
    const loan = await view.get("loans", row.loan_id);
    if (loan.status !== "disbursed") return [problem("LOAN_NOT_PAID_OUT", "loan_id")];
    if (row.date < loan.disbursed_on) {
      return [problem("REPAYMENT_BEFORE_PAYOUT", "date", { date: dayAsTyped(loan.disbursed_on) })];
    }
    return [
      (row.borrower_type ?? loan.borrower_type) !== loan.borrower_type && problem("INVALID_VALUE", "borrower_type"),
      await bookDateProblem({ cbo: await lenderOf(loan, home, view), day: row.date, today, view }),
    ];
  },
});
