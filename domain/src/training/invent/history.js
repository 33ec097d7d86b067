// Plays out one CBO's monthly meetings, keeping count of its money so that no balance goes below zero.
import { isFederation, partyField } from "../../books/parties.js";
import { amountDue, applyPayment, openAccount, payoff } from "../../loans/loanAccount.js";
import { roundUpToRupee, sumBy } from "../../values/index.js";
import { LENDING_RATES } from "./world.js";

const PURPOSES = ["Goats", "Seeds and manure", "Sewing machine", "School fees", "Grocery shop", "Medical costs"];
const LOAN_RUPEES = { SHG: [3000, 12_000, 500], VO: [15_000, 30_000, 5000], CLF: [30_000, 50_000, 5000] };
const OPENING_BANK_RUPEES = { SHG: [9000, 16_000], VO: [60_000, 90_000], CLF: [200_000, 300_000] };
const CASH_KEPT = 50_000;
const BANK_KEPT = 500_000;
const FINE = 1000;

/** A CBO with its `parties`, opened by a cut-off. Its `longLoan` has two years to run. */
export function openBooks(world, cbo, parties, date) {
  const { random } = world;
  const purse = { cash: random.rupees(300, 900), bank: random.rupees(...OPENING_BANK_RUPEES[cbo.type]) };
  const grants = isFederation(cbo) ? purse.bank - (purse.bank % 5_000_000) : 1_500_000;
  world.add("cut_offs", world.inventCutOff(cbo, parties, date, { ...purse, grants }));
  const loans = random.sample(parties, isFederation(cbo) ? 1 : 3).map((party, place) => {
    const amount = random.rupees(...LOAN_RUPEES[cbo.type]);
    return world.add("loans", world.inventRunningLoan(cbo, party, { date, amount, months: place === 0 ? 24 : 8 }));
  });
  const accounts = new Map(loans.map((loan) => [loan.borrower_id, openAccount(loan)]));
  return { cbo, parties, purse, accounts, longLoan: loans[0] };
}

function repay({ accounts }, party, date, atMost) {
  const account = accounts.get(party.id);
  const amount = account ? Math.min(roundUpToRupee(amountDue(account, date)), atMost) : 0;
  if (amount <= 0) return 0;
  const { after } = applyPayment(account, date, Math.min(amount, payoff(account, date)));
  if (after.outstanding > 0) accounts.set(party.id, after);
  else accounts.delete(party.id);
  return amount;
}

function memberLine({ random }, books, member, { date, defaulterId }) {
  if (random.chance(8)) return { present: false };
  const repayment = member.id === defaulterId ? 0 : repay(books, member, date, Infinity);
  return { present: true, savings: books.cbo.savings_amount, repayment, ...(random.chance(4) && { fine: FINE }) };
}

/** A member CBO pays from its bank account, as far as that goes. */
function cboLine(_world, books, child, { date, purses }) {
  const purse = purses.get(child.id);
  const savings = purse.bank >= books.cbo.savings_amount ? books.cbo.savings_amount : 0;
  const repayment = repay(books, child, date, purse.bank - savings);
  purse.bank -= savings + repayment;
  return { present: true, savings, repayment };
}

function spendAndBank({ random }, { purse }) {
  const expense = random.chance(40) ? random.rupees(20, 150, 5) : 0;
  const spent = expense <= purse.cash ? expense : 0;
  const banked = Math.max(0, Math.floor((purse.cash - spent - CASH_KEPT) / 10_000) * 10_000);
  purse.cash -= spent + banked;
  purse.bank += banked;
  return [
    { kind: "expense", amount: spent, note: "Stationery" },
    { kind: "bank_deposit", amount: banked },
  ].filter(({ amount }) => amount > 0);
}

function lend(world, { cbo, parties, purse, accounts }, meeting, { product, purses }) {
  const { random } = world;
  const borrower = random.pick(parties);
  const amount = Math.min(random.rupees(...LOAN_RUPEES[cbo.type]), product.max_amount);
  if (accounts.has(borrower.id) || amount > purse.bank - BANK_KEPT || !random.chance(isFederation(cbo) ? 30 : 80))
    return;
  const application = {
    id: world.nextId(),
    borrower_type: isFederation(cbo) ? "cbo" : "member",
    borrower_id: borrower.id,
    product_id: product.id,
    amount,
    rate_pct: LENDING_RATES[cbo.type],
    term_months: Math.min(random.pick([6, 10, 12]), product.max_term_months),
    purpose: isFederation(cbo) ? "Lending to members" : random.pick(PURPOSES),
    applied_on: meeting.date,
  };
  for (const status of ["applied", "approved"]) world.add("loans", { ...application, status });
  const payout = { status: "disbursed", disbursed_on: meeting.date, mode: "bank", payout_meeting_id: meeting.id };
  accounts.set(borrower.id, openAccount(world.add("loans", { ...application, ...payout })));
  purse.bank -= amount;
  if (isFederation(cbo)) purses.get(borrower.id).bank += amount;
}

/** `setting` is `{ date, product, purses, defaulterId }`. Without a loan product no new loan is given. */
export function holdMeeting(world, books, setting) {
  const { cbo, parties, purse } = books;
  const [lineOf, mode] = isFederation(cbo) ? [cboLine, "bank"] : [memberLine, "cash"];
  const entries = parties.map((party) => ({ [partyField(cbo)]: party.id, ...lineOf(world, books, party, setting) }));
  purse[mode] += sumBy(entries, ({ savings = 0, repayment = 0, fine = 0 }) => savings + repayment + fine);
  const meeting = world.add("meetings", {
    id: world.nextId(),
    cbo_id: cbo.id,
    type: cbo.type,
    status: "submitted",
    date: setting.date,
    entered_on: setting.date,
    place: cbo.village,
    mode,
    saving_rate: cbo.savings_amount,
    entries,
    vouchers: spendAndBank(world, books),
  });
  if (setting.product) lend(world, books, meeting, setting);
}
