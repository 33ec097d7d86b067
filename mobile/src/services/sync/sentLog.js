// The ops that the server accepted lately. The Sync tab lists them, and they are sent again if a restore loses them.
import { dropPages, editShelf, readHead, readPages, readShelf } from "../store/shelves.js";

export const SENT = "sent";
// About 2,000 ops.
const PAGES_KEPT = 32;

export async function logSent(tx, ops) {
  if (ops.length === 0) return;
  await editShelf(tx, SENT, null, { put: ops });
  await dropPages(tx, SENT, null, PAGES_KEPT);
}

/** At least the last page's worth, newest first. */
export async function readRecentlySent(db) {
  const numbers = (await readHead(db, SENT, null)).slice(-2).map(([number]) => number);
  const pages = await readPages(db, SENT, [null], ([number]) => numbers.includes(number));
  return pages.flatMap((page) => page.rows).reverse();
}

/** Empties the log and gives its ops, oldest first. */
export async function takeSent(tx) {
  const ops = await readShelf(tx, SENT, null);
  await dropPages(tx, SENT, null);
  return ops;
}
