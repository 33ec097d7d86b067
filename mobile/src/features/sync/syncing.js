import { useStore } from "zustand";
import { currentDevice, sessions } from "../../services/device";
import { readState, STATE } from "../../services/store/syncState";
import { syncDevice } from "../../services/sync/autoSync";
import { retryOps } from "../../services/sync/repairs";
import { useLiveQuery } from "../records/useLiveQuery";

export { afterEachSync } from "../../services/sync/autoSync";

export const { setWorkOffline } = sessions;

/** Syncs at her asking, which also retries what the server failed to answer. Rejects if it could not finish. */
export async function syncNow({ sending = true, fetching = true } = {}) {
  const device = currentDevice();
  if (sending) await retryOps(device.store, (op) => !op.refused);
  await syncDevice(device, { sending, fetching, byHand: true });
}

/** `{ running, phase, done, total, retry, error, lastSyncedAt, clockAheadBy }` */
export function useSyncStatus() {
  const { store, status } = currentDevice();
  const { data } = useLiveQuery(
    (view) => {
      view.watch(STATE);
      return readState(store.db);
    },
    [store],
  );
  return { ...useStore(status), lastSyncedAt: data?.lastSyncedAt, clockAheadBy: data?.clockAheadBy };
}
