/** The chart of accounts, in the order of a trial balance, each with its kind. */
export const ACCOUNTS = {
  cash: "asset",
  bank: "asset",
  loans_given: "asset",
  federation_savings: "asset",
  unallocated_payments: "asset",
  savings_held: "liability",
  federation_loan: "liability",
  bank_loan: "liability",
  unallocated_receipts: "liability",
  share_capital: "fund",
  grants: "fund",
  surplus: "fund",
  interest_income: "income",
  bank_interest: "income",
  fines_and_fees: "income",
  rounding: "income",
  interest_paid: "expense",
  honorarium: "expense",
  other_costs: "expense",
};

const growsByDebit = (account) => ACCOUNTS[account] === "asset" || ACCOUNTS[account] === "expense";

/** Keeps each account's balance as people read it: savings held of 100 is 100, not -100. */
export function addToBalances(balances, { debit, credit, amount }) {
  balances[debit] += growsByDebit(debit) ? amount : -amount;
  balances[credit] += growsByDebit(credit) ? -amount : amount;
}

export function balancesOf(postings) {
  const balances = Object.fromEntries(Object.keys(ACCOUNTS).map((account) => [account, 0]));
  for (const posting of postings) addToBalances(balances, posting);
  return balances;
}

export function trialBalanceOf(balances) {
  const trial = { rows: [], debit: 0, credit: 0 };
  for (const [account, balance] of Object.entries(balances)) {
    if (balance === 0) continue;
    const side = growsByDebit(account) === balance > 0 ? "debit" : "credit";
    trial.rows.push({ account, kind: ACCOUNTS[account], debit: 0, credit: 0, [side]: Math.abs(balance) });
    trial[side] += Math.abs(balance);
  }
  return trial;
}
