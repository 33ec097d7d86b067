// The registers that a bookkeeper would otherwise write by hand.
import { inRegisterOrder } from "../profiles/membership.js";
import { groupBy, sumBy } from "../values/index.js";
import { addToBalances, balancesOf } from "./accounts.js";
import { MONEY_MODES } from "./bookRules.js";
import { journalOf, submittedMeetings } from "./journal.js";
import { partyOf } from "./parties.js";

const change = ({ debit, credit, amount }, account) => (debit === account ? amount : credit === account ? -amount : 0);

/** Cash or bank from `from` to `to`: `{ opening, rows, received, paid, closing }`; a row is a posting with its balance. */
export function cashBook(facts, account, { from, to }) {
  const postings = journalOf(facts).postings.filter((posting) => posting.date <= to && change(posting, account) !== 0);
  const opening = sumBy(postings, (posting) => (posting.date < from ? change(posting, account) : 0));
  let balance = opening;
  const rows = postings
    .filter((posting) => posting.date >= from)
    .map((posting) => {
      const amount = change(posting, account);
      balance += amount;
      return { ...posting, received: Math.max(amount, 0), paid: Math.max(-amount, 0), balance };
    });
  const [received, paid] = [sumBy(rows, (row) => row.received), sumBy(rows, (row) => row.paid)];
  return { opening, rows, received, paid, closing: balance };
}

/** A party's dealings, a row for each day: `amounts` by kind of posting, then her `savings` and `loan` balances. */
export function passbook(facts, partyId) {
  const postings = journalOf(facts).postings.filter((posting) => posting.party_id === partyId);
  const balances = balancesOf([]);
  return [...groupBy(postings, (posting) => posting.date)].map(([date, ofDay]) => {
    const amounts = {};
    for (const posting of ofDay) {
      addToBalances(balances, posting);
      amounts[posting.kind] = (amounts[posting.kind] ?? 0) + posting.amount;
    }
    return { date, amounts, savings: balances.savings_held, loan: balances.loans_given };
  });
}

/** The period's `meetings`, and for each party who had a line in one, her line in each. */
export function attendanceRegister(facts, { from, to }) {
  const meetings = submittedMeetings(facts.meetings).filter(({ date }) => from <= date && date <= to);
  const linesByParty = meetings.map(({ entries }) => new Map(entries.map((line) => [partyOf(line), line])));
  const rows = inRegisterOrder(facts.parties)
    .map((party) => ({ party, lines: linesByParty.map((lines) => lines.get(party.id)) }))
    .filter(({ lines }) => lines.some(Boolean));
  return { meetings, rows };
}

/** Cash or bank, where the postings that `isNew` picks out leave it below zero, on their day or later. */
export function overdrawnAccounts(facts, isNew) {
  const { postings } = journalOf(facts);
  const added = postings.filter(isNew);
  return MONEY_MODES.flatMap((account) => {
    if (!added.some((posting) => posting.credit === account)) return [];
    let [balance, lowest] = [0, 0];
    postings.forEach((posting, index) => {
      balance += change(posting, account);
      const endsDay = postings[index + 1]?.date !== posting.date;
      if (endsDay && posting.date >= added[0].date) lowest = Math.min(lowest, balance);
    });
    return lowest < 0 ? { account, balance: lowest } : [];
  });
}
