// Makes several AsyncStorage writes all-or-nothing. The journal holds what start-up must write if the app dies now:
// first the old values, then, once the new ones are in, the keys left to remove. Keeping the old values rather than
// the new means that a full disk can always be backed out of, and that a download is written only once.

const PART_CHARACTERS = 120_000;

function inParts(entries) {
  const parts = [[]];
  let size = 0;
  for (const entry of entries) {
    const length = entry[0].length + (entry[1]?.length ?? 0);
    if (size > 0 && size + length > PART_CHARACTERS) {
      parts.push([]);
      size = 0;
    }
    parts.at(-1).push(entry);
    size += length;
  }
  return parts;
}

const isRemoval = ([, text]) => text === null;

/** A space (see `createDatabase`) over the keys of `storage` that start with `name`. */
export function journaledSpace(storage, name) {
  const fullKey = (key) => `${name}/${key}`;
  const journalKey = fullKey("journal");
  const partKey = (index) => `${journalKey}/${index}`;
  const get = async (keys) => (await storage.multiGet(keys)).map(([, text]) => text ?? null);
  // What the journal in storage asks for, and how many parts may lie beside it.
  let owed;
  let partCount = 0;

  async function apply(entries) {
    const [removals, settings] = [entries.filter(isRemoval), entries.filter((entry) => !isRemoval(entry))];
    if (removals.length > 0) await storage.multiRemove(removals.map(([key]) => key));
    if (settings.length > 0) await storage.multiSet(settings);
  }

  async function readJournal() {
    const [text, firstPart] = await get([journalKey, partKey(0)]);
    const { parts, entries } = text ? JSON.parse(text) : { parts: 0, entries: [] };
    const earlier = parts > 0 ? await get(Array.from({ length: parts }, (_, index) => partKey(index))) : [];
    if (firstPart) partCount = (await storage.getAllKeys()).filter((key) => key.startsWith(partKey(""))).length;
    owed = [...earlier.flatMap((part) => JSON.parse(part)), ...entries];
  }

  async function writeJournal(entries) {
    const parts = inParts(entries);
    const last = parts.pop();
    partCount = parts.length;
    await apply(parts.map((part, index) => [partKey(index), JSON.stringify(part)]));
    await apply([[journalKey, JSON.stringify({ parts: parts.length, entries: last })]]);
    owed = entries;
  }

  async function clearJournal() {
    await storage.multiRemove([journalKey]);
    owed = [];
  }

  async function settle() {
    if (owed.length > 0) {
      await apply(owed);
      await clearJournal();
    }
    // Last to first, so that whatever is left after a kill still starts at part 0.
    await apply(Array.from({ length: partCount }, (_, index) => [partKey(partCount - 1 - index), null]));
    partCount = 0;
  }

  async function commit(entries) {
    const [removals, settings] = [entries.filter(isRemoval), entries.filter((entry) => !isRemoval(entry))];
    const keys = settings.map(([key]) => key);
    const oldTexts = await get(keys);
    await writeJournal(keys.map((key, index) => [key, oldTexts[index]]));
    await apply(settings);
    if (removals.length === 0) return clearJournal();
    await apply([[journalKey, JSON.stringify({ parts: 0, entries: removals })]]);
    owed = removals;
  }

  return {
    async read(keys) {
      if (!owed) await readJournal();
      const texts = await get(keys.map(fullKey));
      const promised = new Map(owed);
      return keys.map((key, index) => (promised.has(fullKey(key)) ? promised.get(fullKey(key)) : texts[index]));
    },
    async write(changes) {
      if (!owed) await readJournal();
      await settle();
      const entries = changes.map(([key, text]) => [fullKey(key), text]);
      try {
        await (entries.length === 1 ? apply(entries) : commit(entries));
      } finally {
        // If this fails too, reads still follow the journal and the next write tries again.
        await settle().catch(() => {});
      }
      return true;
    },
    watch: () => () => {},
  };
}
