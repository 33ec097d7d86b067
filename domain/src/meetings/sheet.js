// The collection sheet: who is expected at a meeting, and what each owes.
import { openLoanAccounts } from "../books/buildBooks.js";
import { submittedMeetings } from "../books/journal.js";
import { isFederation, partyOf } from "../books/parties.js";
import { amountDue } from "../loans/loanAccount.js";
import { loanTerms } from "../loans/loanTerms.js";
import { mostRepayable } from "../loans/splitPayment.js";
import { inRegisterOrder, isMemberOn } from "../profiles/membership.js";
import { problem } from "../records/problem.js";
import { formatAmount, groupBy, monthsAfter, roundUpToRupee, sumBy } from "../values/index.js";

const FAR_TIMES = 5;

/** Savings missed in earlier meetings. Saving more than was due clears arrears, but is not set against later dues. */
function savingsArrears(meetings) {
  const arrears = new Map();
  for (const { entries, saving_rate } of meetings) {
    for (const line of entries) {
      const id = partyOf(line);
      arrears.set(id, Math.max(0, (arrears.get(id) ?? 0) + (saving_rate ?? 0) - (line.savings ?? 0)));
    }
  }
  return arrears;
}

/** A line for every party, in register order. `expected` is false for one who had not joined, or had left, by `day`. */
export function meetingSheet(facts, day) {
  const earlier = submittedMeetings(facts.meetings).filter((meeting) => meeting.date <= day);
  const lastAsked = earlier.at(-1)?.date ?? monthsAfter(day, -1);
  const arrears = savingsArrears(earlier);
  const accountsByBorrower = groupBy(openLoanAccounts(facts, day), (account) => account.loan.borrower_id);
  return inRegisterOrder(facts.parties).map((party) => {
    const accounts = accountsByBorrower.get(party.id) ?? [];
    const dueBy = (limit) => roundUpToRupee(sumBy(accounts, (account) => amountDue(account, day, limit)));
    return {
      party,
      expected: isFederation(facts.cbo) ? party.formation_date <= day : isMemberOn(party, day),
      savings_arrears: arrears.get(party.id) ?? 0,
      accounts,
      repayment_due: dueBy(day),
      repayment_arrears: dueBy(lastAsked),
    };
  });
}

export const savingsDue = (sheetLine, savingRate) =>
  sheetLine.expected ? roundUpToRupee(savingRate + sheetLine.savings_arrears) : 0;

/** What a form says to a repayment above the payoff. The gate allows it, since two phones may each have taken cash. */
export function overpaymentProblem({ accounts, day, amount }, fieldName) {
  if (!(amount > 0)) return false;
  if (accounts.length === 0) return problem("REPAYMENT_WITHOUT_LOAN", fieldName);
  const most = mostRepayable(accounts, day);
  return amount > most && problem("REPAYMENT_TOO_LARGE", fieldName, { max: formatAmount(most) });
}

/** The cells that look like a slipped digit, as `{ party, column, amount }`. */
export function unusualAmounts(meeting, sheet) {
  const saved = meeting.entries.map((line) => line.savings).filter((amount) => amount > 0);
  const usual = meeting.saving_rate || saved.sort((a, b) => a - b)[Math.floor((saved.length - 1) / 2)];
  return meeting.entries.flatMap((line) => {
    const { party, accounts, savings_arrears, repayment_due } = sheet.find((each) => each.party.id === partyOf(line));
    const instalment = sumBy(accounts, (account) => loanTerms(account.loan).instalment);
    const isFar = {
      savings: line.savings >= usual * FAR_TIMES + savings_arrears || line.savings * FAR_TIMES < usual,
      repayment:
        line.repayment >= Math.max(instalment * FAR_TIMES, repayment_due + 1) &&
        line.repayment < mostRepayable(accounts, meeting.date),
      fine: line.fine >= usual * FAR_TIMES,
    };
    return Object.keys(isFar)
      .filter((column) => line[column] > 0 && isFar[column])
      .map((column) => ({ party, column, amount: line[column] }));
  });
}
