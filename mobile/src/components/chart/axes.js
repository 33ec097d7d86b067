const MOST_STEPS = 5;

/** Round figures from 0 up to at least `largest`, a whole number of `smallestStep`s apart. */
export function ticksUpTo(largest, smallestStep) {
  const rough = Math.max(largest / MOST_STEPS / smallestStep, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10].find((multiple) => multiple * power >= rough) * power * smallestStep;
  return Array.from({ length: Math.max(Math.ceil(largest / step), 1) + 1 }, (_, index) => index * step);
}

/** The indexes of as many of `count` labels as `room` takes, evenly spaced and ending on the last. */
export function labelledIndexes(count, room) {
  const stride = Math.ceil(count / Math.max(room, 1));
  return Array.from({ length: count }, (_, index) => index).filter((index) => (count - 1 - index) % stride === 0);
}
