// What a reviewer must look at: how a profile differs from the one last approved.
import { changedFields } from "../records/changedFields.js";
import { indexById, sortBy } from "../values/index.js";
import { CBO_PROFILE_FIELDS } from "./cbos.table.js";
import { MEMBER_PROFILE_FIELDS } from "./members.table.js";
import { BEARER_PROFILE_FIELDS } from "./officeBearers.table.js";
import { inRegisterOrder } from "./membership.js";
import { POSTS } from "./terms.js";

/** The fields of each table that a supervisor approves. */
export const REVIEWED_FIELDS = {
  cbos: CBO_PROFILE_FIELDS,
  members: MEMBER_PROFILE_FIELDS,
  office_bearers: BEARER_PROFILE_FIELDS,
};

/** Whether a write, or with no `row` a delete, takes an approved profile back to review. */
export const needsNewReview = (table, before, row) => changedFields(before, row, REVIEWED_FIELDS[table]).length > 0;

/** Each field among `names` that differs, with both values. A changed hash shows as its last 4 digits. */
export function fieldChanges(before, after, names) {
  const shown = changedFields(before, after, names).map((name) => (name === "id_number_hash" ? "id_last4" : name));
  return [...new Set(shown)].map((name) => ({ name, from: before?.[name] ?? null, to: after?.[name] ?? null }));
}

function rowChanges(table, approvedRows, currentRows) {
  const [approved, current] = [indexById(approvedRows), indexById(currentRows)];
  return [...new Set([...current.keys(), ...approved.keys()])].flatMap((id) => {
    const [before, row] = [approved.get(id), current.get(id)];
    if (!before || !row) return [{ table, kind: row ? "added" : "removed", row: row ?? before, fields: [] }];
    const fields = fieldChanges(before, row, REVIEWED_FIELDS[table]);
    return fields.length > 0 ? [{ table, kind: "changed", row, fields }] : [];
  });
}

/** Compares two `{ cbos, members, office_bearers }` of one CBO, giving `{ table, kind, row, fields }` for each row. */
export const profileChanges = (approved, current) =>
  Object.keys(REVIEWED_FIELDS).flatMap((table) => rowChanges(table, approved[table], current[table]));

const reviewedPart = (table) => (row) =>
  Object.fromEntries(["id", ...REVIEWED_FIELDS[table]].map((name) => [name, row[name] ?? null]));

/** All that a reviewer approves of a CBO, and nothing else, in a fixed order. */
export async function loadReviewedProfile(view, cbo) {
  const bearers = await view.list("office_bearers", cbo.id);
  const rows = {
    cbos: [cbo],
    members: inRegisterOrder(await view.list("members", cbo.id)),
    office_bearers: sortBy(
      bearers,
      ({ post }) => POSTS.indexOf(post),
      ({ id }) => id,
    ),
  };
  return Object.fromEntries(Object.entries(rows).map(([table, list]) => [table, list.map(reviewedPart(table))]));
}
