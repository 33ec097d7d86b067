import { sumBy } from "../values/index.js";
import { amountDue, daysOverdue, interestDue, nextDueOn } from "./loanAccount.js";
import { loanTerms } from "./loanTerms.js";

const AT_RISK_AFTER_DAYS = 30;

/** A loan's row with what the books say of it on `day`. `account` is absent until it is paid out. */
export function loanPosition(loan, account, day) {
  const { instalment } = loanTerms(loan);
  if (!account) {
    const status = loan.status === "disbursed" ? "approved" : loan.status;
    return { ...loan, status, instalment, outstanding: 0, interest_due: 0, due: 0, next_due_on: null, days_overdue: 0 };
  }
  return {
    ...loan,
    status: account.outstanding === 0 ? "closed" : "disbursed",
    instalment,
    outstanding: account.outstanding,
    interest_due: interestDue(account, day),
    due: amountDue(account, day),
    next_due_on: nextDueOn(account),
    days_overdue: daysOverdue(account, day),
  };
}

/** `par30` is a fraction, or null when nothing is lent. */
export function portfolioOf(accounts, day) {
  const outstanding = sumBy(accounts, (account) => account.outstanding);
  const at_risk = sumBy(accounts, (account) =>
    daysOverdue(account, day) > AT_RISK_AFTER_DAYS ? account.outstanding : 0,
  );
  return { outstanding, at_risk, par30: outstanding === 0 ? null : at_risk / outstanding };
}

/** The schedule's rows with their numbers, closing balances and, once paid out, due dates. */
export function datedSchedule(loan) {
  const { rows, dueOn } = loanTerms(loan);
  let balance = loan.amount;
  return rows.map((row, index) => {
    balance -= row.principal;
    return { ...row, number: index + 1, due_on: dueOn?.(index + 1) ?? null, balance };
  });
}
