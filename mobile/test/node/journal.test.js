import fc from "fast-check";
import { expect, test } from "vitest";
import { journaledSpace } from "../../src/services/storage/journaledSpace.js";
import { settle } from "../support/phone.js";
import { createPhoneStorage } from "../support/phoneStorage.js";

const KEYS = ["a", "b", "c", "d", "e"];
// The longest values make the journal span several parts.
const text = fc.option(
  fc
    .tuple(fc.constantFrom("x", "ग", '"'), fc.constantFrom(1, 300, 70_000))
    .map(([letter, count]) => letter.repeat(count)),
);
const commit = fc.uniqueArray(fc.tuple(fc.constantFrom(...KEYS), text), { minLength: 1, selector: ([key]) => key });

const applied = (texts, changes) =>
  KEYS.map((key, index) => (new Map(changes).has(key) ? new Map(changes).get(key) : texts[index]));
const isSame = (left, right) => left.every((value, index) => value === right[index]);

test("a commit is all there or all absent, whenever the app is killed, even while it recovers", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(commit, fc.nat(14)), { maxLength: 8 }), async (steps) => {
      const disk = createPhoneStorage();
      let texts = KEYS.map(() => null);
      for (const [changes, writesBeforeKill] of steps) {
        let isSaved = false;
        disk.killAfter = writesBeforeKill;
        journaledSpace(disk.launch(), "her")
          .write(changes)
          .then(() => (isSaved = true));
        await settle();
        disk.killAfter = Infinity;
        const found = await journaledSpace(disk.launch(), "her").read(KEYS);
        expect(isSame(found, applied(texts, changes)) || (!isSaved && isSame(found, texts))).toBe(true);
        texts = found;
      }
      await journaledSpace(disk.launch(), "her").write([["a", "last"]]);
      expect([...disk.values.keys()].filter((key) => key.includes("journal"))).toEqual([]);
    }),
    { seed: 11, numRuns: 150 },
  );
});

test("a commit that does not fit is reported and leaves nothing behind", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(commit, fc.nat(300_000)), { maxLength: 8 }), async (steps) => {
      const disk = createPhoneStorage();
      const space = journaledSpace(disk.launch(), "her");
      let texts = KEYS.map(() => null);
      for (const [changes, room] of steps) {
        disk.capacity = disk.bytes + room;
        if (await space.write(changes).catch(() => false)) texts = applied(texts, changes);
        expect(isSame(await space.read(KEYS), texts)).toBe(true);
        expect(isSame(await journaledSpace(disk.launch(), "her").read(KEYS), texts)).toBe(true);
      }
    }),
    { seed: 12, numRuns: 150 },
  );
});
