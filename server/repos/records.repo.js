// Stored records are read raw: see records.model.js for their columns.
import { putRows } from "./bulk.repo.js";

const where = (db, condition, values, transaction) =>
  db.select(`SELECT * FROM records WHERE block_id = :blockId AND ${condition}`, values, transaction);

export const findRecords = (db, blockId, table, ids, transaction) =>
  where(db, "table_name = :table AND id IN (:ids)", { blockId, table, ids }, transaction);

/** A table's records, deleted ones too: all, or those filed under `homes`. */
export const listRecords = (db, blockId, table, homes, transaction) =>
  where(db, `table_name = :table ${homes ? "AND home IN (:homes)" : ""}`, { blockId, table, homes }, transaction);

export const listCreatedBy = (db, blockId, table, userId) =>
  where(db, "table_name = :table AND created_by = :userId AND NOT deleted", { blockId, table, userId });

/** `sources` is a list of `{ homes?, tables? }`, and a record must match one of them. */
function matching(db, sources) {
  const among = (column, values) => values && `${column} IN (${values.map((value) => db.sequelize.escape(value))})`;
  const conditions = sources
    .filter(({ homes, tables }) => homes?.length !== 0 && tables?.length !== 0)
    .map(({ homes, tables }) => [among("home", homes), among("table_name", tables)].filter(Boolean).join(" AND "));
  return `(${conditions.join(" OR ") || "1 = 0"})`;
}

/** The oldest `limit` records changed after one stamp and up to another. */
export const listChanged = (db, blockId, { sources, after, upTo, limit }) =>
  where(db, `stamp > :after AND stamp <= :upTo AND ${matching(db, sources)} ORDER BY stamp LIMIT :limit`, {
    blockId,
    after,
    upTo,
    limit,
  });

const bySource = (db, columns, sources) =>
  sources
    .map((source) => `SELECT ${columns} FROM records WHERE block_id = :blockId AND ${matching(db, [source])}`)
    .join(" UNION ALL ");

/** Every record of `sources`, which must not overlap. */
export const listFrom = (db, blockId, sources) => db.select(bySource(db, "*", sources), { blockId });

export const latestStampOf = async (db, blockId, sources) =>
  Math.max(...(await db.select(bySource(db, "MAX(stamp) AS stamp", sources), { blockId })).map(({ stamp }) => stamp));

export const measureHomes = (db, blockId, homes) =>
  db.select(
    `SELECT home, SUM(bytes) AS bytes, MAX(stamp) AS stamp FROM records
     WHERE block_id = :blockId AND ${matching(db, [{ homes }])} GROUP BY home`,
    { blockId },
  );

/** The blocks that hold any of these rows. */
export const locateRecords = (db, table, ids, transaction) =>
  db.select(
    `SELECT r.block_id, r.id FROM blocks b CROSS JOIN records r
     WHERE r.block_id = b.id AND r.table_name = :table AND r.id IN (:ids)`,
    { table, ids },
    transaction,
  );

export const putRecords = (db, records, transaction) => putRows(db, db.models.Record, records, transaction);

export const putRevisions = (db, records, transaction) => putRows(db, db.models.Revision, records, transaction);

export const listRevisions = (db, blockId, table, ids) =>
  db.select(
    "SELECT * FROM revisions WHERE block_id = :blockId AND table_name = :table AND id IN (:ids) ORDER BY version",
    {
      blockId,
      table,
      ids,
    },
  );
