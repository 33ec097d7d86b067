import { findBlock, GLOBAL } from "../repos/blocks.repo.js";

/** Throws unless the database answers. */
export async function checkHealth(ctx) {
  await findBlock(ctx.db, GLOBAL);
  return { status: "up", stand_in: ctx.config.standIn };
}
