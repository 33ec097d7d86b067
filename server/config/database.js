// Opens SQLite or MySQL behind one shape: `{ sequelize, models, isSqlite, select, transact, close }`.
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { QueryTypes, Sequelize, Transaction } from "sequelize";
import { defineModels } from "../models/index.js";
import { oneAtATime } from "../utils/oneAtATime.js";

const COMMON = { logging: false, define: { timestamps: false, freezeTableName: true } };
const DEADLOCK = 1213;
const MAX_ATTEMPTS = 30;

export const sqliteFileIn = (dataDir) => path.join(dataDir, "erp.sqlite");

async function openSqlite(dataDir) {
  const storage = dataDir ? sqliteFileIn(dataDir) : ":memory:";
  const sequelize = new Sequelize({ ...COMMON, dialect: "sqlite", storage, transactionType: "IMMEDIATE" });
  await sequelize.query("PRAGMA journal_mode = WAL");
  // SQLite has one writer; transactions that wait inside it fail as busy.
  const inTurn = oneAtATime();
  return { sequelize, transact: (work) => inTurn(() => sequelize.transaction(work)) };
}

async function openMysql(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl.replace(/^mariadb:/, "mysql:"), {
    ...COMMON,
    dialectOptions: { charset: "utf8mb4" },
    isolationLevel: Transaction.ISOLATION_LEVELS.READ_COMMITTED,
    pool: { max: 10, acquire: 10_000 },
  });
  await sequelize.authenticate();
  // A Galera node reports a clash with another node's commit as a deadlock, having rolled back.
  async function transact(work, attempt = 1) {
    try {
      return await sequelize.transaction(work);
    } catch (error) {
      if (error.parent?.errno !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
      await pause(Math.random() * 10 * attempt);
      return transact(work, attempt + 1);
    }
  }
  return { sequelize, transact };
}

/** Every write goes through `transact(work)`, which may run `work` again and must not be nested. */
export async function openDatabase({ dataDir, databaseUrl }) {
  const { sequelize, transact } = await (databaseUrl ? openMysql(databaseUrl) : openSqlite(dataDir));
  return {
    sequelize,
    transact,
    isSqlite: !databaseUrl,
    models: defineModels(sequelize),
    select: (sql, replacements, transaction) =>
      sequelize.query(sql, { type: QueryTypes.SELECT, replacements, transaction }),
    close: () => sequelize.close(),
  };
}
