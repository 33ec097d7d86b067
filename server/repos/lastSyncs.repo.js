import { putRows } from "./bulk.repo.js";

export const putLastSync = (db, row, transaction) => putRows(db, db.models.LastSync, [row], transaction);

export const listTraineeSyncs = (db, blockId) =>
  db.select(
    `SELECT u.id, u.phone, s.synced_at AS last_synced_at FROM users u LEFT JOIN last_syncs s ON s.user_id = u.id
     WHERE u.block_id = :blockId AND u.role = 'trainee'`,
    { blockId },
  );
