// `since`, which clients never interpret: whose order it belongs to, then how far she has read in it.
import { createHash } from "node:crypto";

/** A cursor is void after a restore, a reset, or a change of block or of role. */
const orderOf = ({ actor, block }) =>
  createHash("sha256").update(`${block.history}/${block.id}/${block.epoch}/${actor.role}`).digest("hex").slice(0, 12);

export const CURSOR_PATTERN = /^(?:0|[0-9a-f]{12}(?:-[0-9a-z]{1,11}){4})$/;

/**
 * All of the global order up to `global`, and of the block's up to `from`, has been sent. While the changes up to `to`
 * take several pages, `after` is the stamp that the last page ended on; otherwise both are 0.
 */
export const writeCursor = (scope, { global, from, to = 0, after = 0 }) =>
  [orderOf(scope), ...[global, from, to, after].map((stamp) => stamp.toString(36))].join("-");

export function readCursor(scope, since) {
  const [order, ...stamps] = since.split("-");
  if (order !== orderOf(scope)) return { global: 0, from: 0, to: 0, after: 0, isVoid: since !== "0" };
  const [global, from, to, after] = stamps.map((stamp) => parseInt(stamp, 36));
  return { global, from, to, after, isVoid: false };
}
