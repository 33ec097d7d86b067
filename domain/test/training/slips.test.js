import { expect, test } from "vitest";
import { createRandom, explainMarks } from "../../src/index.js";
import { plantSlip } from "../../src/training/marking/plantSlip.js";
import { createDesk, exerciseNamed } from "./desk.js";
import { solve } from "./solve.js";

const PLANTINGS = 100;
const MEETINGS = ["ordinary_meeting", "uneven_meeting", "clf_meeting"];
const ANYWHERE = [...MEETINGS, "cut_off"];

/** Each kind of mistake, with the exercises that leave room for it. */
const ROOM = {
  wrong_member: ANYWHERE,
  swapped_digits: ANYWHERE,
  extra_zero: ANYWHERE,
  missing_zero: ANYWHERE,
  missed_entry: ANYWHERE,
  repayment_as_savings: MEETINGS,
  deposit_as_expense: ["uneven_meeting"],
};

// A running loan is refused without its instalment, so that one can never reach the marking.
const canBeSaved = (kind, { column }) => kind !== "missed_entry" || column !== "instalment";

function start(slug, seed) {
  const desk = createDesk("2027-06-15");
  return desk.start(exerciseNamed(slug), { seed, write: desk.put });
}

test.each(Object.entries(ROOM))("%s, planted at random, is named at least 95 times in 100", async (kind, slugs) => {
  const random = createRandom(kind);
  let named = 0;
  for (let seed = 0; seed < PLANTINGS; seed += 1) {
    const desk = await start(random.pick(slugs), seed);
    const entries = desk.scene.entries.filter((entry) => canBeSaved(kind, entry));
    await solve(desk, plantSlip(kind, entries, random));
    const { mistakes } = await desk.mark();
    if (mistakes.length === 1 && mistakes[0] === kind) named += 1;
  }
  expect(named / PLANTINGS).toBeGreaterThanOrEqual(0.95);
});

test("savings exchanged between two members show in their balances, though no total moves", async () => {
  const desk = await start("cut_off", 1);
  const [first, ...others] = desk.scene.entries.filter(({ column }) => column === "savings");
  const second = others.find(({ right }) => right !== first.right);
  await solve(desk, { [first.key]: second.right, [second.key]: first.right });
  const { slips } = await explainMarks(desk.scene, await desk.mark());
  expect(slips).toHaveLength(1);
  expect(slips[0].effects).toEqual([
    { account: "savings_held", subject: first.subject, change: second.right - first.right },
    { account: "savings_held", subject: second.subject, change: first.right - second.right },
  ]);
});
