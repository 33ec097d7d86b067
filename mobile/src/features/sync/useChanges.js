// What the Sync tab lists: one change for each row, however many ops it took.
import { groupBy } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { currentDevice } from "../../services/device";
import { rowKey, sendableOps } from "../../services/store/outbox";
import { readState } from "../../services/store/syncState";
import { discardOps, opsLostWith, retryOps } from "../../services/sync/repairs";
import { readSetAside, SET_ASIDE, survivesReset } from "../../services/sync/resets";
import { readRecentlySent, SENT } from "../../services/sync/sentLog";
import { presentRow } from "../records/presenters";
import { useLiveQuery } from "../records/useLiveQuery";
import { readOutbox, stateOf } from "./useOutbox";

const RECENT_ROWS = 30;

function toChanges(ops, sendable) {
  return [...groupBy(ops, (op) => `${op.practice ? "practice" : "own"}/${rowKey(op)}`)].map(([key, rowOps]) => {
    const [first, last] = [rowOps[0], rowOps.at(-1)];
    const state = stateOf(first);
    return {
      key: `${state === "sent" ? "sent" : "unsent"}/${key}`,
      op: last,
      state,
      kind: last.op === "delete" ? "deleted" : first.version === 0 ? "added" : "edited",
      problems: first.problems,
      isHeldUp: state === "queued" && !sendable.has(first),
    };
  });
}

async function readChanges(view) {
  const { db } = currentDevice().store;
  [SENT, SET_ASIDE].forEach(view.watch);
  const { ops } = await readOutbox(view);
  const { epoch, resets } = await readState(db);
  const unsent = toChanges(ops, new Set(sendableOps(ops)));
  const sentOps = (await readRecentlySent(db)).filter((op) => op.epoch === epoch || survivesReset(op));
  const newestRows = [...groupBy(sentOps, rowKey).values()].slice(0, RECENT_ROWS);
  return {
    stuck: unsent.filter((change) => change.state !== "queued"),
    queued: unsent.filter((change) => change.state === "queued").reverse(),
    sent: toChanges(newestRows.flatMap((rowOps) => rowOps.reverse())),
    setAside: { rows: groupBy(await readSetAside(db), rowKey).size, reset: resets.at(-1) },
  };
}

/** `{ stuck, queued, sent, setAside }`, the last two lists newest first. */
export const useChanges = () => useLiveQuery(readChanges, []);

/** How many rows have changes that the server has not accepted. */
export const useUnsentCount = () =>
  useLiveQuery(async (view) => groupBy((await readOutbox(view)).ops, rowKey).size, []).data;

/** `{ title, route }` for an op's row. One that is no longer on the device has no route. */
export function useOpPresentation(op) {
  const { i18n } = useTranslation();
  async function present(view) {
    const row = await view.get(op.table, op.row_id);
    const presented = await presentRow(op.table, row ?? op.payload, view, op.home);
    return row ? presented : { title: presented.title };
  }
  return useLiveQuery(present, [op, i18n.language], { keepData: true });
}

export async function retryChange({ op }) {
  const device = currentDevice();
  await retryOps(device.store, (other) => rowKey(other) === rowKey(op));
  // If it cannot go now it is queued, and the tab says why.
  await device.sync().catch(() => {});
}

/** How many other rows' changes would be given up with this one. */
export async function countDependants({ op }) {
  const { ops } = await currentDevice().store.outbox();
  return groupBy(opsLostWith(op, ops), rowKey).size - 1;
}

export const discardChange = ({ op }) => discardOps(currentDevice().store, op);
