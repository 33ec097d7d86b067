import { EVERYTHING } from "./database.js";

/** Calls `onAnswer({ data } or { error })` now, and after each commit that changes what `read(view)` looked at. */
export function watchQuery(store, read, onAnswer) {
  let readCounts = new Map();
  let [isRunning, isStale, isStopped] = [false, false, false];

  async function run() {
    isRunning = true;
    do {
      isStale = false;
      const counts = (readCounts = new Map([[EVERYTHING, 1]]));
      const count = (topic, step) => counts.set(topic, (counts.get(topic) ?? 0) + step);
      const onRead = (topic) => count(topic, 1) && (() => count(topic, -1));
      let answer;
      try {
        answer = { data: await read(store.viewFor(onRead)) };
      } catch (error) {
        if (!error.code) console.error(error);
        answer = { error };
      }
      // An answer read across a commit may mix old rows with new.
      if (!isStopped && !isStale) onAnswer(answer);
    } while (isStale && !isStopped);
    isRunning = false;
  }

  const unsubscribe = store.db.subscribe((changed) => {
    if (![...changed].some((topic) => readCounts.get(topic) > 0)) return;
    isStale = true;
    if (!isRunning) run();
  });
  run();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
