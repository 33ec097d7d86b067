// Duplicate office bearers. A `holding` is one post with its holder and CBO: `{ bearer, member, cbo }`.
import { groupBy, indexById } from "../values/index.js";
import { hasEndedBy, holdsPostOn } from "./terms.js";

export const MAX_CBOS_PER_BEARER = 2;

/** Blank IDs never match, and a practice set, like each attempt in it, is a world of its own. */
const personKey = ({ bearer, member, cbo }) =>
  [cbo.practice_owner_id, cbo.attempt_id, member?.id_number_hash || bearer.member_id].join("/");

function ruleBroken(own, other, cboCount) {
  if (own.cbo.id === other.cbo.id) return "DUPLICATE_TWO_POSTS";
  if (own.bearer.member_id !== other.bearer.member_id) return "DUPLICATE_SAME_ID";
  return cboCount > MAX_CBOS_PER_BEARER ? "DUPLICATE_TOO_MANY_CBOS" : null;
}

/** Names a clash the same way from either of its posts, so that one override settles it for both. */
const clashKey = (code, own, other) => [code, ...[own.bearer.id, other.bearer.id].sort()].join("/");

const overrideOf = ({ override }, key) =>
  override?.clashes.includes(key) ? { by: override.by, on: override.on, reason: override.reason } : null;

function describeClash(code, own, other) {
  const key = clashKey(code, own, other);
  return {
    key,
    code,
    cbo_id: own.cbo.id,
    bearer_id: own.bearer.id,
    member_id: own.bearer.member_id,
    other_cbo_id: other.cbo.id,
    params: { own_post: own.bearer.post, post: other.bearer.post, cbo: other.cbo.name, max: MAX_CBOS_PER_BEARER },
    override: overrideOf(own.bearer, key) ?? overrideOf(other.bearer, key),
  };
}

/** The clashes of `own` among one person's holdings. An overlap that has ended is history, and no clash. */
function clashesOf(own, holdings, today) {
  // Posts can only begin to overlap on a day when one of them starts.
  const days = new Set([today, ...holdings.map(({ bearer }) => bearer.from).filter((day) => day > today)]);
  const clashes = new Map();
  for (const day of days) {
    const held = holdings.filter(({ bearer }) => holdsPostOn(bearer, day));
    if (!held.includes(own)) continue;
    const cboCount = new Set(held.map(({ cbo }) => cbo.id)).size;
    for (const other of held) {
      const code = other !== own && ruleBroken(own, other, cboCount);
      if (code) clashes.set(other, describeClash(code, own, other));
    }
  }
  return [...clashes.values()];
}

/** Every clash of every holding, once from each side. `code` and `params` make its reason. */
export const findClashes = (holdings, today) =>
  [...groupBy(holdings, personKey).values()]
    .filter((ofOnePerson) => ofOnePerson.length > 1)
    .flatMap((ofOnePerson) => ofOnePerson.flatMap((own) => clashesOf(own, ofOnePerson, today)));

/** The posts that have not ended, in all the CBOs that this side knows. */
export async function loadHoldings(view, today) {
  const bearers = (await view.list("office_bearers")).filter((bearer) => !hasEndedBy(bearer, today));
  const named = async (table, key) =>
    indexById(await view.getMany(table, [...new Set(bearers.map((row) => row[key]))]));
  const members = await named("members", "member_id");
  const cbos = await named("cbos", "cbo_id");
  return bearers
    .filter((bearer) => cbos.has(bearer.cbo_id))
    .map((bearer) => ({ bearer, member: members.get(bearer.member_id), cbo: cbos.get(bearer.cbo_id) }));
}

/** The clashes of one CBO's posts. */
export const loadClashes = async (view, cboId, today) =>
  findClashes(await loadHoldings(view, today), today).filter((clash) => clash.cbo_id === cboId);

/**
 * Adds to a device's clashes those that only the server can see. The device is the authority on the CBOs in
 * `knownCboIds` and on `bearers`, the running posts of this one, since it may hold changes that are not sent yet.
 */
export function withServerClashes(clashes, serverClashes, { bearers, knownCboIds }) {
  const byId = indexById(bearers);
  const isOutOfSight = (clash) => !knownCboIds.has(clash.other_cbo_id);
  // A third CBO out of sight also puts the two in sight over the limit.
  const reachesOut = (clash) =>
    isOutOfSight(clash) ||
    (clash.code === "DUPLICATE_TOO_MANY_CBOS" &&
      serverClashes.some((other) => other.bearer_id === clash.bearer_id && isOutOfSight(other)));
  const unseen = serverClashes
    .filter((clash) => reachesOut(clash) && byId.get(clash.bearer_id)?.member_id === clash.member_id)
    .filter((clash) => !clashes.some(({ key }) => key === clash.key))
    .map((clash) => ({ ...clash, override: overrideOf(byId.get(clash.bearer_id), clash.key) ?? clash.override }));
  return [...clashes, ...unseen];
}
