import { mixed } from "yup";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { nobody } from "../records/roles.js";

/** A profile as it was last approved, under its CBO's id. Only the server keeps it, to show what has changed since. */
export const profileApprovals = defineRecord({
  table: "profile_approvals",
  scope: "block",
  fields: { profile: field.required(mixed()) },
  mayWrite: nobody,
  mayRead: nobody,
});
