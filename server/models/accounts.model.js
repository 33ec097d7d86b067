import { DataTypes } from "sequelize";

const { BIGINT, BOOLEAN, INTEGER, STRING } = DataTypes;
const key = () => ({ type: STRING, primaryKey: true });

export const defineAccountModels = (sequelize) => ({
  /** `stamp` is that of its latest change, and `reach_stamp` that of its latest to a CBO or an assignment. */
  Block: sequelize.define("blocks", { id: key(), epoch: INTEGER, stamp: BIGINT, reach_stamp: BIGINT, history: STRING }),
  User: sequelize.define("users", {
    id: key(),
    phone: STRING,
    name: STRING,
    role: STRING,
    block_id: STRING,
    active: BOOLEAN,
    sample: BOOLEAN,
  }),
  /** The code itself is not stored: it is derived from `nonce` and the server's secret. */
  SignInCode: sequelize.define("sign_in_codes", {
    user_id: key(),
    kind: key(),
    nonce: STRING,
    tries: INTEGER,
    expires_at: BIGINT,
  }),
  SignInAttempt: sequelize.define("sign_in_attempts", { phone: key(), attempts: INTEGER, expires_at: BIGINT }),
});
