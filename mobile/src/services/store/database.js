// A cache of stored values with one writer at a time. A commit reaches storage first and memory after.
import { oneAtATime, refusal } from "@cooperative-erp/domain";

/** The topic announced when another tab has written, so that anything may have changed. */
export const EVERYTHING = "*";

const failure = (code, cause) => Object.assign(refusal(code), { cause });

function decoded(cell, decode) {
  if (cell.text === null) return undefined;
  try {
    return (cell.value ??= decode(cell.text));
  } catch (error) {
    throw failure("STORAGE_READ_FAILED", error);
  }
}

/**
 * A `space` has `read(keys)`, giving text or null for each; `write([[key, text or null]])`, all or nothing, giving
 * false if another tab wrote first; and `watch(listener)`, for when another tab has written.
 */
export function createDatabase(space) {
  const cells = new Map();
  const listeners = new Set();
  const [withStorage, asWriter] = [oneAtATime(), oneAtATime()];
  let outsideChanges = 0;

  const announce = (topics) => [...listeners].forEach((listener) => listener(topics));
  const close = space.watch(() => {
    cells.clear();
    outsideChanges++;
    announce(new Set([EVERYTHING]));
  });

  async function load(keys) {
    const missing = keys.filter((key) => !cells.has(key));
    if (missing.length === 0) return;
    const texts = await space.read(missing).catch((error) => Promise.reject(failure("STORAGE_READ_FAILED", error)));
    missing.forEach((key, index) => cells.set(key, { text: texts[index] }));
  }

  function readerOver(staged) {
    const cellAt = (key) => staged.get(key) ?? cells.get(key);
    async function getMany(keys, decode = JSON.parse) {
      while (!keys.every(cellAt)) await withStorage(() => load(keys));
      return keys.map((key) => decoded(cellAt(key), decode));
    }
    return { getMany, get: async (key, decode) => (await getMany([key], decode))[0] };
  }

  const commit = (staged, seenChanges) =>
    withStorage(async () => {
      if (seenChanges !== outsideChanges) return false;
      if (staged.size === 0) return true;
      const written = await space
        .write([...staged].map(([key, cell]) => [key, cell.text]))
        .catch((error) => Promise.reject(failure("STORAGE_WRITE_FAILED", error)));
      if (written) staged.forEach((cell, key) => cells.set(key, cell));
      return written;
    });

  /** Commits all that `work(tx)` sets, or none of it. It is run again if another tab writes meanwhile. */
  const transact = (work) =>
    asWriter(async () => {
      for (;;) {
        const [staged, topics, seenChanges] = [new Map(), new Set(), outsideChanges];
        const tx = {
          ...readerOver(staged),
          set: (key, value) => staged.set(key, { text: JSON.stringify(value), value }),
          setText: (key, text, value) => staged.set(key, { text, value }),
          remove: (key) => staged.set(key, { text: null }),
          touch: (...names) => names.forEach((name) => topics.add(name)),
        };
        const result = await work(tx);
        if (!(await commit(staged, seenChanges))) continue;
        if (topics.size > 0) announce(topics);
        return result;
      }
    });

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { ...readerOver(new Map()), transact, subscribe, close };
}
