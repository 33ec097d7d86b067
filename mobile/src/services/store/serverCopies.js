// The shelves of a synced table hold only what the server has confirmed. Unsent edits lie over them, in the outbox.
import { groupByShelf, rowOfChange } from "@cooperative-erp/domain";
import { dequal } from "dequal/lite";
import { editShelf, findRows } from "./shelves.js";

export const storedRow = async (db, { table, home, row_id }) =>
  (await findRows(db, table, [home], [row_id])).get(row_id)?.row;

/**
 * Stores `[{ table, home, id, version, row }]`, where no `row` is a delete, unless the device has a newer version.
 * The server may amend a row without a new version, so its own word replaces an equal one unless `onlyNewer`.
 */
export async function storeCopies(tx, copies, { onlyNewer = false } = {}) {
  for (const group of groupByShelf(copies)) {
    const [{ table, home }] = group;
    const latest = new Map(group.map((copy) => [copy.id, copy]));
    const stored = await findRows(tx, table, [home], [...latest.keys()]);
    const edit = { put: [], remove: [] };
    for (const { id, version, row } of latest.values()) {
      const mine = stored.get(id)?.row;
      if (mine && (mine.version > version || (mine.version === version && row && onlyNewer))) continue;
      if (!row && mine) edit.remove.push(id);
      if (row && !dequal(row, mine)) edit.put.push(row);
    }
    await editShelf(tx, table, home, edit);
  }
}

export const copyOfChange = (change) => ({
  table: change.table,
  home: change.home,
  id: change.row_id,
  version: change.version,
  row: change.op === "delete" ? undefined : rowOfChange(change),
});
