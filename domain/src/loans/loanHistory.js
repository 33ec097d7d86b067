import { groupBy, sortBy } from "../values/index.js";
import { openAccount } from "./loanAccount.js";
import { splitPayment } from "./splitPayment.js";

/**
 * Applies payments in date order, whatever order they arrived in.
 * A payment is `{ date, amount, borrower_id, source_id, loan_id? }`; with no `loan_id` it is a meeting's cell.
 * Gives each payment with its split, and for each paid-out loan the account after every payment on it.
 */
export function replayLoans(loans, payments) {
  const paidOut = loans.filter((loan) => loan.status === "disbursed");
  const histories = new Map(paidOut.map((loan) => [loan.id, [openAccount(loan)]]));
  const loansByBorrower = groupBy(paidOut, (loan) => loan.borrower_id);

  // Within a day, a payment that names its loan goes first, so that a cell can flow on to the borrower's other loans.
  const inOrder = sortBy(
    payments,
    (payment) => payment.date,
    (payment) => !payment.loan_id,
    (payment) => payment.source_id,
    (payment) => payment.borrower_id,
  );
  const applied = inOrder.map((payment) => {
    const accounts = (loansByBorrower.get(payment.borrower_id) ?? [])
      .filter((loan) => loan.disbursed_on <= payment.date && (payment.loan_id ?? loan.id) === loan.id)
      .map((loan) => histories.get(loan.id).at(-1))
      .filter((account) => account.outstanding > 0);
    const split = splitPayment(accounts, payment.date, payment.amount);
    for (const { after } of split.parts) histories.get(after.loan.id).push(after);
    return { payment, ...split };
  });
  return { histories, applied };
}

/** A loan's account at the end of `day`, or undefined before its payout. */
export const accountOn = (history, day) => history?.findLast((account) => account.accruedTo <= day);
