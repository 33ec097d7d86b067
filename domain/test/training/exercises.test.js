import { describe, expect, test } from "vitest";
import { buildScene, daysAfter, EXERCISES, guideFor, LOWEST_PASS_MARK, readAnswers } from "../../src/index.js";
import { createDesk, exerciseNamed } from "./desk.js";
import { solve } from "./solve.js";

const SEEDS = Array.from({ length: 100 }, (_, seed) => seed);
// Month ends and a leap day come first; the rest spread over a year.
const AWKWARD_DAYS = ["2028-02-29", "2027-03-31", "2027-03-01", "2027-01-01", "2027-05-31"];
const dayFor = (seed) => AWKWARD_DAYS[seed] ?? daysAfter("2027-01-01", seed * 4);

describe.each(EXERCISES)("$title", (exercise) => {
  test("for 100 seeds its records pass the real rules, untouched it fails, and done right it scores 100", async () => {
    for (const seed of SEEDS) {
      const desk = await createDesk(dayFor(seed)).start(exercise, { seed });
      expect((await desk.mark()).score, `untouched, seed ${seed}`).toBeLessThan(LOWEST_PASS_MARK);
      await solve(desk);
      expect(await desk.mark(), `seed ${seed}`).toEqual({ score: 100, mistakes: [], wrong: {}, stray: [] });
    }
  });

  test("the guide stops at a step until all is right", async () => {
    const desk = await createDesk("2027-06-15").start(exercise);
    const guide = async () => guideFor(desk.scene, await readAnswers(desk.scene, desk.view, desk.today));
    const { steps, current } = await guide();
    expect(steps[current].opens).toEqual([expect.any(String), expect.any(Object)]);
    await solve(desk);
    expect((await guide()).current).toBe(exercise.steps.length);
  });
});

test("one attempt always grows the same papers, and another attempt different ones", async () => {
  const exercise = exerciseNamed("uneven_meeting");
  const desk = createDesk("2027-06-15");
  const [first, second] = [await desk.start(exercise, { seed: 1 }), await desk.start(exercise, { seed: 2 })];
  expect(buildScene(exercise, first.scene.attempt).papers).toEqual(first.scene.papers);
  expect(second.scene.papers).not.toEqual(first.scene.papers);
});

test("exercises started together, some of them twice, do not disturb one another", async () => {
  const shared = createDesk("2027-06-15");
  const desks = [];
  for (const exercise of [...EXERCISES, ...EXERCISES.slice(0, 8)]) desks.push(await shared.start(exercise));
  for (const desk of [...desks].reverse()) {
    expect((await desk.mark()).score).toBeLessThan(LOWEST_PASS_MARK);
    await solve(desk);
  }
  for (const desk of desks) expect((await desk.mark()).score).toBe(100);
});
