// What a supervisor is shown of the block's profiles. It reads the whole block, so it runs on the server.
import { problem } from "../records/problem.js";
import { groupBy, indexById, sortBy, stableId } from "../values/index.js";
import { mayApproveProfile } from "./cbos.table.js";
import { profileAdvice, submitBlockers } from "./checklist.js";
import { findClashes, loadClashes, loadHoldings } from "./duplicates.js";
import { activeMembers } from "./membership.js";
import { loadReviewedProfile, profileChanges } from "./profileChanges.js";

const summaryOf = ({ id, name, type, village, status }) => ({ id, name, type, village, status });

/** Changes when anything that a reviewer approves does. */
export const reviewStamp = (profile) => stableId("review", JSON.stringify(profile));

/** Submitted profiles, oldest first, and the CBOs that a duplicate keeps from being submitted. No practice sets. */
export async function loadReviewQueue(view, today) {
  const cbos = (await view.list("cbos")).filter((cbo) => !cbo.practice_owner_id);
  const submitted = sortBy(
    cbos.filter((cbo) => cbo.status === "submitted"),
    (cbo) => cbo.updated_at,
  );
  const users = indexById(await view.list("users"));
  const approvals = indexById(
    await view.getMany(
      "profile_approvals",
      submitted.map(({ id }) => id),
    ),
  );
  const open = findClashes(await loadHoldings(view, today), today).filter((clash) => !clash.override);
  const clashesByCbo = groupBy(open, (clash) => clash.cbo_id);
  return {
    profiles: submitted.map((cbo) => ({
      ...summaryOf(cbo),
      submitted_by: users.get(cbo.updated_by)?.name ?? null,
      submitted_at: cbo.updated_at,
      was_approved: approvals.has(cbo.id),
    })),
    duplicates: sortBy(
      cbos.filter(({ id }) => clashesByCbo.has(id)),
      ({ name }) => name,
    ).map((cbo) => ({
      ...summaryOf(cbo),
      clashes: clashesByCbo.get(cbo.id),
    })),
  };
}

/** The names of the members and CBOs that versions of a profile point at, by id. */
async function loadNames(view, profiles) {
  const cbos = profiles.flatMap((profile) => profile.cbos);
  const bearers = profiles.flatMap((profile) => profile.office_bearers);
  const memberIds = [...bearers.map((row) => row.member_id), ...cbos.map((row) => row.representative_id)];
  const named = [
    ...profiles.flatMap((profile) => profile.members),
    ...(await view.getMany("members", memberIds.filter(Boolean))),
    ...(await view.getMany("cbos", cbos.map((row) => row.parent_id).filter(Boolean))),
  ];
  return Object.fromEntries(named.map(({ id, name }) => [id, name]));
}

/** Members whose ID is also on the roll of another SHG in the block. */
async function loadSharedIds(view, cbo, members, today) {
  const byHash = new Map(activeMembers(members, today).map((member) => [member.id_number_hash || undefined, member]));
  byHash.delete(undefined);
  if (byHash.size === 0) return [];
  const twins = activeMembers(await view.list("members"), today).filter(
    (other) => other.cbo_id !== cbo.id && byHash.has(other.id_number_hash),
  );
  const shgs = indexById(
    await view.getMany(
      "cbos",
      twins.map((twin) => twin.cbo_id),
    ),
  );
  return twins
    .filter((twin) => !shgs.get(twin.cbo_id).practice_owner_id)
    .map((twin) =>
      problem("ID_IN_TWO_SHGS", "members", {
        name: byHash.get(twin.id_number_hash).name,
        cbo: shgs.get(twin.cbo_id).name,
      }),
    );
}

/** One profile, what has changed in it since its last approval (null before the first), and what is wrong with it. */
export async function loadReview(view, cbo, { actor, today }) {
  const profile = await loadReviewedProfile(view, cbo);
  const approval = await view.get("profile_approvals", cbo.id);
  const members = await view.list("members", cbo.id);
  const facts = { cbo, members, bearers: profile.office_bearers, today };
  return {
    cbo: summaryOf(cbo),
    seen: reviewStamp(profile),
    profile,
    approved_at: approval?.updated_at ?? null,
    changes: approval ? profileChanges(approval.profile, profile) : null,
    names: await loadNames(view, approval ? [approval.profile, profile] : [profile]),
    blockers: submitBlockers({ ...facts, clashes: await loadClashes(view, cbo.id, today) }),
    advice: [...(await loadSharedIds(view, cbo, members, today)), ...profileAdvice(facts)],
    may_approve: mayApproveProfile({ actor, before: cbo }),
  };
}
