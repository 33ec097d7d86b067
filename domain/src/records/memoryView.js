import { definitionOf } from "../tables.js";

/**
 * A view is how the rules read records; the device store and the server each give one of this shape.
 * Rows carry `version`, `created_by`, `updated_by` and `updated_at` beside their fields, in no set order.
 * This one reads `{ table: rows }` held in memory.
 */
export function memoryView(rowsByTable, { reaches = () => true } = {}) {
  const rowsOf = (table) => rowsByTable[table] ?? [];
  const view = {
    get: async (table, id) => rowsOf(table).find((row) => row.id === id),
    /** The rows that exist among `ids`. */
    getMany: async (table, ids) => {
      const wanted = new Set(ids);
      return rowsOf(table).filter((row) => wanted.has(row.id));
    },
    /** The rows filed under one CBO or user, or with no `home` all that this side knows in the block. */
    list: async (table, home) => {
      if (home === undefined) return rowsOf(table);
      const homes = await Promise.all(rowsOf(table).map((row) => definitionOf(table).home(row, view)));
      return rowsOf(table).filter((_, index) => homes[index] === home);
    },
    /** Whether the person acting may work on this CBO. */
    reaches: async (cboId) => reaches(cboId),
  };
  return view;
}
