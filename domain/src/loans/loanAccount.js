// One paid-out loan at a moment: `{ loan, outstanding, unpaidInterest, accruedTo, paid }`.
import { daysBetween } from "../values/index.js";
import { loanTerms } from "./loanTerms.js";

const RUPEE = 100;

export const openAccount = (loan) => ({
  loan,
  outstanding: loan.amount,
  unpaidInterest: loan.running?.unpaid_interest ?? 0,
  accruedTo: loan.disbursed_on,
  paid: 0,
});

export const interestDue = (account, day) =>
  account.unpaidInterest + loanTerms(account.loan).interestOn(account.outstanding, account.accruedTo, day);

export const payoff = (account, day) => account.outstanding + interestDue(account, day);

/** Takes an amount no larger than the payoff, interest first, and gives the split and the account after it. */
export function applyPayment(account, day, amount) {
  const owed = interestDue(account, day);
  const interest = Math.min(amount, owed);
  const principal = amount - interest;
  const after = {
    loan: account.loan,
    outstanding: account.outstanding - principal,
    unpaidInterest: owed - interest,
    accruedTo: day,
    paid: account.paid + amount,
  };
  return { interest, principal, after };
}

/**
 * The number of the oldest instalment that `paid` leaves uncovered, on a loan that is still open.
 * A shortfall under a rupee an instalment is ignored. The last instalment is the payoff, so it is never covered.
 */
export function firstUncovered(loan, paid) {
  const { instalment, rows } = loanTerms(loan);
  if (instalment <= RUPEE) return rows.length;
  return Math.min(rows.length, Math.max(1, Math.ceil(paid / (instalment - RUPEE))));
}

/** What must be paid on `day` to cover every instalment that had fallen due by `dueBy`. */
export function amountDue(account, day, dueBy = day) {
  const { instalment, rows, fallenBy } = loanTerms(account.loan);
  const fallen = fallenBy(dueBy);
  if (account.outstanding === 0 || fallen < firstUncovered(account.loan, account.paid)) return 0;
  return Math.min(payoff(account, day), fallen >= rows.length ? Infinity : fallen * instalment - account.paid);
}

export const nextDueOn = (account) =>
  account.outstanding === 0 ? null : loanTerms(account.loan).dueOn(firstUncovered(account.loan, account.paid));

export function daysOverdue(account, day) {
  const dueOn = nextDueOn(account);
  return dueOn && dueOn < day ? daysBetween(dueOn, day) : 0;
}
