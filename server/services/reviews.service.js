import {
  loadClashes,
  loadReview,
  loadReviewedProfile,
  loadReviewQueue,
  refusal,
  reviewStamp,
} from "@cooperative-erp/domain";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

const scopeOf = ({ actor, block }) => ({ blockId: block.id, actor });

export const duplicatesOf = (ctx, scope, cboId) => loadClashes(readView(ctx, scopeOf(scope)), cboId, ctx.today());

export const reviewQueueOf = (ctx, scope) => loadReviewQueue(readView(ctx, scopeOf(scope)), ctx.today());

export async function reviewOf(ctx, scope, cboId) {
  const view = readView(ctx, scopeOf(scope));
  return loadReview(view, await view.get("cbos", cboId), { actor: scope.actor, today: ctx.today() });
}

/** Approves or returns a profile, provided that it is still the one that the reviewer was shown. */
export const decideReview = (ctx, scope, cboId, { status, reason, fields, seen }) =>
  writeRecords(ctx, scopeOf(scope), async (tx) => {
    const cbo = await tx.view.get("cbos", cboId);
    const isAsSeen = cbo?.status === "submitted" && reviewStamp(await loadReviewedProfile(tx.view, cbo)) === seen;
    if (!isAsSeen) throw refusal("REVIEW_OUT_OF_DATE");
    const isReturned = status === "returned";
    return tx.save("cbos", {
      ...cbo,
      status,
      return_reason: isReturned ? reason : null,
      return_fields: isReturned ? fields : null,
    });
  });
