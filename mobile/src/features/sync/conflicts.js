import { currentDevice } from "../../services/device";
import * as repairs from "../../services/sync/repairs";
import { view as deviceView } from "../records/records";
import { readOutbox } from "./useOutbox";

/** Stages, offline, a conflict between the row as it is now and the fields in `theirs`, as changed by `byName`. */
export const stageConflict = (scene) => repairs.stageConflict(currentDevice().store, scene);

/** Pass a live query's `view` to have it run again when the answer changes. */
export async function hasConflict(table, id, view = deviceView) {
  const { ops } = await readOutbox(view);
  return ops.some((op) => op.state === "conflict" && op.table === table && op.row_id === id);
}
