import { stableId } from "../values/index.js";

/** Two lines for each posting, each with its `account`, `debit` and `credit`, and the posting's source. */
export const ledgerLines = (postings) =>
  postings.flatMap(({ debit, credit, amount, ...source }) => [
    { ...source, account: debit, debit: amount, credit: 0 },
    { ...source, account: credit, debit: 0, credit: amount },
  ]);

/** The books as the API gives them. Computed rows get ids that are the same wherever they are computed. */
export function publishedBooks(books) {
  const { cbo_id, as_of, balances, par30 } = books;
  const linesSeen = new Map();
  const ledger_entries = ledgerLines(books.postings).map((line) => {
    const number = (linesSeen.get(line.source_id) ?? 0) + 1;
    linesSeen.set(line.source_id, number);
    return { id: stableId("ledger", cbo_id, line.source_id, number), cbo_id, ...line };
  });
  const repayments = books.repayments.map((part) => ({
    id: part.meeting_id ? stableId("repayment", part.meeting_id, part.loan_id) : part.source_id,
    ...part,
  }));
  return { as_of, ledger_entries, loans: [...books.loans, ...books.borrowings], repayments, par30, balances };
}
