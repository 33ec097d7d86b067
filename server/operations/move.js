import { rename } from "node:fs/promises";
import { movedFileIn, sqliteFileIn } from "../config/database.js";
import { migrate } from "../config/migrate.js";
import { putColumns } from "../repos/bulk.repo.js";
import { claimSqlite, listTables, pagesOf } from "../repos/tables.repo.js";
import { SetupError } from "../utils/setupError.js";
import { assertEmpty, withDatabase, withInstallation } from "./installation.js";

async function copyTables(source, target) {
  await assertEmpty(target);
  for (const db of [source, target]) await migrate(db);
  const tables = await listTables(source);
  await target.transact(async (transaction) => {
    for (const table of tables) {
      for await (const rows of pagesOf(source, table))
        await putColumns(target, table.name, table.columns, rows, transaction);
    }
  });
}

/** Moves a SQLite installation onto `databaseUrl`. Tokens and cursors stay good, so phones notice nothing. */
export async function moveToMysql({ dataDir, databaseUrl }) {
  if (!databaseUrl) throw new SetupError("Set DATABASE_URL to the empty MySQL or MariaDB database to move onto.");
  await withInstallation({ dataDir }, async (source) => {
    if (!(await claimSqlite(source))) throw new SetupError("Stop the server first: it has the database open.");
    await withDatabase({ databaseUrl }, (target) => copyTables(source, target));
  });
  await rename(sqliteFileIn(dataDir), movedFileIn(dataDir));
}
