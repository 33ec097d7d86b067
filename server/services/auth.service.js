import { isId } from "@cooperative-erp/domain";
import bcrypt from "bcryptjs";
import jwt from "jsonwebtoken";
import { findBlock } from "../repos/blocks.repo.js";
import { findUserWithBlock } from "../repos/users.repo.js";
import { ApiError } from "../utils/apiError.js";
import { redeemCode } from "./codes.service.js";
import { admitToStandIn, STAND_IN_CODE } from "./standIn.service.js";

const TOKEN_SECONDS = 30 * 24 * 60 * 60;
const SALT_BYTES = 16;
// Phones hash ID numbers without a JIT, where a higher cost takes seconds.
const SALT_PREFIX = "$2b$06$";

const nowInSeconds = (ctx) => Math.floor(ctx.config.now() / 1000);

/** The bcrypt salt with which a block's ID numbers are hashed. */
export const idSaltOf = (ctx, blockId) =>
  SALT_PREFIX + bcrypt.encodeBase64(ctx.keys.derive("id-salt", blockId), SALT_BYTES);

export function sessionFor(ctx, { user, block }) {
  const [iat, exp] = [nowInSeconds(ctx), nowInSeconds(ctx) + TOKEN_SECONDS];
  return {
    token: jwt.sign({ sub: user.id, iat, exp }, ctx.keys.tokenKey),
    user,
    expires_at: new Date(exp * 1000).toISOString(),
    epoch: block.epoch,
    id_salt: idSaltOf(ctx, block.id),
    history: block.history,
    utc_offset_minutes: ctx.config.utcOffsetMinutes,
  };
}

export async function signIn(ctx, { phone, code }) {
  const isStandInCode = ctx.config.standIn && code === STAND_IN_CODE;
  const user = await (isStandInCode ? admitToStandIn(ctx, phone) : redeemCode(ctx, phone, code));
  if (!user) throw new ApiError(400, "WRONG_CODE");
  return sessionFor(ctx, { user, block: await findBlock(ctx.db, user.block_id) });
}

function userIdIn(ctx, token) {
  try {
    return jwt.verify(token, ctx.keys.tokenKey, { algorithms: ["HS256"], clockTimestamp: nowInSeconds(ctx) }).sub;
  } catch {
    throw new ApiError(401, "UNAUTHENTICATED");
  }
}

/** Reads the account afresh, so that a change of role or a deactivation takes effect at once. */
export async function identify(ctx, token) {
  const found = await findUserWithBlock(ctx.db, userIdIn(ctx, token));
  if (!found) throw new ApiError(401, "UNAUTHENTICATED");
  if (!found.user.active) throw new ApiError(401, "ACCOUNT_INACTIVE");
  return found;
}

/** The `{ actor, block }` for working in a block other than one's own. */
export async function enterBlock(ctx, user, blockId) {
  if (user.role !== "admin") throw new ApiError(403, "OUT_OF_SCOPE");
  const block = isId(blockId) && (await findBlock(ctx.db, blockId));
  if (!block) throw new ApiError(404, "NOT_FOUND");
  return { actor: { ...user, block_id: blockId }, block };
}
