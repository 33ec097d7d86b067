// What a set of answers does to the books, worked out by the real books.
import { balancesOf } from "../../books/accounts.js";
import { loadBookFacts } from "../../books/facts.js";
import { journalOf } from "../../books/journal.js";
import { memoryView } from "../../records/memoryView.js";
import { groupBy } from "../../values/index.js";
import { finalWrites } from "../invent/world.js";
import { PARTS } from "../parts/index.js";

const MEMBER_ACCOUNTS = ["savings_held", "loans_given", "fines_and_fees"];

const postingParts = (scene) => scene.parts.filter(({ kind }) => PARTS[kind].writes);

export const hasBooks = (scene) => postingParts(scene).length > 0;

export async function loadPostings(scene, view) {
  const facts = await loadBookFacts(view, postingParts(scene)[0].cbo.id);
  return facts ? journalOf(facts).postings : [];
}

export function postingsWith(scene, answers) {
  const hers = postingParts(scene).flatMap((part) => PARTS[part.kind].writes(part, answers));
  const tables = groupBy(finalWrites([...scene.given, ...hers]), ({ table }) => table);
  const rows = Object.fromEntries([...tables].map(([table, writes]) => [table, writes.map(({ row }) => row)]));
  return loadPostings(scene, memoryView(rows));
}

/** `[{ account, change }]`, for each account that the `actual` postings leave higher or lower than the `right` ones. */
export function balanceChanges(right, actual) {
  const [due, hers] = [right, actual].map(balancesOf);
  return Object.keys(due)
    .map((account) => ({ account, change: hers[account] - due[account] }))
    .filter(({ change }) => change !== 0);
}

/** The same with a `subject`, for accounts that are wrong for several members, which their total can hide. */
export function memberChanges(scene, right, actual) {
  const changes = postingParts(scene)[0].parties.flatMap(({ id, name }) => {
    const own = (postings) => postings.filter(({ party_id }) => party_id === id);
    return balanceChanges(own(right), own(actual)).map((change) => ({ ...change, subject: name }));
  });
  return MEMBER_ACCOUNTS.map((name) => changes.filter(({ account }) => account === name))
    .filter((ofAccount) => ofAccount.length > 1)
    .flat();
}
