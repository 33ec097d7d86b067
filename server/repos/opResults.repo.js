import { putRows } from "./bulk.repo.js";

export const findOpResults = (db, blockId, userIds, opIds, transaction) =>
  db.select(
    `SELECT user_id, op_id, result FROM op_results
     WHERE block_id = :blockId AND user_id IN (:userIds) AND op_id IN (:opIds)`,
    { blockId, userIds, opIds },
    transaction,
  );

export const putOpResults = (db, results, transaction) => putRows(db, db.models.OpResult, results, transaction);
