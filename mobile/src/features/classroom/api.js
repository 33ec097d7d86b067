// What a trainer asks of the server. Each change syncs first, so that the server has the batch as she sees it,
// and again after, so that her device has the result.
import { api } from "../../services/api/client";
import { refreshRemote } from "../records";
import { getSession } from "../session";
import { syncNow } from "../sync";

const inBlock = () => ({ params: { block: getSession().blockId } });

async function inStep(call) {
  await syncNow();
  const answer = await call();
  // The change is made. If this sync fails, the next one brings it.
  await syncNow().catch(() => {});
  refreshRemote(["trainees"]);
  return answer;
}

const sendRoster = (batchId, trainees, preview) =>
  api.post(
    `/batches/${batchId}/trainees`,
    { trainees: trainees.map(({ name, phone }) => ({ name, phone })), preview },
    inBlock(),
  );

/** For each of `trainees`, in order: the `outcome` that adding her would have, or the `problem`. */
export async function previewRoster(batchId, trainees) {
  await syncNow();
  return sendRoster(batchId, trainees, true);
}

export const addTrainees = (batchId, trainees) => inStep(() => sendRoster(batchId, trainees, false));

export const unseatTrainee = (userId) => inStep(() => api.delete(`/trainees/${userId}/seat`, inBlock()));

export const issuePracticeSet = (userId) => api.post(`/trainees/${userId}/practice-set`, {}, inBlock());

export const resetTrainee = (userId) =>
  inStep(() => api.post(`/trainees/${userId}/reset`, { confirm: true }, inBlock()));

export const issueSlips = (userIds) => api.post("/auth/slips", { user_ids: userIds });

export const fetchTrainees = () => api.get("/trainees", inBlock());

export const fetchRoom = () => api.get("/classroom");

export const fetchResetPreview = (blockId) => api.get(`/blocks/${blockId}/reset`);

export const resetBlock = (blockId) => inStep(() => api.post(`/blocks/${blockId}/reset`, { confirm: true }));

export const undoBlockReset = (blockId) => inStep(() => api.post(`/blocks/${blockId}/reset/undo`, { confirm: true }));
