export {
  CBO_PROFILE_FIELDS,
  CBO_STATUSES,
  mayApproveProfile,
  mayReturnProfile,
  MEETING_FREQUENCIES,
  RETURNABLE_PARTS,
} from "./cbos.table.js";
export * from "./checklist.js";
export * from "./duplicates.js";
export * from "./federation.js";
export { KYC_STATUSES, loadPostsOf, MEMBER_PROFILE_FIELDS } from "./members.table.js";
export * from "./membership.js";
export { BEARER_PROFILE_FIELDS, mayOverrideClash } from "./officeBearers.table.js";
export * from "./review.js";
export * from "./terms.js";
export * from "./birth.js";
export * from "./memberImport.js";
export * from "./memberSheet.js";
export * from "./profileChanges.js";
export * from "./soundKey.js";
export * from "./reviewSheet.js";
