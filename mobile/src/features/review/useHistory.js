import { definitionOf, fieldChanges, indexById } from "@cooperative-erp/domain";
import { useLiveQuery } from "../records";
import { useSyncedRemote } from "./useReviews";

const UNSHOWN = ["id", "cbo_id", "serial", "practice_owner_id", "attempt_id"];

async function describe(view, table, revisions) {
  const shown = definitionOf(table).fieldNames.filter((name) => !UNSHOWN.includes(name));
  const pointedAt = (...keys) => revisions.flatMap(({ payload }) => keys.map((key) => payload?.[key]));
  const named = [
    ...(await view.getMany("members", pointedAt("member_id", "representative_id"))),
    ...(await view.getMany("cbos", pointedAt("parent_id"))),
  ];
  const users = indexById(await view.list("users"));
  const entries = revisions.map(({ version, payload, updated_by, updated_at }, index) => {
    const before = revisions[index - 1]?.payload;
    const kind = payload ? (before ? "changed" : "added") : "removed";
    const fields = payload ? fieldChanges(before, payload, shown) : [];
    const isWorthShowing = ({ to }) => kind !== "added" || (to && to !== "none");
    return { version, kind, at: updated_at, by: users.get(updated_by)?.name, fields: fields.filter(isWorthShowing) };
  });
  return { entries: entries.reverse(), names: Object.fromEntries(named.map(({ id, name }) => [id, name])) };
}

/** Who changed what in a record, newest first. One that the server has not had yet has no entries. */
export function useHistory(table, id) {
  const remote = useSyncedRemote(["history", table, id], `/records/${table}/${id}/history`);
  const revisions = remote.data;
  const local = useLiveQuery((view) => revisions && describe(view, table, revisions), [table, revisions], {
    keepData: true,
  });
  if (remote.error?.status === 404) return { data: { entries: [] }, reload: remote.reload };
  return { ...remote, data: local.data, loading: remote.loading || local.loading, error: remote.error ?? local.error };
}
