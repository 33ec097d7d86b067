import { useStore } from "zustand";
import { sessions } from "../../services/device";
import { startAutoSync } from "../../services/sync/autoSync";

/**
 * Picks from `{ ready, startError, user, idSalt, blockId, serverUrl, workOffline, endedBy }`.
 * `endedBy` is the problem code for which the last session ended, unless she signed out herself.
 */
export const useSession = (selector) => useStore(sessions.state, selector);

export const useUser = () => useSession((state) => state.user);

/** The same state, outside a component. */
export const getSession = sessions.state.getState;

export const { requestCode, signIn, signOut, setServerUrl, switchBlock } = sessions;

let stopAutoSync;

/** Opens the cached session, if there is one, and keeps it in sync. Call it again to retry after a `startError`. */
export async function startApp() {
  await sessions.start();
  stopAutoSync?.();
  stopAutoSync = startAutoSync();
  return stopAutoSync;
}
