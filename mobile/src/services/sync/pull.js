// Fetches what changed since the device's cursor. A page and its cursor are committed together.
import { definitionOf } from "@cooperative-erp/domain";
import { dequal } from "dequal/lite";
import { readHeld, releaseCbos } from "../store/holdings.js";
import { editOutbox, readOps, rowKey } from "../store/outbox.js";
import { copyOfChange, storeCopies } from "../store/serverCopies.js";
import { editState, readState } from "../store/syncState.js";
import { adoptEpoch, expireSetAside } from "./resets.js";
import { replaceAllCopies } from "./startOver.js";

const PAGE_SIZE = 2000;
// Enough for a full page on a 2G link.
const TIMEOUT_MS = 60_000;

async function readPosition(db) {
  const [{ epoch, history, since, resets }, held] = [await readState(db), await readHeld(db)];
  return { epoch, history, since, held, followsReset: since === 0 && resets.length > 0 };
}

/** A late answer to these ops must not bring back a row that has since gone from the device. */
async function leaveToPull(tx, { changes, withdrawn }) {
  const deleted = new Set(changes.filter((change) => change.op === "delete").map(rowKey));
  if (deleted.size + withdrawn.length === 0) return;
  const ops = (await readOps(tx)).filter((op) => deleted.has(rowKey(op)) || withdrawn.includes(op.home));
  await editOutbox(tx, { put: ops.map((op) => ({ ...op, byPull: true })) });
}

async function storePage(tx, store, page) {
  if (page.full) await replaceAllCopies(tx, store, page);
  else await storeCopies(tx, page.changes.map(copyOfChange));
  await leaveToPull(tx, page);
  if (page.withdrawn.length > 0) await releaseCbos(tx, page.withdrawn);
  await editState(tx, { since: page.next_since, history: page.history });
  await expireSetAside(tx, page.server_time);
}

/** `whenDone(tx, page)` is committed with the last page, so that an idle sync is one request and one write. */
export async function pullChanges({ store, api, block, patiently, report, onStartOver }, whenDone) {
  const { db } = store;
  let done = 0;

  async function fetchPage(since, cbos) {
    report({ phase: "pull", done, total: null });
    const page = await patiently(() =>
      api.post("/sync/pull", { since, cbos, block, limit: PAGE_SIZE }, { timeout: TIMEOUT_MS }),
    );
    done += page.changes.length;
    // A newer server may have tables that this app does not know.
    return { withdrawn: [], ...page, changes: page.changes.filter((change) => definitionOf(change.table)) };
  }

  /** When the server starts over, the device needs all of it to tell what has gone. */
  async function fetchRest(first, cbos) {
    let pages = [first];
    while (pages.at(-1).more) {
      const page = await fetchPage(pages.at(-1).next_since, cbos);
      pages = page.full ? [page] : [...pages, page];
    }
    const [changes, withdrawn] = [pages.flatMap((page) => page.changes), pages.flatMap((page) => page.withdrawn)];
    return { ...pages.at(-1), full: true, changes, withdrawn };
  }

  for (;;) {
    const position = await readPosition(db);
    let page = await fetchPage(position.since, position.held);
    const startsOver =
      (page.full && position.since !== 0) || position.followsReset || page.history !== position.history;
    page =
      startsOver && page.epoch === position.epoch ? await fetchRest(page, position.held) : { ...page, full: false };
    const isDone = await db.transact(async (tx) => {
      // Another tab has pulled, or a CBO has come or gone, so this page answers an old question.
      if (!dequal(position, await readPosition(tx))) return false;
      if (page.epoch !== position.epoch) return adoptEpoch(tx, page.epoch).then(() => false);
      await storePage(tx, store, page);
      if (!page.more) await whenDone?.(tx, page);
      return !page.more;
    });
    // Her role or block may be why.
    if (startsOver) onStartOver?.();
    if (isDone) return;
  }
}
