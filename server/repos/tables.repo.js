// Whole tables, whatever the migrations have made, for copying a database.
import { Op, QueryTypes, Transaction } from "sequelize";

const PAGE_ROWS = 500;
const PARENT_TABLES = ["blocks", "users"];

async function allTableNames({ sequelize }) {
  const tables = await sequelize.getQueryInterface().showAllTables();
  return tables.map((table) => table.tableName ?? table);
}

/** `[{ name, columns, keys }]`, with each table after those that it refers to. */
export async function listTables(db) {
  const names = (await allTableNames(db)).filter((name) => name !== "migrations");
  const tables = [];
  for (const name of new Set([...PARENT_TABLES, ...names])) {
    const described = await db.sequelize.getQueryInterface().describeTable(name);
    const columns = Object.keys(described);
    tables.push({ name, columns, keys: columns.filter((column) => described[column].primaryKey) });
  }
  return tables;
}

export const lastMigration = async (db) => (await db.select("SELECT MAX(name) AS name FROM migrations"))[0].name;

export const holdsInstallation = async (db) =>
  (await allTableNames(db)).includes("blocks") && (await db.select("SELECT id FROM blocks LIMIT 1")).length > 0;

/** Runs `work(transaction)` on the database as it stood at one moment, without holding up writers. */
export const inSnapshot = (db, work) =>
  db.sequelize.transaction(
    db.isSqlite
      ? { type: Transaction.TYPES.DEFERRED }
      : { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
    work,
  );

/** A table's rows in pages, each sought by its key, so that the last costs no more than the first. */
export async function* pagesOf(db, { name, keys }, transaction) {
  const { queryGenerator } = db.sequelize.getQueryInterface();
  function after(row) {
    // SQLite seeks by a row value, and MySQL only by the same comparison written out.
    if (db.isSqlite) return db.sequelize.literal(`(${keys}) > (${keys.map((key) => db.sequelize.escape(row[key]))})`);
    const equalUpTo = (count) => Object.fromEntries(keys.slice(0, count).map((key) => [key, row[key]]));
    return { [Op.or]: keys.map((key, place) => ({ ...equalUpTo(place), [key]: { [Op.gt]: row[key] } })) };
  }
  for (let where = {}; ;) {
    const sql = queryGenerator.selectQuery(name, { where, order: keys.map((key) => [key]), limit: PAGE_ROWS });
    const rows = await db.sequelize.query(sql, { type: QueryTypes.SELECT, transaction });
    if (rows.length > 0) yield rows;
    if (rows.length < PAGE_ROWS) return;
    where = after(rows.at(-1));
  }
}

/** Leaves WAL mode, which SQLite allows only while nobody else has the file open. */
export const claimSqlite = (db) =>
  db.select("PRAGMA journal_mode = DELETE").then(
    ([{ journal_mode }]) => journal_mode === "delete",
    () => false,
  );
