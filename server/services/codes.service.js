// One-time codes. There is no SMS service: a code reaches its owner through someone above her, or on a printed slip.
import { randomUUID, timingSafeEqual } from "node:crypto";
import { indexById } from "@cooperative-erp/domain";
import { countAttempt, deleteCodes, findCodes, forgetAttempts, putCodes } from "../repos/signIn.repo.js";
import { findUser, findUsers } from "../repos/users.repo.js";
import { ApiError } from "../utils/apiError.js";

const MINUTE = 60_000;
const LIFETIMES = { asked: 10 * MINUTE, slip: 3 * 24 * 60 * MINUTE };
const TRIES_PER_CODE = 5;
// Requests and guesses together, for known and unknown phones alike.
const ATTEMPTS_PER_PHONE = 20;
const ATTEMPT_WINDOW = 10 * MINUTE;

const digitsOf = (ctx, { nonce }) => String(ctx.keys.derive("code", nonce).readUIntBE(0, 6) % 1e6).padStart(6, "0");

const newCode = (ctx, user, kind) => ({
  user_id: user.id,
  kind,
  nonce: randomUUID(),
  tries: 0,
  expires_at: ctx.config.now() + LIFETIMES[kind],
});

const liveCodes = async (ctx, userIds, transaction) =>
  (await findCodes(ctx.db, userIds, ctx.config.now(), transaction)).filter(({ tries }) => tries < TRIES_PER_CODE);

const shownAs = (ctx, { id, name, phone, role, block_id }, code) => ({
  user_id: id,
  name,
  phone,
  role,
  block_id,
  code: digitsOf(ctx, code),
  expires_at: new Date(code.expires_at).toISOString(),
});

/** Counts an attempt, then runs `work` if the phone is an active user's. */
const attempt = (ctx, phone, work) =>
  ctx.db.transact(async (transaction) => {
    const count = await countAttempt(ctx.db, { phone, now: ctx.config.now(), windowMs: ATTEMPT_WINDOW }, transaction);
    if (count > ATTEMPTS_PER_PHONE && !ctx.config.standIn) throw new ApiError(429, "TOO_MANY_TRIES");
    const user = await findUser(ctx.db, { phone, active: true }, transaction);
    return user && work(user, await liveCodes(ctx, [user.id], transaction), transaction);
  });

export async function requestCode(ctx, phone) {
  const issued = await attempt(ctx, phone, async (user, codes, transaction) => {
    // Asking twice keeps the code that her supervisor may already be reading out.
    const code = codes.find(({ kind }) => kind === "asked") ?? newCode(ctx, user, "asked");
    await putCodes(ctx.db, [code], transaction);
    return { user, code };
  });
  if (issued && !ctx.config.standIn && (issued.user.role === "admin" || issued.user.sample)) {
    ctx.config.log(`Sign-in code for ${issued.user.name} (${phone}): ${digitsOf(ctx, issued.code)}`);
  }
}

/** Uses up a code, and gives its owner; or nothing, if the code is wrong. */
export const redeemCode = (ctx, phone, typed) =>
  attempt(ctx, phone, async (user, codes, transaction) => {
    const isTyped = (code) =>
      /^\d{6}$/.test(typed) && timingSafeEqual(Buffer.from(typed), Buffer.from(digitsOf(ctx, code)));
    const match = codes.find(isTyped);
    if (!match) {
      const tried = codes.map((code) => ({ ...code, tries: code.tries + 1 }));
      await putCodes(ctx.db, tried, transaction);
      return undefined;
    }
    await deleteCodes(ctx.db, { user_id: user.id, kind: [match.kind, "asked"] }, transaction);
    await forgetAttempts(ctx.db, phone, transaction);
    return user;
  });

/** A supervisor answers for her block's trainees, and an admin for all who are not admins. */
const inCareOf = (actor) =>
  actor.role === "admin"
    ? { role: ["trainee", "supervisor"], active: true }
    : { role: "trainee", block_id: actor.block_id, active: true };

export async function listAskedCodes(ctx, actor) {
  const users = indexById(await findUsers(ctx.db, inCareOf(actor)));
  return (await liveCodes(ctx, [...users.keys()]))
    .filter(({ kind }) => kind === "asked")
    .sort((a, b) => b.expires_at - a.expires_at)
    .map((code) => shownAs(ctx, users.get(code.user_id), code));
}

/** A new slip for each user, which voids her last. */
export const issueSlips = (ctx, actor, userIds) =>
  ctx.db.transact(async (transaction) => {
    const users = await findUsers(ctx.db, { ...inCareOf(actor), id: userIds }, transaction);
    if (users.length < new Set(userIds).size) throw new ApiError(403, "FORBIDDEN");
    const codes = users.map((user) => newCode(ctx, user, "slip"));
    await putCodes(ctx.db, codes, transaction);
    return users.map((user, index) => shownAs(ctx, user, codes[index]));
  });
