import { api } from "../../services/api/client";
import { refreshRemote, useRemoteQuery } from "../records";
import { getSession } from "../session";
import { syncNow, useSyncStatus } from "../sync";

/** Request options that name the block an admin is working in. */
export const inBlock = () => ({ params: { block: getSession().blockId } });

/** Asks the server again after each sync, showing the last answer meanwhile. */
export function useSyncedRemote(key, path, options) {
  const { lastSyncedAt } = useSyncStatus();
  return useRemoteQuery([...key, lastSyncedAt], () => api.get(path, inBlock()), {
    placeholderData: (previous) => previous,
    gcTime: 0,
    ...options,
  });
}

export const useReviewQueue = () => useSyncedRemote(["reviews"], "/reviews");

/** Does not refresh by itself: the decision must be about what is on the screen. */
export const useReview = (cboId) =>
  useRemoteQuery(["review", cboId], () => api.get(`/reviews/${cboId}`, inBlock()), {
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

/** Brings the result of a call to the server onto the device. If that fails, the next sync does it. */
export const catchUp = () => syncNow().catch(() => {});

/** `decision` is `{ status: "approved" }` or `{ status: "returned", reason, fields }`. */
export async function decideReview({ cbo, seen }, decision) {
  try {
    await api.post(`/reviews/${cbo.id}`, { ...decision, seen }, inBlock());
  } catch (error) {
    if (error.code === "REVIEW_OUT_OF_DATE") await refreshRemote(["review", cbo.id]);
    throw error;
  }
  await Promise.all([refreshRemote(["reviews"]), catchUp()]);
}
