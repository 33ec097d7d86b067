import { useStore } from "zustand";
import { currentDevice } from "../../services/device";
import { editIds, readWaiting, WAITING } from "../../services/store/holdings";
import { removeCbos as removeFrom } from "../../services/sync/download";
import { useLiveQuery } from "../records/useLiveQuery";

const NONE = { held: [], waiting: [] };
const removalChecks = new Set();

/** Resolves when they are on the device. After a failure the rest stay `waiting`, and the next sync resumes them. */
export const downloadCbos = (cboIds) => currentDevice().download(cboIds);

/** Takes CBOs off this device only. Refused while one has unsent changes. */
export async function removeCbos(cboIds) {
  for (const check of removalChecks) await check(cboIds);
  await removeFrom(currentDevice().store, cboIds);
}

/** `check(cboIds)` throws a Refusal to keep CBOs that have unsent work outside the outbox. */
export const beforeRemovingCbos = (check) => removalChecks.add(check);

export const cancelDownloads = () =>
  currentDevice().store.db.transact(async (tx) => editIds(tx, WAITING, { remove: await readWaiting(tx) }));

/** `held` and `waiting` CBO ids, and the download's `{ running, done, total, error }`. */
export function useDownloads() {
  const { store, downloads } = currentDevice();
  const { data = NONE, loading } = useLiveQuery(
    async (view) => {
      view.watch(WAITING);
      return { held: await view.heldCboIds(), waiting: await readWaiting(store.db) };
    },
    [store],
  );
  return { ...data, loading, ...useStore(downloads) };
}
