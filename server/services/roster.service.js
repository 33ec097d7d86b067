import { MAX_BATCH_TRAINEES, problem, refusal, seatId } from "@cooperative-erp/domain";
import { ApiError } from "../utils/apiError.js";
import { writeRecords } from "./records.service.js";
import { createUser, listUsers } from "./users.service.js";

/** What adding someone would do. The answer never names a person outside the block's trainees. */
function planFor(user, { blockId, batchId, batchOf }) {
  if (!user) return { outcome: "created" };
  if (user.role !== "trainee" || user.block_id !== blockId) return { problem: problem("ROSTER_NOT_A_TRAINEE") };
  if (!user.active) return { problem: problem("ROSTER_ACCOUNT_INACTIVE") };
  const outcome = batchOf.has(user.id) ? (batchOf.get(user.id) === batchId ? "stayed" : "moved") : "joined";
  return { outcome, user_id: user.id, known_as: user.name };
}

/** Seats `trainees` in a batch, making accounts for new numbers. Gives each one's `outcome` or `problem`, in order. */
export const seatTrainees = (ctx, { blockId, actor }, batchId, { trainees, preview }) =>
  writeRecords(ctx, { blockId, actor }, async (tx) => {
    if (!(await tx.view.get("batches", batchId))) throw new ApiError(404, "NOT_FOUND");
    const users = await listUsers(ctx, { phone: trainees.map(({ phone }) => phone) }, tx);
    const byPhone = new Map(users.map((user) => [user.phone, user]));
    const seats = await tx.view.list("seats");
    const batchOf = new Map(seats.map((seat) => [seat.user_id, seat.batch_id]));
    const plans = trainees.map(({ phone }) => planFor(byPhone.get(phone), { blockId, batchId, batchOf }));

    const isArriving = ({ outcome }) => outcome !== undefined && outcome !== "stayed";
    const size = seats.filter((seat) => seat.batch_id === batchId).length + plans.filter(isArriving).length;
    if (size > MAX_BATCH_TRAINEES) throw refusal("BATCH_FULL", undefined, { max: MAX_BATCH_TRAINEES });
    if (preview) return plans;

    for (const [index, plan] of plans.entries()) {
      if (!isArriving(plan)) continue;
      plan.user_id ??= (await createUser(ctx, { ...trainees[index], role: "trainee" }, tx)).id;
      await tx.put("seats", { id: seatId(plan.user_id), user_id: plan.user_id, batch_id: batchId });
    }
    return plans;
  });

export const unseatTrainee = (ctx, scope, userId) =>
  writeRecords(ctx, scope, (tx) => tx.remove("seats", seatId(userId)));
