import { DataTypes } from "sequelize";

const { BIGINT, BOOLEAN, INTEGER, STRING } = DataTypes;
const TABLE = { charset: "utf8mb4", collate: "utf8mb4_bin" };
const required = (type, more) => ({ type, allowNull: false, ...more });

export async function up({ context: schema }) {
  await schema.createTable(
    "block_resets",
    {
      id: required(STRING(36), { primaryKey: true }),
      block_id: required(STRING(36)),
      old_epoch: required(INTEGER),
      new_epoch: required(INTEGER),
      reset_by: required(STRING(36)),
      reset_at: required(BIGINT),
      closed: required(BOOLEAN),
    },
    TABLE,
  );
  await schema.createTable(
    "last_syncs",
    { user_id: required(STRING(36), { primaryKey: true }), synced_at: required(BIGINT) },
    TABLE,
  );
}
