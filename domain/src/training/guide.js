import { isBlank } from "./marking/entries.js";
import { findSlips } from "./marking/findSlips.js";

/**
 * Where she stands in the guided mode: each step with `done` and the place that it `opens`, and the index of the
 * `current` one, which is past the end once all is right. A step with nothing to mark is only read.
 */
export function guideFor({ exercise, entries }, answers) {
  const unreached = entries.filter(({ needs }) => needs && isBlank(answers[needs]));
  const wrong = [
    ...findSlips(entries, answers).flatMap(({ differences }) => differences.map(({ entry }) => entry)),
    ...unreached,
  ];
  const steps = exercise.steps.map((name) => {
    const open = wrong.find(({ step }) => step === name);
    const first = entries.find(({ step }) => step === name);
    return { name, done: first ? !open : undefined, opens: (open ?? first)?.opens(answers) };
  });
  const current = steps.findIndex(({ done }) => done === false);
  return { steps, current: current < 0 ? steps.length : current };
}
