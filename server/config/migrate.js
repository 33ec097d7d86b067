import { readdir } from "node:fs/promises";
import { SequelizeStorage, Umzug } from "umzug";
import { SetupError } from "../utils/setupError.js";

const FOLDER = new URL("../migrations/", import.meta.url);

/** Applies each file of migrations/ that this database has not had, in order of name, stopping at `upTo` if given. */
export async function migrate({ sequelize }, upTo) {
  const names = (await readdir(FOLDER)).sort();
  const storage = new SequelizeStorage({ sequelize, tableName: "migrations" });
  if ([...(await storage.executed()), upTo ?? names[0]].some((name) => !names.includes(name))) {
    throw new SetupError("This data was written by a newer release. Install that release to open it.");
  }
  const migrations = await Promise.all(
    names
      .filter((name) => !upTo || name <= upTo)
      .map(async (name) => ({ name, up: (await import(new URL(name, FOLDER).href)).up })),
  );
  await new Umzug({ migrations, storage, context: sequelize.getQueryInterface() }).up();
}
