// Downloads waiting CBOs, several at a time. Each is committed whole, so an interruption loses only those in flight.
import { definitionOf, groupBy, refusal, rowsOfPages } from "@cooperative-erp/domain";
import { editIds, HELD, readHeld, readWaiting, releaseCbos, WAITING } from "../store/holdings.js";
import { readOps } from "../store/outbox.js";
import { storeCopies } from "../store/serverCopies.js";
import { adoptPages, readHead, shelfKey } from "../store/shelves.js";
import { readState } from "../store/syncState.js";
import { pullChanges } from "./pull.js";

const IN_FLIGHT = 6;
// Few enough that a sync, or a CBO that someone is waiting to open, gets its turn soon.
const PER_TURN = 50;
const TIMEOUT_MS = 120_000;

async function storeBundles(tx, bundles) {
  const shelves = bundles.flatMap((bundle) => bundle.shelves).filter(({ table }) => definitionOf(table));
  await tx.getMany([
    ...groupBy(shelves, ({ table }) => table).keys(),
    ...shelves.map(({ table, home }) => shelfKey(table, home)),
  ]);
  for (const { table, home, pages } of shelves) {
    if ((await readHead(tx, table, home)).length === 0) await adoptPages(tx, table, home, pages);
    else {
      const copies = rowsOfPages(pages).map((row) => ({ table, home, id: row.id, version: row.version, row }));
      await storeCopies(tx, copies);
    }
  }
  const ids = bundles.map((bundle) => bundle.cbo_id);
  await editIds(tx, HELD, { add: ids });
  await editIds(tx, WAITING, { remove: ids });
}

/** Downloads the next few waiting CBOs. Gives those that the server refused, as `[{ cboId, error }]`. */
export async function downloadNext(link, onStored) {
  const { store, api, block, patiently } = link;
  const { db } = store;
  // From a cursor of 0, the next pull would fetch every downloaded row a second time.
  if ((await readState(db)).since === 0) await pullChanges(link);
  const { since, epoch, history } = await readState(db);
  const queue = (await readWaiting(db)).slice(0, PER_TURN);
  const [arrived, commits, refused, failures] = [[], [], [], []];
  let isBehind = false;

  // Bundles that arrive during one commit share the next.
  function commitArrived() {
    let bundles;
    return db.transact(async (tx) => {
      bundles ??= arrived.splice(0);
      // If another tab has pulled meanwhile, its cursor may be past changes that these lack. They stay waiting.
      if ((await readState(tx)).since !== since) return 0;
      const waiting = new Set(await readWaiting(tx));
      const wanted = bundles.filter((bundle) => waiting.has(bundle.cbo_id));
      await storeBundles(tx, wanted);
      return wanted.length;
    });
  }

  async function fetchBundles() {
    while (queue.length > 0 && failures.length === 0 && !isBehind) {
      const cboId = queue.shift();
      try {
        const bundle = await patiently(() =>
          api.get(`/cbos/${cboId}/bundle`, { params: { block }, timeout: TIMEOUT_MS }),
        );
        if (bundle.epoch !== epoch || bundle.history !== history) isBehind = true;
        else {
          arrived.push(bundle);
          commits.push(commitArrived().then(onStored, (error) => failures.push(error)));
        }
      } catch (error) {
        if ([400, 403, 404, 422].includes(error.status)) refused.push({ cboId, error });
        else failures.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: IN_FLIGHT }, fetchBundles));
  await Promise.all(commits);
  await db.transact((tx) => editIds(tx, WAITING, { remove: refused.map(({ cboId }) => cboId) }));
  if (failures.length > 0) throw failures[0];
  if (isBehind) await pullChanges(link);
  return refused;
}

/** Puts CBOs that are not on the device at the head of the waiting list. */
export async function addWaiting(tx, cboIds) {
  const [held, waiting] = [new Set(await readHeld(tx)), await readWaiting(tx)];
  await editIds(tx, WAITING, { remove: waiting });
  await editIds(tx, WAITING, { add: [...cboIds.filter((id) => !held.has(id)), ...waiting] });
}

/** Takes CBOs off this device only. */
export const removeCbos = (store, cboIds) =>
  store.db.transact(async (tx) => {
    if ((await readOps(tx)).some((op) => cboIds.includes(op.home))) throw refusal("UNSENT_WORK");
    await releaseCbos(tx, cboIds);
  });
