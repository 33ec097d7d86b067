import { accountOn } from "../loans/loanHistory.js";
import { loanPosition, portfolioOf } from "../loans/loanPosition.js";
import { addToBalances, balancesOf, trialBalanceOf } from "./accounts.js";
import { journalOf } from "./journal.js";

const accountsOn = ({ histories }, day) =>
  [...histories.values()].map((history) => accountOn(history, day)).filter(Boolean);

const positionsOn = ({ loans, histories }, day) =>
  loans.map((loan) => loanPosition(loan, accountOn(histories.get(loan.id), day), day));

const repaymentsUpTo = ({ applied }, day) =>
  applied
    .filter(({ payment }) => payment.date <= day)
    .flatMap(({ payment: { date, meeting_id = null, source_type, source_id }, parts }) =>
      parts.map(({ principal, interest, after: { loan, outstanding } }) => {
        return { loan_id: loan.id, date, principal, interest, outstanding, meeting_id, source_type, source_id };
      }),
    );

function savingsByParty(postings) {
  const savings = new Map();
  for (const { debit, credit, amount, party_id } of postings) {
    const change = credit === "savings_held" ? amount : debit === "savings_held" ? -amount : 0;
    if (change !== 0) savings.set(party_id, (savings.get(party_id) ?? 0) + change);
  }
  return savings;
}

/**
 * A CBO's books at the end of the day `asOf`.
 *
 * - `postings`: see postings.js; `ledgerLines` turns them into debit and credit lines.
 * - `balances`: by account, positive on the account's usual side. `trial_balance`: `{ rows, debit, credit }`.
 * - `savings`: a Map from each member or member CBO to the savings held for it.
 * - `loans` it gives and `borrowings` from its federation, each with `outstanding`, `due` and `days_overdue`.
 * - `repayments` on both, with `principal` and `interest`.
 * - `outstanding`, `at_risk` and `par30`, of the loans it gives.
 */
export function buildBooks(facts, asOf) {
  const journal = journalOf(facts);
  const postings = journal.postings.filter((posting) => posting.date <= asOf);
  const balances = balancesOf(postings);
  return {
    cbo_id: facts.cbo.id,
    as_of: asOf,
    postings,
    balances,
    trial_balance: trialBalanceOf(balances),
    savings: savingsByParty(postings),
    loans: positionsOn(journal.given, asOf),
    borrowings: positionsOn(journal.taken, asOf),
    repayments: [...repaymentsUpTo(journal.given, asOf), ...repaymentsUpTo(journal.taken, asOf)],
    ...portfolioOf(accountsOn(journal.given, asOf), asOf),
  };
}

/** `{ day, balances, outstanding, at_risk, par30 }` for each of `days`, in ascending order, in one pass. */
export function bookSeries(facts, days) {
  const { postings, given } = journalOf(facts);
  const balances = balancesOf([]);
  let next = 0;
  return days.map((day) => {
    for (; postings[next]?.date <= day; next += 1) addToBalances(balances, postings[next]);
    return { day, balances: { ...balances }, ...portfolioOf(accountsOn(given, day), day) };
  });
}

/** The accounts of the loans, given or taken, that are open at the end of `day`. */
export function openLoanAccounts(facts, day) {
  const { given, taken } = journalOf(facts);
  return [...accountsOn(given, day), ...accountsOn(taken, day)].filter((account) => account.outstanding > 0);
}
