// Writes many whole rows in one statement, which is far quicker than a model instance for each.
import { QueryTypes } from "sequelize";

// Well inside MySQL's smallest usual packet limit.
const MAX_STATEMENT_CHARS = 1_000_000;

function* statementsOf(rows, columns, encode) {
  let [tuples, length] = [[], 0];
  for (const row of rows) {
    const tuple = encode(columns.map((column) => row[column] ?? null));
    if (length + tuple.length > MAX_STATEMENT_CHARS && tuples.length > 0) {
      yield tuples.join(",");
      [tuples, length] = [[], 0];
    }
    tuples.push(tuple);
    length += tuple.length;
  }
  if (tuples.length > 0) yield tuples.join(",");
}

async function putInSqlite({ sequelize }, table, columns, rows, transaction) {
  // One bound array, since Sequelize searches SQLite statements for keywords that users' text could hold.
  const values = columns.map((_, index) => `value ->> ${index}`);
  const sql = `REPLACE INTO ${table} (${columns}) SELECT ${values} FROM jsonb_each($1)`;
  for (const tuples of statementsOf(rows, columns, JSON.stringify)) {
    await sequelize.query(sql, { type: QueryTypes.BULKUPDATE, bind: [`[${tuples}]`], transaction });
  }
}

async function putInMysql({ sequelize }, table, columns, rows, transaction) {
  const updates = columns.map((column) => `${column} = VALUES(${column})`);
  const encode = (values) => `(${transaction.connection.escape(values)})`;
  for (const tuples of statementsOf(rows, columns, encode)) {
    const sql = `INSERT INTO ${table} (${columns}) VALUES ${tuples} ON DUPLICATE KEY UPDATE ${updates}`;
    await sequelize.query(sql, { type: QueryTypes.BULKUPDATE, transaction });
  }
}

/** Inserts rows, replacing any that has the same primary key. */
export const putColumns = (db, table, columns, rows, transaction) =>
  (db.isSqlite ? putInSqlite : putInMysql)(db, table, columns, rows, transaction);

export const putRows = (db, model, rows, transaction) =>
  putColumns(db, model.tableName, Object.keys(model.getAttributes()), rows, transaction);
