import { refusal } from "@cooperative-erp/domain";
import { editState, readState } from "./syncState.js";

/** Entry n takes a store from format n to n + 1. An empty store is format 0. Only ever add to this list. */
const MIGRATIONS = [(tx, { epoch, history }) => editState(tx, { epoch, history, since: 0, resets: [] })];

/** Brings the store to this app's format, one committed step at a time. */
export async function migrate(db, session, migrations = MIGRATIONS) {
  const formatOf = async (reader) => (await readState(reader))?.format ?? 0;
  if ((await formatOf(db)) > migrations.length) throw refusal("STORAGE_TOO_NEW");
  while ((await formatOf(db)) < migrations.length) {
    await db.transact(async (tx) => {
      const format = await formatOf(tx);
      if (format >= migrations.length) return;
      await migrations[format](tx, session);
      await editState(tx, { format: format + 1 });
    });
  }
}
