import { DataTypes } from "sequelize";

const { BIGINT, BOOLEAN, INTEGER, STRING, TEXT } = DataTypes;
const TABLE = { charset: "utf8mb4", collate: "utf8mb4_bin" };
const required = (type) => ({ type, allowNull: false });
const key = (type) => ({ ...required(type), primaryKey: true });

const rowKey = () => ({ block_id: key(STRING(36)), table_name: key(STRING(40)), id: key(STRING(36)) });
const content = (text) => ({
  deleted: required(BOOLEAN),
  updated_by: STRING(36),
  updated_at: required(BIGINT),
  payload: required(text),
});

export async function up({ context: schema }) {
  const text = schema.sequelize.getDialect() === "sqlite" ? TEXT : TEXT("medium");
  await schema.createTable(
    "records",
    {
      ...rowKey(),
      home: required(STRING(36)),
      version: required(INTEGER),
      stamp: required(BIGINT),
      link_stamp: required(BIGINT),
      bytes: required(INTEGER),
      created_by: STRING(36),
      ...content(text),
    },
    TABLE,
  );
  await schema.addIndex("records", ["block_id", "stamp", "home", "table_name"], { name: "records_by_stamp" });
  await schema.addIndex("records", ["block_id", "home", "table_name", "stamp", "bytes"], { name: "records_by_home" });
  await schema.createTable("revisions", { ...rowKey(), version: key(INTEGER), ...content(text) }, TABLE);
  await schema.createTable(
    "op_results",
    { block_id: key(STRING(36)), user_id: key(STRING(36)), op_id: key(STRING(64)), result: required(text) },
    TABLE,
  );
}
