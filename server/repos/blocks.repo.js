import { randomUUID } from "node:crypto";
import { QueryTypes } from "sequelize";

/** Geography and loan products are ordered under this row of `blocks`, which also holds the history id. */
export const GLOBAL = "global";

const STATE = `SELECT b.id, b.epoch, b.stamp, b.reach_stamp, g.stamp AS global_stamp, g.history
  FROM blocks b JOIN blocks g ON g.id = '${GLOBAL}'`;

export const findBlock = async (db, id, transaction) =>
  (await db.select(`${STATE} WHERE b.id = :id`, { id }, transaction))[0];

export const listBlockIds = async (db, transaction) =>
  (await db.select(`SELECT id FROM blocks WHERE id <> '${GLOBAL}' ORDER BY id`, {}, transaction)).map(({ id }) => id);

/** Holds the row until the transaction ends. In SQLite the transaction already holds the whole database. */
export async function lockBlock(db, id, transaction) {
  if (db.isSqlite) return;
  // A change, unlike SELECT FOR UPDATE, is also seen by the other nodes of a Galera cluster.
  const sql = "UPDATE blocks SET stamp = stamp + 1 WHERE id = :id";
  await db.sequelize.query(sql, { type: QueryTypes.BULKUPDATE, replacements: { id }, transaction });
}

export const insertBlock = (db, id, transaction) =>
  db.models.Block.bulkCreate(
    [{ id, epoch: 1, stamp: 0, reach_stamp: 0, history: id === GLOBAL ? randomUUID() : null }],
    {
      ignoreDuplicates: true,
      transaction,
    },
  );

export const updateBlock = (db, id, values, transaction) =>
  db.sequelize.getQueryInterface().bulkUpdate("blocks", values, { id }, { transaction });

export const findSecretCheck = async (db) =>
  (await db.select(`SELECT secret_check FROM blocks WHERE id = '${GLOBAL}'`))[0].secret_check;
