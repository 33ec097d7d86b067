// Syncs without being asked: at sign-in, soon after a save, on reconnecting or returning to the app, and while it is open.
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { sessions } from "../device.js";
import { OUTBOX, sendableOps } from "../store/outbox.js";

const EVERY_MS = 60_000;
// A run of saves goes in one push.
const AFTER_SAVE_MS = 1500;
const RENEW_AFTER_MS = 60 * 60 * 1000;

const followUps = new Set();

/** Runs `step({ api, byHand })` after each sync that reached the server. `api` works only for the person who synced. */
export const afterEachSync = (step) => followUps.add(step);

/** A whole sync of the signed-in person's work, with the downloads and uploads that wait for one. */
export async function syncDevice(device, { byHand = false, ...directions } = {}) {
  await device.sync(directions);
  // Each of these shows its own progress and failures.
  device.download().catch(() => {});
  await Promise.allSettled([...followUps].map(async (step) => step({ api: device.api, byHand })));
}

function syncQuietly() {
  const { device, workOffline } = sessions.state.getState();
  if (!device || workOffline) return;
  if (device.status.getState().running) return syncSoon();
  // The Sync tab shows a failure, and the next round tries again.
  syncDevice(device)
    .then(() => sessions.renewIfOlderThan(RENEW_AFTER_MS))
    .catch(() => {});
}

let soon;
export function syncSoon() {
  clearTimeout(soon);
  soon = setTimeout(syncQuietly, AFTER_SAVE_MS);
}

function watchOutbox({ store }) {
  return store.db.subscribe(async (topics) => {
    if (topics.has(OUTBOX) && sendableOps((await store.outbox()).ops).length > 0) syncSoon();
  });
}

/** Gives a function that stops it. */
export function startAutoSync() {
  let stopWatching;
  function onSession({ device, workOffline }, before = {}) {
    if (device !== before.device) {
      stopWatching?.();
      stopWatching = device && watchOutbox(device);
    }
    if (device !== before.device || workOffline !== before.workOffline) syncQuietly();
  }
  const wake = () => sessions.checkWindow().then(syncQuietly, syncQuietly);

  onSession(sessions.state.getState());
  const unsubscribe = sessions.state.subscribe(onSession);
  const timer = setInterval(() => AppState.currentState !== "background" && wake(), EVERY_MS);
  const listeners = [
    addNetworkStateListener(({ isConnected }) => isConnected && syncQuietly()),
    AppState.addEventListener("change", (appState) => appState === "active" && wake()),
  ];
  return () => {
    unsubscribe();
    stopWatching?.();
    clearInterval(timer);
    clearTimeout(soon);
    listeners.forEach((listener) => listener.remove());
  };
}
