import { definitionOf, isId } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { currentDevice } from "../../services/device";
import * as conflicts from "../../services/sync/conflicts";
import { presentRow } from "../records/presenters";
import { view as deviceView } from "../records/records";
import { useLiveQuery } from "../records/useLiveQuery";
import { fieldLabel, fieldLines, shownAs } from "./fieldWords";
import { readOutbox } from "./useOutbox";

/** Stages, offline, a conflict between the row as it is now and the fields in `theirs`, as changed by `byName`. */
export const stageConflict = (scene) => conflicts.stageConflict(currentDevice().store, scene);

/** Pass a live query's `view` to have it run again when the answer changes. */
export async function hasConflict(table, id, view = deviceView) {
  const { ops } = await readOutbox(view);
  return ops.some((op) => op.state === "conflict" && op.table === table && op.row_id === id);
}

/** Each field worth showing as `{ name, label, differs, mine, theirs }`, with both sides as lines of text. */
function describeFields(view, { op: { table }, mine, theirs, differing }) {
  const differs = new Set(differing.map(shownAs));
  const isTelling = (value) => value != null && value !== "" && value !== false && value.length !== 0 && !isId(value);
  const names = definitionOf(table).fieldNames.filter(
    (name) => differs.has(name) || (shownAs(name) === name && isTelling((mine ?? theirs)[name])),
  );
  return Promise.all(
    names.map(async (name) => ({
      name,
      label: fieldLabel(table, name),
      differs: differs.has(name),
      mine: mine && (await fieldLines(view, table, name, mine[name])),
      theirs: theirs && (await fieldLines(view, table, name, theirs[name])),
    })),
  );
}

async function readConflict(view, table, rowId) {
  await readOutbox(view);
  const conflict = await conflicts.readConflict(currentDevice().store, { table, row_id: rowId });
  if (!conflict) return null;
  const { op, theirChange } = conflict;
  await view.list(table, op.home);
  return {
    ...conflict,
    title: (await presentRow(table, conflict.theirs ?? op.payload, view, op.home)).title,
    theirName: theirChange.byName ?? (await view.get("users", theirChange.updated_by))?.name,
    fields: await describeFields(view, conflict),
  };
}

/** A row's open conflict in words, or null once there is none. */
export function useConflict(table, rowId) {
  const { i18n } = useTranslation();
  return useLiveQuery((view) => readConflict(view, table, rowId), [table, rowId, i18n.language]);
}

/** `keep` is "mine", "theirs", or the names of the shown fields to take from mine. */
export function resolveConflict(conflict, keep) {
  const choice = Array.isArray(keep) ? conflict.differing.filter((name) => keep.includes(shownAs(name))) : keep;
  return conflicts.resolveConflict(currentDevice().store, conflict, choice);
}
