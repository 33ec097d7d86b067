// A training reset gives the block a new epoch, and undoing it brings the old one back.
import { definitionOf, RESET_UNDO_DAYS, TABLES } from "@cooperative-erp/domain";
import { editIds, HELD, readHeld } from "../store/holdings.js";
import { editOutbox, nextSeq, readOps } from "../store/outbox.js";
import { dropPages, editShelf, readHomes, readShelf } from "../store/shelves.js";
import { editState, readState } from "../store/syncState.js";

export const SET_ASIDE = "set-aside";
const UNDO_WINDOW_MS = RESET_UNDO_DAYS * 24 * 60 * 60 * 1000;

export const readSetAside = (db) => readShelf(db, SET_ASIDE, null);

export const survivesReset = (op) => definitionOf(op.table).survivesReset;

/** Clears the old epoch's training records, sets its unsent ops aside, and takes back any that belong to `epoch`. */
export async function adoptEpoch(tx, epoch) {
  const state = await readState(tx);
  if (state.epoch === epoch) return;
  const [ops, held] = [await readOps(tx), await readHeld(tx)];
  const leaving = ops.filter((op) => !survivesReset(op));
  const returning = (await readSetAside(tx)).filter((op) => op.epoch === epoch);
  const first = nextSeq(ops);

  await editShelf(tx, SET_ASIDE, null, {
    put: leaving.filter((op) => !op.practice),
    remove: returning.map((op) => op.id),
  });
  await editOutbox(tx, {
    put: [
      ...ops.filter(survivesReset).map((op) => ({ ...op, epoch })),
      ...returning.map((op, index) => ({ ...op, seq: first + index })),
    ],
    remove: leaving,
  });
  for (const { table } of TABLES.filter((definition) => !definition.survivesReset)) {
    for (const home of await readHomes(tx, table)) await dropPages(tx, table, home);
  }

  await editIds(tx, HELD, { remove: held });
  await editIds(tx, HELD, { add: state.resets.find((reset) => reset.epoch === epoch)?.held });
  const resets = [...state.resets.filter((reset) => reset.epoch !== epoch), { epoch: state.epoch, held }];
  await editState(tx, { epoch, since: 0, resets });
}

/** Counts the 7 days on the server's clock, from the first pull after the reset, since the phone's may be wrong. */
export async function expireSetAside(tx, serverTime) {
  const { resets } = await readState(tx);
  if (resets.length === 0) return;
  const open = resets
    .map((reset) => ({ until: serverTime + UNDO_WINDOW_MS, ...reset }))
    .filter((reset) => reset.until > serverTime);
  const expired = (await readSetAside(tx)).filter((op) => !open.some((reset) => reset.epoch === op.epoch));
  await editShelf(tx, SET_ASIDE, null, { remove: expired.map((op) => op.id) });
  await editState(tx, { resets: open });
}
