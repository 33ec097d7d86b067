import { DataTypes } from "sequelize";

const { BIGINT, BOOLEAN, INTEGER, STRING } = DataTypes;
const TABLE = { charset: "utf8mb4", collate: "utf8mb4_bin" };
const required = (type, more) => ({ type, allowNull: false, ...more });
const key = (type) => required(type, { primaryKey: true });

export async function up({ context: schema }) {
  await schema.createTable(
    "blocks",
    {
      id: key(STRING(36)),
      epoch: required(INTEGER),
      stamp: required(BIGINT),
      reach_stamp: required(BIGINT),
      history: STRING(36),
      secret_check: STRING(16),
    },
    TABLE,
  );
  await schema.createTable(
    "users",
    {
      id: key(STRING(36)),
      phone: required(STRING(10), { unique: true }),
      name: required(STRING(120)),
      role: required(STRING(16)),
      block_id: required(STRING(36), { references: { model: "blocks", key: "id" } }),
      active: required(BOOLEAN),
      sample: required(BOOLEAN),
    },
    TABLE,
  );
  await schema.createTable(
    "sign_in_codes",
    {
      user_id: { ...key(STRING(36)), references: { model: "users", key: "id" } },
      kind: key(STRING(16)),
      nonce: required(STRING(36)),
      tries: required(INTEGER),
      expires_at: required(BIGINT),
    },
    TABLE,
  );
  await schema.createTable(
    "sign_in_attempts",
    { phone: key(STRING(10)), attempts: required(INTEGER), expires_at: required(BIGINT) },
    TABLE,
  );
}
