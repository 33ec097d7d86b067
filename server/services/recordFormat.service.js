// The forms that a stored record takes: a row for the rules, and a change on the wire.
import { definitionOf } from "@cooperative-erp/domain";
import { GLOBAL } from "../repos/blocks.repo.js";

/** The block under which a table's rows are kept. */
export const shelfOf = (table, blockId) => (definitionOf(table).scope === "global" ? GLOBAL : blockId);

export const withMeta = (fields, { version, created_by, updated_by, updated_at }) => ({
  ...fields,
  version,
  created_by,
  updated_by,
  updated_at,
});

/** Parsed when first asked for, since most records are only passed on. */
export const rowOf = (record) => (record.row ??= withMeta(JSON.parse(record.payload), record));

const quoted = (id) => (id ? `"${id}"` : "null");

/** A change as JSON. The stored payload is spliced in unparsed; every other part is an id, a name or a number. */
export const changeJson = (record, deleted = record.deleted) =>
  `{"table":"${record.table_name}","op":"${deleted ? "delete" : "upsert"}","version":${record.version},` +
  `"home":${quoted(record.home)},"created_by":${quoted(record.created_by)},"updated_by":${quoted(record.updated_by)},` +
  `"updated_at":${record.updated_at},"row_id":"${record.id}","payload":${deleted ? "null" : record.payload}}`;

export const changeOf = (record) => JSON.parse(changeJson(record));

/** A success body whose `data` has these `fields` and `changes`, each of which is already JSON. */
export const bodyWithChanges = (fields, changes) =>
  `{"ok":true,"data":{${JSON.stringify(fields).slice(1, -1)},"changes":[${changes.join(",")}]}}`;
