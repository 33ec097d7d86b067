// What a set of answers does to the books, worked out by the real books.
import { balancesOf } from "../../books/accounts.js";
import { loadBookFacts } from "../../books/facts.js";
import { journalOf } from "../../books/journal.js";
import { memoryView } from "../../records/memoryView.js";
import { groupBy } from "../../values/index.js";
import { finalWrites } from "../invent/world.js";
import { PARTS } from "../parts/index.js";

const postingParts = (scene) => scene.parts.filter(({ kind }) => PARTS[kind].writes);

export const hasBooks = (scene) => postingParts(scene).length > 0;

export async function loadBalances(scene, view) {
  const facts = await loadBookFacts(view, postingParts(scene)[0].cbo.id);
  return balancesOf(facts ? journalOf(facts).postings : []);
}

export function balancesWith(scene, answers) {
  const hers = postingParts(scene).flatMap((part) => PARTS[part.kind].writes(part, answers));
  const tables = groupBy(finalWrites([...scene.given, ...hers]), ({ table }) => table);
  const rows = Object.fromEntries([...tables].map(([table, writes]) => [table, writes.map(({ row }) => row)]));
  return loadBalances(scene, memoryView(rows));
}

/** `[{ account, change }]`, for each account that is higher or lower than it should be. */
export const balanceChanges = (right, actual) =>
  Object.keys(right)
    .map((account) => ({ account, change: actual[account] - right[account] }))
    .filter(({ change }) => change !== 0);
