// A party is whoever saves and borrows in a CBO: a member in an SHG, a member CBO in a federation.
import { problem } from "../records/problem.js";
import { indexById } from "../values/index.js";

export const isFederation = (cbo) => cbo.type !== "SHG";

/** The field by which a line of this CBO's meetings or cut-off names its party. */
export const partyField = (cbo) => (isFederation(cbo) ? "child_cbo_id" : "member_id");

export const partyOf = (line) => line.member_id ?? line.child_cbo_id;

export const namesParty = (record, partyId) => record.entries.some((line) => partyOf(line) === partyId);

export const LINE_AMOUNTS = ["savings", "repayment", "fine", "withdrawal"];

export const hasMoney = (line) => LINE_AMOUNTS.some((name) => line[name] > 0);

export const loadParties = async (view, cbo) =>
  isFederation(cbo)
    ? (await view.list("cbos")).filter((other) => other.parent_id === cbo.id)
    : view.list("members", cbo.id);

/** Each line must name a different party of this CBO. One that has moved away keeps its old attendance. */
export async function partyProblem({ cbo, row, before, view }) {
  const ids = row.entries.map((line) => line[partyField(cbo)]);
  if (ids.some((id) => !id)) return problem("LINE_OF_STRANGER", "entries");
  if (new Set(ids).size < ids.length) return problem("LINE_REPEATED", "entries");
  const [table, link] = isFederation(cbo) ? ["cbos", "parent_id"] : ["members", "cbo_id"];
  const own = indexById((await view.getMany(table, ids)).filter((party) => party[link] === cbo.id));
  const isAllowed = (line) =>
    own.has(partyOf(line)) || (before && !hasMoney(line) && namesParty(before, partyOf(line)));
  return !row.entries.every(isAllowed) && problem("LINE_OF_STRANGER", "entries");
}
