// What follows on the server from a change to a profile or a meeting, whichever client made it.
import {
  endedOn,
  followedStatus,
  loadPostsOf,
  loadReviewedProfile,
  needsNewReview,
  withTaskStatus,
} from "@cooperative-erp/domain";

const hasMoved = ({ row, before }) => row && row.status !== before?.status;

/** Any of the block's tasks may follow a profile. A meeting finishes only those of whoever recorded it. */
export async function followWithTasks(change) {
  const { table, row, tx } = change;
  if (!hasMoved(change) || row.status === "draft") return;
  for (const task of await tx.view.list("tasks", table === "cbos" ? undefined : tx.actor.id)) {
    const status = followedStatus(task, table, row);
    if (!status || status === task.status) continue;
    // She may have ticked the task herself while offline, which should not then be a conflict.
    const keepVersion = task.assignee_id === tx.actor.id;
    await tx.put("tasks", withTaskStatus(task, status, tx.today), { keepVersion });
  }
}

export async function keepApprovedProfile(change) {
  const { row, tx } = change;
  if (!hasMoved(change) || row.status !== "approved") return;
  await tx.put("profile_approvals", { id: row.id, profile: await loadReviewedProfile(tx.view, row) });
}

async function reopenReview(tx, cboId) {
  const cbo = await tx.view.get("cbos", cboId);
  if (cbo?.status === "approved") await tx.put("cbos", { ...cbo, status: "submitted" });
}

export async function reviewAgainIfChanged({ table, row, before, tx }) {
  if (needsNewReview(table, before, row)) await reopenReview(tx, (row ?? before).cbo_id);
}

/** Her posts end when she leaves, in federations that the writer does not work on too. */
export async function endPostsOnLeaving({ row, before, tx }) {
  if (!row?.left_on || before?.left_on) return;
  for (const bearer of endedOn(row.left_on, await loadPostsOf(tx.view, row))) {
    await tx.put("office_bearers", bearer, { keepVersion: await tx.view.reaches(bearer.cbo_id) });
    await reopenReview(tx, bearer.cbo_id);
  }
}
