// One person's records on this device. It takes its storage and clock as arguments, so Node can run it too.
import { dayAt, refusal } from "@cooperative-erp/domain";
import { createDatabase } from "./database.js";
import { migrate } from "./format.js";
import { readOutbox } from "./outbox.js";
import { queueWrites } from "./queueWrites.js";
import { createLocator, createView } from "./view.js";

const MAX_VALUE_CHARACTERS = 170_000;

/** Small JSON values that never leave the device, such as drafts. */
function localValuesIn(db) {
  const keyOf = (name) => `local/${name}`;
  return {
    get: (name) => db.get(keyOf(name)),
    set: (name, value) =>
      db.transact((tx) => {
        const text = JSON.stringify(value);
        if (text.length > MAX_VALUE_CHARACTERS) throw refusal("TOO_LONG", undefined, { max: MAX_VALUE_CHARACTERS });
        tx.setText(keyOf(name), text);
      }),
    remove: (name) => db.transact((tx) => tx.remove(keyOf(name))),
  };
}

/** `session()` gives the current `{ user, epoch, history, utc_offset_minutes }`. */
export async function openStore({ space, session, now }) {
  const db = createDatabase(space);
  await migrate(db, session());
  const user = () => session().user;
  const today = () => dayAt(now(), session().utc_offset_minutes);
  const outbox = () => readOutbox(db, user().id);
  const locator = createLocator();
  // By row, the run of versions that this device's latest saves made.
  const ownRuns = new Map();
  const viewFor = (onRead) => createView({ db, outbox, locator, user, onRead });

  /** Commits the writes that `plan(tx)` gives, with whatever else it sets. */
  async function write(plan) {
    const { saved, runs } = await db.transact(async (tx) =>
      queueWrites(tx, { user, today, now, locator, ownRuns }, await plan(tx)),
    );
    runs.forEach((run, key) => ownRuns.set(key, run));
    return saved;
  }

  return {
    db,
    user,
    now,
    today,
    outbox,
    viewFor,
    view: viewFor(),
    write,
    saveRecords: (writes) => write(() => writes),
    localValues: localValuesIn(db),
  };
}
