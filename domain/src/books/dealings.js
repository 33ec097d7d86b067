// What the books say about whether a member may be deleted or may leave, and whether a CBO may change federation.
import { buildBooks } from "./buildBooks.js";
import { loadBookFacts } from "./facts.js";
import { hasMoney, namesParty, partyOf } from "./parties.js";

const loadRegisters = async (view, cboId) => [
  ...(await view.list("meetings", cboId)),
  ...(await view.list("cut_offs", cboId)),
];

const hasBorrowed = async (view, home, borrowerId) =>
  (await view.list("loans", home)).some((loan) => loan.borrower_id === borrowerId);

/** Whether any meeting, the cut-off or a loan names this member. */
export const hasTransactions = async (view, { id, cbo_id }) =>
  (await loadRegisters(view, cbo_id)).some((record) => namesParty(record, id)) || hasBorrowed(view, cbo_id, id);

/** Whether this member still owes on a loan, or has one waiting to be decided or paid out. */
export async function hasOpenLoans(view, { id, cbo_id }, today) {
  if (!(await hasBorrowed(view, cbo_id, id))) return false;
  const { loans } = buildBooks(await loadBookFacts(view, cbo_id), today);
  return loans.some((loan) => loan.borrower_id === id && loan.status !== "closed" && loan.status !== "rejected");
}

/** Whether money ties this CBO to its parent. Its books are read from the parent's records, so it must then stay. */
export async function hasParentDealings(view, { id, parent_id }) {
  if (!parent_id) return false;
  const lines = (await loadRegisters(view, parent_id)).flatMap((record) => record.entries);
  return lines.some((line) => partyOf(line) === id && hasMoney(line)) || hasBorrowed(view, id, id);
}
