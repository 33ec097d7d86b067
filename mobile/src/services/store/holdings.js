// Which CBOs are on the device, and which are waiting to be downloaded.
import { TABLES } from "@cooperative-erp/domain";
import { dropPages, editShelf, findRows, readHomes, readShelf } from "./shelves.js";

export const HELD = "held";
export const WAITING = "waiting";

export const readHeld = async (db) => (await db.get(HELD)) ?? [];
export const readWaiting = async (db) => (await db.get(WAITING)) ?? [];

/** Changes the list of CBO ids under `key`. */
export async function editIds(tx, key, { add = [], remove = [] }) {
  const before = (await tx.get(key)) ?? [];
  const ids = new Set([...before, ...add]);
  const removed = remove.filter((id) => ids.delete(id));
  if (removed.length === 0 && ids.size === before.length) return;
  tx.set(key, [...ids]);
  tx.touch(key);
}

/** For each CBO above or below a held one, which of its rows the held ones need. */
async function sharing(tx, held) {
  const homes = await readHomes(tx, "cbos");
  const cbos = await findRows(tx, "cbos", homes, homes);
  const parentOf = (id) => cbos.get(id)?.row.parent_id;
  const above = (id) => [parentOf(id), parentOf(parentOf(id))];
  return (home) => {
    const isBelowHeld = above(home).some((id) => held.has(id));
    const heldBelow = [...held].filter((id) => above(id).includes(home));
    if (!isBelowHeld && heldBelow.length === 0) return undefined;
    return ({ sharedUp, sharedDown }, row) =>
      (isBelowHeld && sharedUp(row)) || heldBelow.some((cboId) => sharedDown(row, cboId));
  };
}

/** Takes CBOs off the device, with the rows that came only for them. Rows that the others share stay. */
export async function releaseCbos(tx, cboIds) {
  await editIds(tx, HELD, { remove: cboIds });
  await editIds(tx, WAITING, { remove: cboIds });
  const held = new Set(await readHeld(tx));
  const sharedFrom = await sharing(tx, held);
  for (const definition of TABLES.filter(({ scope }) => scope === "cbo")) {
    const { table } = definition;
    for (const home of (await readHomes(tx, table)).filter((id) => !held.has(id))) {
      const isShared = sharedFrom(home);
      if (!isShared) await dropPages(tx, table, home);
      else {
        const unneeded = (await readShelf(tx, table, home)).filter((row) => !isShared(definition, row));
        await editShelf(tx, table, home, { remove: unneeded.map((row) => row.id) });
      }
    }
  }
}
