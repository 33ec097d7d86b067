import fc from "fast-check";
import { expect, test } from "vitest";
import { newId, PAGE_ROWS, rowsOfPages, toPages } from "../../src/index.js";

test("any JSON rows come back from their pages unchanged and in order", () => {
  const value = fc.jsonValue({ maxDepth: 3 }).filter((json) => !JSON.stringify(json).includes("__proto__"));
  const row = fc.record(
    { id: fc.uuid(), a: value, b: value, c: fc.constantFrom(0, "0", null) },
    { requiredKeys: ["id"] },
  );
  fc.assert(
    fc.property(fc.array(row, { maxLength: PAGE_ROWS * 2 + 1, size: "max" }), (generated) => {
      const rows = JSON.parse(JSON.stringify(generated));
      expect(rowsOfPages(toPages(rows))).toEqual(rows);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("a column with more distinct values than there are pick letters comes back unchanged", () => {
  const rows = [{ id: newId(), amounts: Array.from({ length: 400 }, (_, index) => index % 200) }];
  expect(rowsOfPages(toPages(rows))).toEqual(rows);
});

test("a member's id is written once a page, however many meetings name her", () => {
  const memberId = newId();
  const meetings = Array.from({ length: 40 }, () => ({
    id: newId(),
    entries: [{ member_id: memberId, savings: 100 }],
  }));
  expect(toPages(meetings)[0].text.split(memberId)).toHaveLength(2);
});

test("long rows are spread over more pages, so that no value outgrows 512 kB", () => {
  const rows = Array.from({ length: PAGE_ROWS }, (_, index) => ({ id: newId(), text: `${index}${"ग".repeat(9000)}` }));
  const pages = toPages(rows);
  expect(Math.max(...pages.map((page) => Buffer.byteLength(page.text)))).toBeLessThan(512_000);
  expect(rowsOfPages(pages)).toEqual(rows);
});
