// What a profile still lacks. Each line is a problem whose `field` says which part of the profile mends it.
import { problem } from "../records/problem.js";
import { loadClashes } from "./duplicates.js";
import { PARENT_TYPES } from "./federation.js";
import { activeMembers, SHG_MIN_MEMBERS } from "./membership.js";
import { holderOf } from "./terms.js";

/** What stops Submit and approval. */
export function submitBlockers({ cbo, members, bearers, clashes, today }) {
  const count = activeMembers(members, today).length;
  return [
    cbo.type === "SHG" &&
      count < SHG_MIN_MEMBERS &&
      problem("TOO_FEW_MEMBERS", "members", { count, min: SHG_MIN_MEMBERS }),
    !holderOf(bearers, "president", today) && problem("NO_PRESIDENT", "president"),
    !holderOf(bearers, "secretary", today) && problem("NO_SECRETARY", "secretary"),
    ...clashes
      .filter((clash) => !clash.override)
      .map(({ code, params, bearer_id }) => problem(code, "bearers", { ...params, bearer_id })),
  ].filter(Boolean);
}

/** Gaps that are worth filling but stop nothing. */
export function profileAdvice({ cbo, members, bearers, today }) {
  const active = activeMembers(members, today);
  const lacking = (code, has) => {
    const without = active.filter((member) => !has(member));
    return without.length > 0 && problem(code, "member", { count: without.length, member_id: without[0].id });
  };
  return [
    !holderOf(bearers, "treasurer", today) && problem("NO_TREASURER", "treasurer"),
    cbo.type in PARENT_TYPES && !cbo.parent_id && problem("NO_PARENT", "parent_id", { type: PARENT_TYPES[cbo.type] }),
    !cbo.bank_account && problem("NO_BANK_ACCOUNT", "bank_account"),
    cbo.bank_account && !cbo.ifsc && problem("NO_IFSC", "ifsc"),
    !cbo.resolution_doc_id && problem("NO_FORMATION_RESOLUTION", "resolution_doc_id"),
    lacking("MEMBERS_WITHOUT_ID", (member) => member.id_number_hash),
    lacking("MEMBERS_WITHOUT_PHOTO", (member) => member.photo_doc_id),
  ].filter(Boolean);
}

export const loadSubmitBlockers = async (view, cbo, today) =>
  submitBlockers({
    cbo,
    members: await view.list("members", cbo.id),
    bearers: await view.list("office_bearers", cbo.id),
    clashes: await loadClashes(view, cbo.id, today),
    today,
  });
