import { object } from "yup";
import { field } from "./fields.js";
import { anyone, nobody } from "./roles.js";

const DEFAULT_HOMES = {
  cbo: (row) => row.cbo_id,
  user: (row) => row.user_id,
  block: () => null,
  global: () => null,
};

/**
 * Describes a synced table once, for forms, the device store, sync and the server.
 *
 * Guards and checks may be async. They get `{ row, before, home, actor, today, view }`, where `before` is the stored
 * row if there is one and `view` reads other records (see `memoryView`).
 *
 * - `scope`: whom a row is filed under: a `cbo`, a `user`, the `block`, or all blocks (`global`).
 * - `home(row, view)`: the id of that CBO or user. A row never changes home.
 * - `fields`: yup fields. Anything else in a payload is dropped.
 * - `through(context)`: the CBOs of which the writer must reach one; its home by default.
 * - `mayWrite`, `mayDelete`: who may, among those who reach the row.
 * - `mayRead({ actor, row })`: narrows who is sent it. Not async.
 * - `sharedUp(row)`: federations above its home carry it too, read-only.
 * - `sharedDown(row, cboId)`: that CBO below its home carries it too, read-only.
 * - `moves`: `{ from: { to: guard } }` for `status`; a new row moves from `new`.
 * - `check`, `checkDelete`: a list of problems, in which false stands for none.
 * - `survivesReset`: a block's training reset keeps it.
 */
export function defineRecord({ fields, ...description }) {
  const schema = object({ id: field.required(field.id()), ...fields });
  return {
    home: DEFAULT_HOMES[description.scope],
    through: ({ home }) => [home],
    mayWrite: anyone,
    mayDelete: nobody,
    mayRead: anyone,
    sharedUp: nobody,
    sharedDown: nobody,
    check: () => [],
    checkDelete: () => [],
    survivesReset: description.scope === "global",
    ...description,
    schema,
    fieldNames: Object.keys(schema.fields),
  };
}
