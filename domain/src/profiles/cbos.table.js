import { hasParentDealings } from "../books/dealings.js";
import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { coded, field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { anyone } from "../records/roles.js";
import { loadSubmitBlockers } from "./checklist.js";
import { belongsWithin, CBO_TYPES, childrenOf, isSameSet, PARENT_TYPES, PRACTICE_FIELDS } from "./federation.js";
import { mayReview } from "./review.js";

const { required } = field;

export const CBO_STATUSES = ["draft", "submitted", "returned", "approved"];
export const MEETING_FREQUENCIES = ["weekly", "fortnightly", "monthly"];

const shaped = (pattern, code) => field.text(40).matches(pattern, { message: coded(code), excludeEmptyString: true });

/** What a supervisor approves: a change to any of these needs a new review. */
const profileFields = {
  type: required(field.oneOf(CBO_TYPES)),
  name: required(field.text()),
  parent_id: field.id(),
  village: required(field.text()),
  formation_date: required(field.day()),
  bank_account: shaped(/^\d{6,20}$/, "BANK_ACCOUNT_UNREADABLE"),
  ifsc: shaped(/^[A-Z]{4}0[A-Z\d]{6}$/, "IFSC_UNREADABLE"),
  meeting_frequency: field.oneOf(MEETING_FREQUENCIES),
  savings_amount: field.paise(),
  resolution_doc_id: field.id(),
  /** The member who speaks for this CBO in its parent. */
  representative_id: field.id(),
};

export const CBO_PROFILE_FIELDS = Object.keys(profileFields);

/** The parts of a profile that a reviewer can point at when returning it. */
export const RETURNABLE_PARTS = [...CBO_PROFILE_FIELDS, "members", "bearers"];

/** Whoever last wrote a submitted profile put it forward, and so is its author. */
export const mayApproveProfile = ({ actor, before }) => mayReview({ actor, authorId: before.updated_by, cbo: before });
export const mayReturnProfile = ({ actor, before }) => mayReview({ actor, cbo: before });

const isChanged = ({ row, before }, ...names) => changedFields(before, row, names).length > 0;

async function isEmpty(view, cboId) {
  for (const table of ["members", "office_bearers", "meetings", "loans"]) {
    if ((await view.list(table, cboId)).length > 0) return false;
  }
  return childrenOf(await view.list("cbos"), cboId).length === 0;
}

/** She may join a federation that she works on, or that another CBO of hers is already in. */
async function mayJoin(view, parentId) {
  if (await view.reaches(parentId)) return true;
  for (const sibling of childrenOf(await view.list("cbos"), parentId)) {
    if (await view.reaches(sibling.id)) return true;
  }
  return false;
}

async function parentProblem(context) {
  const { row, view } = context;
  if (!row.parent_id || !isChanged(context, "parent_id", "type")) return false;
  const type = PARENT_TYPES[row.type];
  if (!type) return problem("CLF_HAS_NO_PARENT", "parent_id");
  const parent = await view.get("cbos", row.parent_id);
  if (!parent || !(await mayJoin(view, parent.id))) return problem("PARENT_NOT_YOURS", "parent_id");
  if (parent.type !== type || parent.id === row.id) return problem("PARENT_WRONG_TYPE", "parent_id", { type });
  return !isSameSet(parent, row) && problem("PARENT_OTHER_SET", "parent_id");
}

/** Only the server starts a practice set. Its owner may add to it: under a parent in it, or for an exercise of hers. */
async function keepsPracticeSet(context) {
  const { row, before, actor, view } = context;
  if (!isChanged(context, ...PRACTICE_FIELDS)) return true;
  if (before || row.practice_owner_id !== actor.id) return false;
  if (!row.attempt_id) return Boolean(row.parent_id);
  return (await view.get("exercise_attempts", row.attempt_id))?.user_id === actor.id;
}

async function representativeProblem(context) {
  const { row, view } = context;
  if (!row.representative_id || !isChanged(context, "representative_id")) return false;
  const member = await view.get("members", row.representative_id);
  return !(member && (await belongsWithin(view, member, row.id))) && problem("MEMBER_NOT_IN_CBO", "representative_id");
}

async function reviewProblems(context) {
  const { row, before, view, today } = context;
  const hasMoved = row.status !== before?.status;
  // An edit to an approved profile goes back for review as it is; its gaps stop the next approval.
  const mustBeComplete =
    hasMoved && (row.status === "approved" || (row.status === "submitted" && before?.status !== "approved"));
  return [
    row.status === "approved" && isChanged(context, ...CBO_PROFILE_FIELDS) && problem("EDIT_NEEDS_REVIEW", "status"),
    hasMoved && row.status === "returned" && !row.return_reason?.trim() && problem("REQUIRED", "return_reason"),
    row.return_reason &&
      isChanged(context, "return_reason", "return_fields") &&
      !(before && mayReturnProfile(context)) &&
      problem("FORBIDDEN", "return_reason"),
    ...(mustBeComplete ? await loadSubmitBlockers(view, row, today) : []),
  ];
}

export const cbos = defineRecord({
  table: "cbos",
  scope: "cbo",
  home: (row) => row.id,
  fields: {
    ...profileFields,
    status: required(field.oneOf(CBO_STATUSES)).default("draft"),
    return_reason: field.text(500),
    return_fields: field.list(field.oneOf(RETURNABLE_PARTS), RETURNABLE_PARTS.length),
    practice_owner_id: field.id(),
    attempt_id: field.id(),
  },
  mayWrite: keepsPracticeSet,
  mayDelete: ({ row }) => !row.practice_owner_id,
  sharedUp: anyone,
  sharedDown: anyone,
  moves: {
    new: { draft: anyone, submitted: anyone },
    draft: { submitted: anyone },
    submitted: { approved: mayApproveProfile, returned: mayReturnProfile },
    returned: { submitted: anyone },
    approved: { submitted: anyone },
  },
  async check(context) {
    const { row, before, today, view } = context;
    return [
      row.formation_date > today && problem("DATE_IN_FUTURE", "formation_date"),
      before && before.type !== row.type && !(await isEmpty(view, row.id)) && problem("TYPE_IS_FIXED", "type"),
      await parentProblem(context),
      before?.parent_id &&
        isChanged(context, "parent_id") &&
        (await hasParentDealings(view, before)) &&
        problem("PARENT_IS_FIXED", "parent_id"),
      await representativeProblem(context),
      ...(await reviewProblems(context)),
    ];
  },
  checkDelete: async ({ row, view }) => [
    (row.status !== "draft" || !(await isEmpty(view, row.id))) && problem("CBO_IN_USE"),
  ],
});
