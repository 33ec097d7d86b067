import { roundUpToRupee, sortBy, sumBy } from "../values/index.js";
import { applyPayment, firstUncovered, payoff } from "./loanAccount.js";
import { loanTerms } from "./loanTerms.js";

/** The instalment that a claim's next paisa would go to, and what it takes to cover it. */
function nextInstalment(claim, day) {
  const { loan } = claim.account;
  const { instalment, rows, dueOn } = loanTerms(loan);
  const paid = claim.account.paid + claim.share;
  const number = firstUncovered(loan, paid);
  return {
    claim,
    // Repayments come before payouts in a meeting: paying off an old loan must not go to the one taken that day.
    paidOutToday: loan.disbursed_on === day && !loan.running,
    dueOn: dueOn(number),
    lacking: Math.min(claim.payoff - claim.share, number === rows.length ? Infinity : number * instalment - paid),
  };
}

function shareOut(claims, day, amount) {
  let left = amount;
  while (left > 0) {
    const open = claims.filter((claim) => claim.share < claim.payoff);
    if (open.length === 0) break;
    const [oldest] = sortBy(
      open.map((claim) => nextInstalment(claim, day)),
      (next) => next.paidOutToday,
      (next) => next.dueOn,
      (next) => next.claim.account.loan.disbursed_on,
      (next) => next.claim.account.loan.id,
    );
    const share = Math.min(left, open.length === 1 ? oldest.claim.payoff - oldest.claim.share : oldest.lacking);
    oldest.claim.share += share;
    left -= share;
  }
  return left;
}

/** The most that a form takes for these loans: their payoff, rounded up because cash has no paise. */
export const mostRepayable = (accounts, day) => roundUpToRupee(sumBy(accounts, (account) => payoff(account, day)));

/**
 * Divides a payment among one borrower's loans, oldest unpaid instalment first.
 * The `parts`, the `rounding` and the `excess` add up to the amount.
 */
export function splitPayment(accounts, day, amount) {
  const claims = accounts.map((account) => ({ account, payoff: payoff(account, day), share: 0 }));
  const left = shareOut(claims, day, amount);
  const rounding = amount <= roundUpToRupee(amount - left) ? left : 0;
  const parts = claims.filter(({ share }) => share > 0).map(({ account, share }) => applyPayment(account, day, share));
  return { parts, rounding, excess: left - rounding };
}
