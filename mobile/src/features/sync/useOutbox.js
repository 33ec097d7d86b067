import { useEffect, useState } from "react";
import { currentDevice } from "../../services/device";
import { OUTBOX } from "../../services/store/outbox";
import { watchQuery } from "../../services/store/watchQuery";

/** "queued", "conflict", "refused" or "error", for a row's first unsent op. */
export const stateOf = (op) => (op.refused ? "refused" : op.state);

export function readOutbox(view) {
  view.watch(OUTBOX);
  return currentDevice().store.outbox();
}

/** The state of a row's unsent changes, if it has any. A long list draws again only the rows whose state changed. */
export function useSyncState(table, id) {
  const [state, setState] = useState();
  useEffect(() => {
    async function read(view) {
      const { chainsOf, ops } = await readOutbox(view);
      const first = chainsOf(table).get(id)?.first;
      const staged = ops.findLast((op) => op.practice && op.row_id === id);
      return (staged ?? first) && stateOf(staged ?? first);
    }
    return watchQuery(currentDevice().store, read, ({ data }) => setState(data));
  }, [table, id]);
  return state;
}
