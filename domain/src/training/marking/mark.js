// The one marking engine. The phone runs it for her at once, and the server again on the records that reach it.
import { balancesOf } from "../../books/accounts.js";
import { sumBy } from "../../values/index.js";
import { PARTS } from "../parts/index.js";
import { balanceChanges, hasBooks, loadPostings, memberChanges, postingsWith } from "./books.js";
import { isSameAnswer, keyOf } from "./entries.js";
import { findSlips } from "./findSlips.js";

const STRAY_COST = 35;

/** Her answers by entry key. */
export async function readAnswers({ parts }, view, today) {
  const answers = {};
  for (const part of parts) Object.assign(answers, await PARTS[part.kind].read(part, view, today));
  return answers;
}

const costOf = (scene, { differences }) =>
  differences.length > 0 ? Math.max(...differences.map(({ entry }) => entry.cost ?? scene.slipCost)) : STRAY_COST;

const answersOf = (scene, { wrong }) => ({ ...keyOf(scene.entries), ...wrong });

const slipsOf = (scene, marks) => [
  ...findSlips(scene.entries, answersOf(scene, marks)),
  ...(marks.stray.length > 0 ? [{ kind: "books_differ", differences: [] }] : []),
];

/**
 * Gives `{ score, mistakes, wrong, stray }`: the kind of each slip, her answers that differ from the key, and what is
 * in her books beyond the marked entries, such as a second meeting.
 */
export async function markScene(scene, view, today) {
  const answers = await readAnswers(scene, view, today);
  const differing = scene.entries.filter((entry) => !isSameAnswer(entry, entry.right, answers[entry.key]));
  const wrong = Object.fromEntries(differing.map(({ key }) => [key, answers[key] ?? null]));
  const isStarted = differing.every(({ cost = 0 }) => cost < 100);
  const stray =
    hasBooks(scene) && isStarted
      ? balanceChanges(await postingsWith(scene, answers), await loadPostings(scene, view))
      : [];
  const slips = slipsOf(scene, { wrong, stray });
  const score = Math.max(0, 100 - sumBy(slips, (slip) => costOf(scene, slip)));
  return { score, mistakes: slips.map(({ kind }) => kind), wrong, stray };
}

/**
 * Marks laid out for reading: `answers`, `slips` with the `cost` of each and its `effects` on the books if it were the
 * only one, and `books`, each account as it is in hers and in the key.
 */
export async function explainMarks(scene, marks) {
  const key = keyOf(scene.entries);
  const answers = answersOf(scene, marks);
  const postingsFor = (given) => (hasBooks(scene) ? postingsWith(scene, given) : []);
  const right = await postingsFor(key);
  async function effectsOf({ kind, differences }) {
    if (kind === "books_differ") return marks.stray;
    if (!hasBooks(scene)) return [];
    const slipped = Object.fromEntries(differences.map(({ entry, actual }) => [entry.key, actual]));
    const postings = await postingsFor({ ...key, ...slipped });
    return [...balanceChanges(right, postings), ...memberChanges(scene, right, postings)];
  }
  const slips = [];
  for (const slip of slipsOf(scene, marks)) {
    slips.push({ ...slip, cost: costOf(scene, slip), effects: await effectsOf(slip) });
  }
  const [due, hers] = [right, await postingsFor(answers)].map(balancesOf);
  for (const { account, change } of marks.stray) hers[account] += change;
  const books = Object.keys(due).map((account) => ({ account, right: due[account], actual: hers[account] }));
  return { answers, slips, books: books.filter((line) => line.right !== 0 || line.actual !== 0) };
}
