import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { anyone } from "../records/roles.js";
import { belongsWithin } from "./federation.js";
import { mayReview } from "./review.js";
import { hasEndedBy, POSTS } from "./terms.js";

const { required } = field;

const profileFields = {
  member_id: required(field.id()),
  post: required(field.oneOf(POSTS)),
  from: required(field.day()),
  to: field.day(),
};

export const BEARER_PROFILE_FIELDS = Object.keys(profileFields);

export const mayOverrideClash = ({ actor, bearer, cbo }) => mayReview({ actor, authorId: bearer.created_by, cbo });

/** Anyone may drop an override. Only a reviewer may give one, or carry it over to another member or post. */
async function keepsOverrideHonest({ row, before, actor, view }) {
  if (!row.override || changedFields(before, row, ["override", "member_id", "post"]).length === 0) return true;
  if (!before || row.override.by !== actor.id) return false;
  return mayOverrideClash({ actor, bearer: before, cbo: await view.get("cbos", row.cbo_id) });
}

async function holderProblem({ row, before, view, today }) {
  const isNewHolder = row.member_id !== before?.member_id;
  const member = await view.get("members", row.member_id);
  if (isNewHolder && !(member && (await belongsWithin(view, member, row.cbo_id)))) {
    return problem("MEMBER_NOT_IN_CBO", "member_id");
  }
  return member?.left_on && !hasEndedBy(row, today) && problem("BEARER_HAS_LEFT", "member_id", { name: member.name });
}

/** The spec's `duplicate_flag` and `duplicate_reason` are not stored: `findClashes` works them out. */
export const officeBearers = defineRecord({
  table: "office_bearers",
  scope: "cbo",
  fields: {
    cbo_id: required(field.id()),
    ...profileFields,
    override: field.group({
      by: required(field.id()),
      on: required(field.day()),
      reason: required(field.text(500)),
      /** The keys of the clashes that were accepted. Any other still stops Submit. */
      clashes: required(field.list(field.text(), 100)),
    }),
  },
  mayWrite: keepsOverrideHonest,
  mayDelete: anyone,
  sharedUp: anyone,
  async check(context) {
    const { row, before, view } = context;
    const cbo = await view.get("cbos", row.cbo_id);
    if (!cbo) return [problem("MISSING_OWNER")];
    return [
      await holderProblem(context),
      row.from !== before?.from && row.from < cbo.formation_date && problem("EARLIER_THAN_FORMATION", "from"),
      row.to < row.from && problem("TERM_ENDS_BEFORE_START", "to"),
    ];
  },
});
