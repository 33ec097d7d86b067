import { stableId } from "../values/index.js";

/** Two lines for each posting, each with its `account`, `debit` and `credit`, and the posting's source. */
export const ledgerLines = (postings) =>
  postings.flatMap(({ debit, credit, amount, ...source }) => [
    { ...source, account: debit, debit: amount, credit: 0 },
    { ...source, account: credit, debit: 0, credit: amount },
  ]);

/** A line's id is its source's hash ending in its number: a hash for each line took most of a request's time. */
function lineIds(cboId) {
  const sources = new Map();
  return (sourceId) => {
    if (!sources.has(sourceId))
      sources.set(sourceId, { stem: stableId("ledger", cboId, sourceId).slice(0, -5), count: 0 });
    const source = sources.get(sourceId);
    source.count += 1;
    return source.stem + source.count.toString(16).padStart(5, "0");
  };
}

/** The books as the API gives them. Computed rows get ids that are the same wherever they are computed. */
export function publishedBooks(books) {
  const { cbo_id, as_of, balances, par30 } = books;
  const nextId = lineIds(cbo_id);
  const ledger_entries = ledgerLines(books.postings).map((line) => ({ id: nextId(line.source_id), cbo_id, ...line }));
  const repayments = books.repayments.map((part) => ({
    id: part.meeting_id ? stableId("repayment", part.meeting_id, part.loan_id) : part.source_id,
    ...part,
  }));
  return { as_of, ledger_entries, loans: [...books.loans, ...books.borrowings], repayments, par30, balances };
}
