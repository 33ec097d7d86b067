import { findRecords, listRevisions } from "../repos/records.repo.js";
import { ApiError } from "../utils/apiError.js";
import { homesFor, isShown, reachOf } from "./reach.service.js";
import { shelfOf } from "./recordFormat.service.js";

/** Each version of a row that this person may see, oldest first. */
export async function historyOf(ctx, scope, { table, id }) {
  const shelf = shelfOf(table, scope.block.id);
  const [record] = await findRecords(ctx.db, shelf, table, [id]);
  const reach = await reachOf(ctx, scope);
  const audience = { actor: scope.actor, homes: homesFor(reach, [...reach.cbos.values()].filter(reach.reaches)) };
  if (!record || !isShown(record, audience)) throw new ApiError(404, "NOT_FOUND");
  return [...(await listRevisions(ctx.db, shelf, table, [id])), record]
    .filter((revision) => isShown(record, audience, revision))
    .map(({ version, deleted, payload, updated_by, updated_at }) => ({
      version,
      op: deleted ? "delete" : "upsert",
      payload: deleted ? null : JSON.parse(payload),
      updated_by,
      updated_at,
    }));
}
