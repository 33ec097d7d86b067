import { MAX_TERM_MONTHS } from "../admin/admin.tables.js";
import { loanMonths } from "./loanMonths.js";
import { buildSchedule } from "./schedule.js";

/** A loan running at the cut-off has no term: it lasts until its instalments have paid it off. */
function runningSchedule(loan, { dueOn, interestOn }) {
  const { instalment, unpaid_interest } = loan.running;
  const rows = [];
  let [balance, carried, since] = [loan.amount, unpaid_interest ?? 0, loan.disbursed_on];
  while (balance > 0) {
    const due = dueOn(rows.length + 1);
    const owed = carried + interestOn(balance, since, due);
    const payment = rows.length + 1 === MAX_TERM_MONTHS ? owed + balance : Math.min(instalment, owed + balance);
    const interest = Math.min(payment, owed);
    rows.push({ principal: payment - interest, interest });
    [balance, carried, since] = [balance - (payment - interest), owed - interest, due > since ? due : since];
  }
  return { instalment, rows };
}

// Stored rows never change in place, so what follows from one can be kept beside it.
const termsByLoan = new WeakMap();

/** The instalment, the schedule's `rows` and, once the loan is paid out, its calendar. */
export function loanTerms(loan) {
  if (!termsByLoan.has(loan)) {
    const months = loan.disbursed_on ? loanMonths(loan) : undefined;
    termsByLoan.set(loan, { ...months, ...(loan.running ? runningSchedule(loan, months) : buildSchedule(loan)) });
  }
  return termsByLoan.get(loan);
}
