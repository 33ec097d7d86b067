import { DataTypes } from "sequelize";

const { BIGINT, BOOLEAN, INTEGER, STRING, TEXT } = DataTypes;
const key = (type = STRING) => ({ type, primaryKey: true });

const rowKey = () => ({ block_id: key(), table_name: key(), id: key() });
const content = () => ({ deleted: BOOLEAN, updated_by: STRING, updated_at: BIGINT, payload: TEXT });

export const defineRecordModels = (sequelize) => ({
  /**
   * Every synced row, as JSON. `home` is its CBO or user, or "". `stamp` orders a block's changes.
   * A CBO's `link_stamp` is the stamp at which it got its present parent.
   */
  Record: sequelize.define("records", {
    ...rowKey(),
    home: STRING,
    version: INTEGER,
    stamp: BIGINT,
    link_stamp: BIGINT,
    bytes: INTEGER,
    created_by: STRING,
    ...content(),
  }),
  /** The versions of a row that later ones replaced. */
  Revision: sequelize.define("revisions", { ...rowKey(), version: key(INTEGER), ...content() }),
  OpResult: sequelize.define("op_results", { block_id: key(), user_id: key(), op_id: key(), result: TEXT }),
});
