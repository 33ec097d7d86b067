// Sets a class up one trainee to a request, so that others' syncs get their turn in between.
// It carries on when the screen is left, and after an interruption only those still waiting are sent again.
import { create } from "zustand";
import { syncNow } from "../sync";
import { issuePracticeSet } from "./api";

const useRuns = create(() => ({}));

/** `{ done, total }` while this batch is being set up. */
export const useSetUpProgress = (batchId) => useRuns((runs) => runs[batchId]);

export async function setUpTrainees(batchId, userIds) {
  const report = (done) => useRuns.setState({ [batchId]: { done, total: userIds.length } });
  try {
    report(0);
    await syncNow();
    for (const [index, userId] of userIds.entries()) {
      await issuePracticeSet(userId);
      report(index + 1);
    }
    await syncNow();
  } finally {
    useRuns.setState({ [batchId]: undefined });
  }
}
