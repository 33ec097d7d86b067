// Where the device stands with its server: { format, epoch, history, since, lastSyncedAt, resets }.

export const STATE = "state";

export const readState = (db) => db.get(STATE);

export async function editState(tx, changes) {
  tx.set(STATE, { ...(await readState(tx)), ...changes });
  tx.touch(STATE);
}
