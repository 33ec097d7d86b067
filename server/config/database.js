// Opens SQLite or MySQL behind one shape: `{ sequelize, models, isSqlite, select, transact, close }`.
import { oneAtATime } from "@cooperative-erp/domain";
import { existsSync } from "node:fs";
import path from "node:path";
import { QueryTypes, Sequelize } from "sequelize";
import { defineModels } from "../models/index.js";
import { SetupError } from "../utils/setupError.js";
import { openMysql } from "./mysql.js";

const COMMON = { logging: false, define: { timestamps: false, freezeTableName: true } };

export const sqliteFileIn = (dataDir) => path.join(dataDir, "erp.sqlite");
export const movedFileIn = (dataDir) => path.join(dataDir, "erp.sqlite.moved");

async function openSqlite(dataDir) {
  if (dataDir && existsSync(movedFileIn(dataDir))) {
    throw new SetupError("This installation was moved to MySQL or MariaDB. Set DATABASE_URL.");
  }
  const storage = dataDir ? sqliteFileIn(dataDir) : ":memory:";
  const sequelize = new Sequelize({ ...COMMON, dialect: "sqlite", storage, transactionType: "IMMEDIATE" });
  await sequelize.query("PRAGMA journal_mode = WAL");
  // SQLite has one writer; transactions that wait inside it fail as busy.
  const inTurn = oneAtATime();
  return { sequelize, transact: (work) => inTurn(() => sequelize.transaction(work)) };
}

/** Every write goes through `transact(work)`, which may run `work` again and must not be nested. */
export async function openDatabase({ dataDir, databaseUrl }) {
  const { sequelize, transact } = await (databaseUrl ? openMysql(databaseUrl, COMMON) : openSqlite(dataDir));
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
