import { enterBlock, identify } from "../services/auth.service.js";
import { enterCbo } from "../services/reach.service.js";
import { ApiError } from "../utils/apiError.js";
import { limitRate, readJson } from "./limits.js";

async function authenticate(req, _res, next) {
  const [, token] = /^Bearer (.+)$/i.exec(req.headers.authorization) ?? [];
  const { user, block } = await identify(req.ctx, token);
  Object.assign(req, { user, actor: user, block });
  next();
}

async function chooseBlock(req, _res, next) {
  const blockId = req.body?.block ?? req.query.block ?? req.block.id;
  if (blockId !== req.block.id) Object.assign(req, await enterBlock(req.ctx, req.user, blockId));
  next();
}

/**
 * Sets `req.user`, her account; `req.block`, which is her own unless an admin names another as `block`; and
 * `req.actor`, the user as a member of that block. A JSON body is read only once the token has been checked.
 */
export const signedIn = [authenticate, limitRate, readJson("5mb"), chooseBlock];

export const signedOut = [limitRate, readJson("2kb")];

export const requireRole =
  (...roles) =>
  (req, _res, next) =>
    next(roles.includes(req.user.role) ? undefined : new ApiError(403, "FORBIDDEN"));

/** Refuses anyone who does not reach the CBO whose id is in the path. */
export async function requireCbo(req, _res, next) {
  Object.assign(req, await enterCbo(req.ctx, req, req.params.id));
  next();
}
