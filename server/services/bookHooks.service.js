// Puts on the supervisors' task lists what the books need from them.
import {
  buildBooks,
  formatAmount,
  lenderOf,
  loadBookFacts,
  loanHome,
  stableId,
  withTaskStatus,
} from "@cooperative-erp/domain";

/** Keeps one task on `subject` for each supervisor: open while there is a `title`, done once there is none. */
async function keepSupervisorTasks(tx, { subject, title, exceptId, cboId }) {
  const supervisors = (await tx.view.list("users")).filter(
    ({ id, role, active }) => role === "supervisor" && active && id !== exceptId,
  );
  for (const { id: assignee_id } of supervisors) {
    const id = stableId("task", subject, assignee_id);
    const task = await tx.view.get("tasks", id);
    if (title && title !== task?.title)
      await tx.put("tasks", { id, assignee_id, title, kind: "other", target_type: "cbo_loans", target_id: cboId });
    if (!title && task && task.status !== "done") await tx.put("tasks", withTaskStatus(task, "done", tx.today));
  }
}

const lenderOfLoan = async (view, loan) => lenderOf(loan, await loanHome(loan, view), view);

export async function askForDecision({ row, before, tx }) {
  const loan = row ?? before;
  if (loan.status !== "applied" && before?.status !== "applied") return;
  const lender = await lenderOfLoan(tx.view, loan);
  if (lender.practice_owner_id) return;
  const title = row?.status === "applied" && `Decide a loan of ${formatAmount(loan.amount)}: ${lender.name}`;
  await keepSupervisorTasks(tx, { subject: loan.id, title, exceptId: loan.created_by, cboId: lender.id });
}

async function reportExcess(tx, cboId) {
  const facts = await loadBookFacts(tx.view, cboId);
  if (!facts || facts.cbo.practice_owner_id) return;
  const excess = buildBooks(facts, tx.today).balances.unallocated_receipts;
  const title = excess > 0 && `Settle ${formatAmount(excess)} repaid beyond what was owed: ${facts.cbo.name}`;
  await keepSupervisorTasks(tx, { subject: `excess/${cboId}`, title, cboId });
}

const BEARS_ON_EXCESS = {
  meetings: (row) => row.status === "submitted" && row.entries.some((line) => line.repayment > 0),
  repayments: () => true,
  vouchers: (row) => row.kind === "excess_refunded",
};

/** The books are worked out once for a push, however many of a CBO's meetings it brings. */
export async function watchForExcess({ table, row, before, tx }) {
  const changed = [row, before].find((each) => each && BEARS_ON_EXCESS[table](each));
  if (!changed) return;
  const cboId = changed.cbo_id ?? (await lenderOfLoan(tx.view, await tx.view.get("loans", changed.loan_id))).id;
  tx.beforeStoring(`excess/${cboId}`, () => reportExcess(tx, cboId));
}
