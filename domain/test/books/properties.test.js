import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildBooks,
  buildSchedule,
  cutOffId,
  datedSchedule,
  daysAfter,
  ledgerLines,
  loadBookFacts,
  memoryView,
  newId,
  publishedBooks,
  sumBy,
  VOUCHER_KINDS,
} from "../../src/index.js";
import { createWorld, TODAY } from "./world.js";

const RUNS = { seed: 20260410, numRuns: 80 };
const day = fc.integer({ min: 0, max: 400 }).map((count) => daysAfter("2026-01-25", count));
const money = (max) => fc.integer({ min: 1, max });
const mode = fc.constantFrom("cash", "bank", undefined);
const terms = fc.record({
  // From a rupee up, so that every due date has something to pay.
  amount: fc.integer({ min: 100, max: 3_000_000 }),
  rate_pct: fc.integer({ min: 0, max: 360_000 }).map((units) => units / 10_000),
  term_months: fc.integer({ min: 1, max: 24 }),
});
const running = fc.record({ unpaid_interest: money(9000), instalment: money(400_000), oldest_due: day });
const cells = fc.record(
  { savings: money(50_000), repayment: money(900_000), fine: money(1000), withdrawal: money(9000), mode },
  { requiredKeys: [] },
);
const voucher = fc.record({
  kind: fc.constantFrom(...Object.keys(VOUCHER_KINDS).filter((kind) => !kind.startsWith("excess"))),
  amount: money(90_000),
  mode,
});
const upTo = (maxLength, shape) => fc.array(fc.record(shape), { maxLength, size: "max" });
const history = fc.record({
  loans: upTo(7, { borrower: fc.nat(4), terms, disbursed_on: day, mode, running: fc.option(running, { freq: 2 }) }),
  repayments: upTo(8, { loan: fc.nat(), after: fc.nat(200), amount: money(1_500_000), mode }),
  meetings: upTo(10, {
    tier: fc.nat(2),
    date: day,
    lines: fc.tuple(cells, cells),
    vouchers: fc.array(voucher, { maxLength: 2 }),
  }),
  cutOffs: fc.uniqueArray(fc.record({ tier: fc.nat(2), date: day, savings: money(90_000) }), {
    selector: ({ tier }) => tier,
  }),
});

/** Rows as racing phones could leave them, so some of them a form would have refused. */
function rowsOf({ loans, repayments, meetings, cutOffs }) {
  const { clf, vo, shg, sister, members, rows } = createWorld({ memberCount: 2 });
  const tiers = [
    [shg, members],
    [vo, [shg, sister]],
    [clf, [vo]],
  ];
  const lines = (tier, cellsOf) =>
    tiers[tier][1].map((party, index) => ({
      [party.type ? "child_cbo_id" : "member_id"]: party.id,
      ...cellsOf(index),
    }));
  rows.loans = loans.map(({ borrower, terms: agreed, ...loan }) => {
    const { id, type } = [...members, shg, sister, vo][borrower];
    return {
      id: newId(),
      borrower_type: type ? "cbo" : "member",
      borrower_id: id,
      status: "disbursed",
      ...agreed,
      ...loan,
    };
  });
  rows.repayments = (loans.length > 0 ? repayments : []).map(({ loan, after, ...paid }) => {
    const { id, disbursed_on } = rows.loans[loan % loans.length];
    return { id: newId(), loan_id: id, date: daysAfter(disbursed_on, after), ...paid };
  });
  rows.meetings = meetings.map(({ tier, lines: typed, ...meeting }) => {
    return {
      id: newId(),
      cbo_id: tiers[tier][0].id,
      status: "submitted",
      entries: lines(tier, (index) => typed[index]),
      ...meeting,
    };
  });
  rows.cut_offs = cutOffs.map(({ tier, date, savings }) => {
    return {
      id: cutOffId(tiers[tier][0].id),
      cbo_id: tiers[tier][0].id,
      date,
      entries: lines(tier, () => ({ savings })),
    };
  });
  return rows;
}

const allBooks = (rows, cbos = rows.cbos) =>
  Promise.all(cbos.map(async ({ id }) => buildBooks(await loadBookFacts(memoryView(rows), id), TODAY)));

const overHistories = (check, source = history) =>
  fc.assert(
    fc.asyncProperty(source.map(rowsOf), async (rows) => check(await allBooks(rows), rows)),
    RUNS,
  );

