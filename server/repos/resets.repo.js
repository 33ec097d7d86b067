import { Op } from "sequelize";

export const findResets = (db, where, transaction) => db.models.BlockReset.findAll({ where, raw: true, transaction });

export const findOpenResetsBefore = (db, instant, transaction) =>
  findResets(db, { closed: false, reset_at: { [Op.lte]: instant } }, transaction);

export const insertReset = (db, reset, transaction) => db.models.BlockReset.create(reset, { transaction });

export const closeReset = (db, id, transaction) =>
  db.models.BlockReset.update({ closed: true }, { where: { id }, transaction });

export const countRecords = (db, blockId) =>
  db.select(
    "SELECT table_name, COUNT(*) AS count FROM records WHERE block_id = :blockId AND NOT deleted GROUP BY table_name",
    { blockId },
  );

const ROW_TABLES = ["records", "revisions"];

/** Files the rows of `tables`, with their history, under another owner: a block, or a reset that keeps them. */
export async function moveRecords(db, { from, to, tables }, transaction) {
  for (const name of ROW_TABLES) {
    await db.sequelize
      .getQueryInterface()
      .bulkUpdate(name, { block_id: to }, { block_id: from, table_name: tables }, { transaction });
  }
}

export async function eraseRecords(db, where, transaction) {
  for (const name of ROW_TABLES) await db.sequelize.getQueryInterface().bulkDelete(name, where, { transaction });
}

/** These answers hold a copy of a row. An op that is sent again meets its conflict afresh. */
export const forgetConflicts = (db, blockId, transaction) =>
  db.models.OpResult.destroy({ where: { block_id: blockId, result: { [Op.like]: "%conflict%" } }, transaction });
