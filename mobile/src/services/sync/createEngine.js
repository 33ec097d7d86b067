// Runs the phases of a sync, and downloads, one at a time. It takes its HTTP client and its waits as arguments.
import { oneAtATime } from "@cooperative-erp/domain";
import { createStore } from "zustand/vanilla";
import { readWaiting } from "../store/holdings.js";
import { sendableOps } from "../store/outbox.js";
import { editState, readState } from "../store/syncState.js";
import { addWaiting, downloadNext } from "./download.js";
import { pullChanges } from "./pull.js";
import { pushOutbox } from "./push.js";
import { retryOps } from "./repairs.js";
import { adoptEpoch } from "./resets.js";
import { withRetries } from "./retries.js";

const IDLE = { phase: null, done: 0, total: null, retry: 0 };
// The server applied nothing, as it has been reset or restored. A pull finds out which.
const SERVER_MOVED_ON = ["TRAINING_RESET", "HISTORY_CHANGED"];

/** `block` is given only by an admin who works on a block other than her own. */
export function createEngine({ store, api, block, sleep, onStartOver }) {
  const status = createStore(() => ({ ...IDLE, running: false, error: null }));
  const downloads = createStore(() => ({ running: false, done: 0, total: 0, error: null }));
  const inTurn = oneAtATime();
  const report = (progress) => status.setState({ retry: 0, ...progress });
  const patiently = (call) => withRetries(call, { sleep, onRetry: (retry) => status.setState({ retry }) });
  const link = { store, api, block, patiently, report, onStartOver };

  const stampSuccess = (tx, page) =>
    editState(tx, { lastSyncedAt: page.server_time, clockAheadBy: store.now() - page.server_time });

  async function push() {
    try {
      await pushOutbox(link);
    } catch (error) {
      if (!SERVER_MOVED_ON.includes(error.code)) throw error;
      await pullChanges(link);
      await pushOutbox(link);
    }
  }

  async function exchange({ sending, fetching }) {
    // After a restore, an op may have been refused only because another phone had not yet sent its part.
    if (sending) await retryOps(store, (op) => op.replayed).then(push);
    if (!fetching) return;
    const { epoch, history } = await readState(store.db);
    await pullChanges(link, stampSuccess);
    const after = await readState(store.db);
    const hasMovedOn = after.epoch !== epoch || after.history !== history;
    if (sending && hasMovedOn && sendableOps((await store.outbox()).ops).length > 0) {
      await exchange({ sending, fetching });
    }
  }

  /** Pushes, then pulls. Rejects with the failure that `status` shows too. */
  const sync = ({ sending = true, fetching = true } = {}) =>
    inTurn(async () => {
      status.setState({ running: true });
      try {
        await exchange({ sending, fetching });
        status.setState({ ...IDLE, running: false, error: null });
      } catch (error) {
        status.setState({ ...IDLE, running: false, error });
        throw error;
      }
    });

  async function downloadTurn() {
    const countLeft = async () => (await readWaiting(store.db)).length;
    const left = await countLeft();
    downloads.setState(({ running, done }) => ({
      running: true,
      error: null,
      done: running ? done : 0,
      total: (running ? done : 0) + left,
    }));
    const countStored = (count) => downloads.setState(({ done }) => ({ done: done + count }));
    return downloadNext({ ...link, report: () => {} }, countStored).finally(() => status.setState({ retry: 0 }));
  }

  /** Downloads these CBOs, and then any left waiting by an interruption. */
  async function download(cboIds = []) {
    const refused = [];
    try {
      if (cboIds.length > 0) await store.db.transact((tx) => addWaiting(tx, cboIds));
      if ((await readWaiting(store.db)).length === 0) return;
      while ((await readWaiting(store.db)).length > 0) refused.push(...(await inTurn(downloadTurn)));
      if (refused.length > 0) throw refused[0].error;
      downloads.setState({ running: false });
    } catch (error) {
      downloads.setState({ running: false, error });
      throw error;
    }
  }

  const noteEpoch = (epoch) => store.db.transact((tx) => adoptEpoch(tx, epoch));

  return { status, downloads, sync, download, noteEpoch };
}