test("debits equal credits, in whole paise", () =>
  overHistories((everyBooks) => {
    for (const { postings, trial_balance } of everyBooks) {
      const lines = ledgerLines(postings);
      expect(sumBy(lines, (line) => line.debit)).toBe(sumBy(lines, (line) => line.credit));
      expect(trial_balance.debit).toBe(trial_balance.credit);
      expect(postings.filter(({ amount }) => !Number.isSafeInteger(amount) || amount <= 0)).toEqual([]);
    }
  }));

test("each account equals the sum of its members or loans", () =>
  overHistories((everyBooks) => {
    for (const { balances, savings, loans, borrowings, repayments } of everyBooks) {
      expect(sumBy([...savings.values()], Number)).toBe(balances.savings_held);
      expect(sumBy(loans, (loan) => loan.outstanding)).toBe(balances.loans_given);
      expect(sumBy(borrowings, (loan) => loan.outstanding)).toBe(balances.federation_loan);
      for (const { id, amount, outstanding } of loans) {
        expect(outstanding).toBeGreaterThanOrEqual(0);
        expect(amount - sumBy(repayments, (part) => (part.loan_id === id ? part.principal : 0))).toBe(outstanding);
      }
    }
  }));

test("every rupee that a member hands over is in cash or the bank", () =>
  overHistories(
    ([, , shgBooks], rows) => {
      const lines = rows.meetings.flatMap((meeting) => meeting.entries).filter((line) => line.member_id);
      const isMembers = ({ loan_id }) => rows.loans.find(({ id }) => id === loan_id).borrower_type === "member";
      const handedOver =
        sumBy(lines, ({ savings = 0, repayment = 0, fine = 0 }) => savings + repayment + fine) +
        sumBy(rows.repayments.filter(isMembers), ({ amount }) => amount);
      const received = shgBooks.postings.filter(
        (each) => each.party_id && !each.with_federation && ["cash", "bank"].includes(each.debit),
      );
      expect(sumBy(received, ({ amount }) => amount)).toBe(handedOver);
    },
    history.map((facts) => ({ ...facts, cutOffs: [] })),
  ));

test("lender and borrower agree", () =>
  overHistories((everyBooks, { cbos }) => {
    for (const [index, { id, parent_id }] of cbos.entries()) {
      if (!parent_id) continue;
      const [below, above] = [everyBooks[index], everyBooks.find((books) => books.cbo_id === parent_id)];
      expect(below.borrowings).toEqual(above.loans.filter((loan) => loan.borrower_id === id));
      expect(below.balances.federation_savings).toBe(above.savings.get(id) ?? 0);
      const overpaid = above.postings.filter((each) => each.party_id === id && each.credit === "unallocated_receipts");
      expect(below.balances.unallocated_payments).toBe(sumBy(overpaid, ({ amount }) => amount));
    }
  }));

test("the order in which facts arrive changes nothing", () =>
  overHistories(async (everyBooks, rows) => {
    const shuffle = (list) =>
      fc.sample(fc.shuffledSubarray(list, { minLength: list.length }), { ...RUNS, numRuns: 1 })[0];
    const shuffled = Object.fromEntries(Object.entries(rows).map(([table, list]) => [table, shuffle(list)]));
    const published = (books) => JSON.stringify(books.map(publishedBooks));
    expect(published(await allBooks(shuffled, rows.cbos))).toBe(published(everyBooks));
  }));

test("paying on the due dates matches the schedule and closes the loan", () =>
  fc.assert(
    fc.asyncProperty(terms, day, async (agreed, disbursed_on) => {
      const rows = rowsOf({
        loans: [{ borrower: 0, terms: agreed, disbursed_on }],
        repayments: [],
        meetings: [],
        cutOffs: [],
      });
      const schedule = datedSchedule(rows.loans[0]).filter((row) => row.principal + row.interest > 0);
      rows.repayments = schedule.map((row) => ({
        id: newId(),
        loan_id: rows.loans[0].id,
        date: row.due_on,
        amount: row.principal + row.interest,
      }));
      const books = buildBooks(await loadBookFacts(memoryView(rows), rows.members[0].cbo_id), "2030-01-01");
      expect(books.repayments).toMatchObject(schedule.map(({ principal, interest }) => ({ principal, interest })));
      expect(books.loans[0].status).toBe("closed");
      expect(buildSchedule(agreed).rows.filter((row) => row.principal < 0 || row.interest < 0)).toEqual([]);
    }),
    RUNS,
  ));
