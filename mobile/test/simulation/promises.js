// What the app has told people is saved, to hold the server to at the end.
// A row that one phone writes must end as its last save. On a row that all phones edit, each save adds a mark of its
// own to a text field, and a mark may go only if someone saw it and chose to drop it.
import assert from "node:assert/strict";
import { changedFields, definitionOf, storedFields } from "@cooperative-erp/domain";

export const MARKED_FIELDS = { cbos: "village", members: "relative_name", meetings: "decisions" };

export const marksOf = (table, row) => row?.[MARKED_FIELDS[table]]?.match(/#\d+/g) ?? [];

export function createPromises() {
  const [ownRows, sharedRows, marks, dropped] = [new Map(), new Map(), new Map(), new Set()];
  return {
    share: (table, id) => sharedRows.set(id, { table, id }),
    isShared: (id) => sharedRows.has(id),
    writerOf: (id) => ownRows.get(id).phone,
    sharedRows: () => [...sharedRows.values()],
    ownRows: (phone) => [...ownRows.values()].filter((own) => own.phone === phone && own.row),

    saved(phone, { table, row, remove: id = row.id }) {
      if (!sharedRows.has(id))
        ownRows.set(id, { phone, table, id, row: row && storedFields(definitionOf(table), row) });
      else for (const mark of marksOf(table, row)) marks.set(mark, id);
    },

    /** Someone looked at `lost` and chose `kept` over it. */
    chose(table, kept, lost) {
      for (const mark of marksOf(table, lost)) if (!marksOf(table, kept).includes(mark)) dropped.add(mark);
    },

    check(serverRows) {
      for (const { table, id, row } of ownRows.values()) {
        const stored = serverRows.get(id)?.payload;
        assert.equal(
          Boolean(stored),
          Boolean(row),
          `A row of ${table} is ${row ? "missing" : "back after its delete"}`,
        );
        assert.deepEqual(changedFields(row, stored, definitionOf(table).fieldNames), [], `A save to ${table} was lost`);
      }
      for (const [mark, id] of marks) {
        const found = marksOf(sharedRows.get(id).table, serverRows.get(id)?.payload).filter((other) => other === mark);
        assert.ok(
          found.length === 1 || (found.length === 0 && dropped.has(mark)),
          `Edit ${mark} is there ${found.length} times`,
        );
      }
      const unknown = [...serverRows.keys()].filter((id) => !ownRows.has(id) && !sharedRows.has(id));
      assert.deepEqual(unknown, [], "The server has rows that nobody saved");
    },
  };
}
