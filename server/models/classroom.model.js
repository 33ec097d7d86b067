import { DataTypes } from "sequelize";

const { BIGINT, BOOLEAN, INTEGER, STRING } = DataTypes;

export const defineClassroomModels = (sequelize) => ({
  /** Until it is `closed`, the records that it removed are kept with its `id` in place of their block's. */
  BlockReset: sequelize.define("block_resets", {
    id: { type: STRING, primaryKey: true },
    block_id: STRING,
    old_epoch: INTEGER,
    new_epoch: INTEGER,
    reset_by: STRING,
    reset_at: BIGINT,
    closed: BOOLEAN,
  }),
  LastSync: sequelize.define("last_syncs", { user_id: { type: STRING, primaryKey: true }, synced_at: BIGINT }),
});
