import { expect, test } from "vitest";
import { buildBooks, daysAfter, keepingIds, loadBookFacts, practiceSetOf, stableId } from "../../src/index.js";
import { createDesk, keepId, PRODUCT, trainee } from "./desk.js";

const setOf = (seed, day, products = [PRODUCT]) =>
  keepingIds(practiceSetOf({ user_id: trainee.id, seed: stableId(seed), issued_on: day }, products), keepId);

async function booksOf(view, day) {
  const facts = await Promise.all((await view.list("cbos")).map(({ id }) => loadBookFacts(view, id)));
  return facts.map((each) => buildBooks(each, day));
}

test.each([0, 1, 2, 3, 4])("every row of practice set %i passes the real rules", async (seed) => {
  const day = daysAfter("2028-02-29", seed * 92);
  const { view, put, save } = createDesk(day);
  const [clf, ...writes] = setOf(seed, day);
  // Only the server may start a set.
  put(clf.table, clf.row);
  for (const { table, row } of writes) await save(table, row);
  const cbos = await view.list("cbos");
  expect(cbos.map(({ type, status }) => `${status} ${type}`).sort()).toEqual([
    "approved CLF",
    ...Array(4).fill("approved SHG"),
    ...Array(2).fill("approved VO"),
  ]);
  expect(await view.list("meetings")).toHaveLength(7 * 12);
});

test("for 100 seeds no purse is ever overdrawn, no money is unallocated, and some loans are overdue", async () => {
  for (let seed = 0; seed < 100; seed += 1) {
    const day = daysAfter("2027-01-01", seed * 4);
    const { view, put } = createDesk(day);
    for (const { table, row } of setOf(seed, day)) put(table, row);
    const all = await booksOf(view, day);
    expect(all.filter(({ par30 }) => par30 > 0).length, `seed ${seed}`).toBeGreaterThanOrEqual(2);
    for (const { postings, balances } of all) {
      const purse = { cash: 0, bank: 0 };
      let lowest = 0;
      for (const { debit, credit, amount } of postings) {
        if (debit in purse) purse[debit] += amount;
        if (credit in purse) purse[credit] -= amount;
        lowest = Math.min(lowest, purse.cash, purse.bank);
      }
      expect([lowest, balances.unallocated_receipts], `seed ${seed}`).toEqual([0, 0]);
    }
  }
});

test("two trainees share no row and no figures, and a block without loan products still gets a set", () => {
  const [hers, neighbours] = [setOf(1, "2027-06-15"), setOf(2, "2027-06-15", [])];
  const ids = new Set(hers.map(({ row }) => row.id));
  expect(neighbours.filter(({ row }) => ids.has(row.id))).toEqual([]);
  const cash = (writes) => writes.filter(({ table }) => table === "cut_offs").map(({ row }) => row.cash);
  expect(cash(neighbours)).not.toEqual(cash(hers));
  expect(neighbours.filter(({ table, row }) => table === "loans" && !row.running)).toEqual([]);
});
