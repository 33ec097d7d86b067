// How CBOs nest: SHGs in a VO, VOs in a CLF.
import { changedFields } from "../records/changedFields.js";
import { foldName, groupBy, sortBy } from "../values/index.js";

export const CBO_TYPES = ["SHG", "VO", "CLF"];

/** The type that a CBO's parent must have. A CLF has no parent. */
export const PARENT_TYPES = { SHG: "VO", VO: "CLF" };

/** Mark a CBO of a trainee's practice set, and the attempt at an exercise that it was made for. */
export const PRACTICE_FIELDS = ["practice_owner_id", "attempt_id"];

export const isSameSet = (one, other) => changedFields(one, other, PRACTICE_FIELDS).length === 0;

export const childrenOf = (cbos, cboId) => cbos.filter((cbo) => cbo.parent_id === cboId);

/** The CBO's id, then its VO's and its CLF's, as far as this side knows them. */
export async function loadLineage(view, cboId) {
  const cbo = await view.get("cbos", cboId);
  if (!cbo?.parent_id) return [cboId];
  const parent = await view.get("cbos", cbo.parent_id);
  return [cboId, cbo.parent_id, parent?.parent_id].filter(Boolean);
}

/** The SHGs whose members belong to a CBO: itself, or those below it. */
export async function loadShgsWithin(view, cbo) {
  if (cbo.type === "SHG") return [cbo];
  const cbos = await view.list("cbos");
  const children = childrenOf(cbos, cbo.id);
  return cbo.type === "VO" ? children : children.flatMap((vo) => childrenOf(cbos, vo.id));
}

/** Whether a member is in this CBO, or in an SHG below it. */
export const belongsWithin = async (view, member, cboId) => (await loadLineage(view, member.cbo_id)).includes(cboId);

/** Each CBO followed by those under it, as `{ cbo, ancestorIds, childCount }`. Practice sets come last. */
export function federationTree(cbos) {
  const ids = new Set(cbos.map(({ id }) => id));
  const inOrder = sortBy(
    cbos.map((cbo) => ({ cbo, name: foldName(cbo.name) })),
    ({ cbo }) => Boolean(cbo.practice_owner_id),
    ({ cbo }) => -CBO_TYPES.indexOf(cbo.type),
    ({ name }) => name,
  ).map(({ cbo }) => cbo);
  const byParent = groupBy(inOrder, (cbo) => (ids.has(cbo.parent_id) ? cbo.parent_id : undefined));
  const branch = (ancestorIds) =>
    (byParent.get(ancestorIds.at(-1)) ?? []).flatMap((cbo) => [
      { cbo, ancestorIds, childCount: byParent.get(cbo.id)?.length ?? 0 },
      ...branch([...ancestorIds, cbo.id]),
    ]);
  return branch([]);
}
