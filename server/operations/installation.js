import { existsSync } from "node:fs";
import { openDatabase, sqliteFileIn } from "../config/database.js";
import { secretFileIn } from "../config/secret.js";
import { holdsInstallation } from "../repos/tables.repo.js";
import { SetupError } from "../utils/setupError.js";

/** Runs `work(db)` and closes the database. */
export async function withDatabase(options, work) {
  const db = await openDatabase(options);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** Like `withDatabase`, but a mistyped folder is an error rather than a new, empty installation. */
export async function withInstallation({ dataDir, databaseUrl }, work) {
  const missing = new SetupError(`There is no installation in ${dataDir}. Check DATA_DIR and DATABASE_URL.`);
  if (!existsSync(secretFileIn(dataDir)) || (!databaseUrl && !existsSync(sqliteFileIn(dataDir)))) throw missing;
  return withDatabase({ dataDir, databaseUrl }, async (db) => {
    if (!(await holdsInstallation(db))) throw missing;
    return work(db);
  });
}

export async function assertEmpty(db) {
  if (await holdsInstallation(db)) {
    throw new SetupError("That database already holds an installation. Use an empty folder or an empty database.");
  }
}
