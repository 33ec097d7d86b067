import { describe, expect, test } from "vitest";
import { buildSchedule, datedSchedule, monthsAfter } from "../../src/index.js";
import { SCHEDULES } from "./schedules.fixture.js";
import { createWorld, rupees } from "./world.js";

async function oneLoan(terms, day = "2026-04-10") {
  const world = createWorld();
  const loan = await world.lend(world.members[0], day, terms);
  const on = async (asOf) => (await world.books(world.shg, asOf)).loans.find(({ id }) => id === loan.id);
  const payInMeeting = (date, repayment) => world.meet(world.shg, date, [{ member_id: loan.borrower_id, repayment }]);
  return { ...world, loan, on, payInMeeting };
}

describe("the schedule", () => {
  test.each(SCHEDULES)("$amount paise at $rate_pct% for $term_months months", (expected) => {
    const { instalment, rows } = buildSchedule(expected);
    expect(instalment).toBe(expected.instalment);
    expect(rows.map((row) => row.interest)).toEqual(expected.interest);
    expect(rows.map((row) => row.principal)).toEqual(expected.principal);
  });

  test("due dates are counted from the payout", async () => {
    const { loan } = await oneLoan({ term_months: 3 }, "2026-01-31");
    expect(datedSchedule(loan).map((row) => row.due_on)).toEqual(["2026-02-28", "2026-03-31", "2026-04-30"]);
  });
});

describe("interest", () => {
  test.each([
    ["2026-04-10", 0],
    ["2026-04-25", 60],
    ["2026-05-10", 120],
    ["2026-05-20", 158.71],
  ])("due on %s is %d", async (day, due) => {
    const { on } = await oneLoan();
    expect((await on(day)).interest_due).toBe(rupees(due));
  });

  test("unpaid interest carries and never compounds", async () => {
    const { on, repay, loan } = await oneLoan();
    await repay(loan, "2026-05-10", rupees(20));
    expect(await on("2026-06-10")).toMatchObject({ outstanding: rupees(12_000), interest_due: rupees(220) });
  });

  test("a loan running at the cut-off accrues from the cut-off", async () => {
    const { shg, members, cutOff, running, books } = createWorld();
    await cutOff(shg, "2026-04-10");
    await running(members[0], "2026-04-10", rupees(6000), {
      unpaid_interest: rupees(60),
      instalment: rupees(600),
      oldest_due: "2026-04-10",
    });
    const { loans, par30 } = await books(shg, "2026-05-10");
    expect(loans[0]).toMatchObject({ interest_due: rupees(120), days_overdue: 30, due: rupees(1200) });
    expect(par30).toBe(0);
  });
});

describe("closing", () => {
  test("Acceptance 7: repaying the 500 outstanding closes the loan", async () => {
    const { repay, loan, books, shg } = await oneLoan({ amount: rupees(500) });
    await repay(loan, "2026-04-10", rupees(500));
    const { loans, trial_balance, par30 } = await books(shg);
    expect(loans[0]).toMatchObject({ status: "closed", outstanding: 0 });
    expect(trial_balance.debit).toBe(trial_balance.credit);
    expect(par30).toBeNull();
  });

  test("a payoff rounded up posts its odd paise to rounding", async () => {
    const { repay, loan, books, shg } = await oneLoan();
    await repay(loan, "2026-05-20", rupees(12_159));
    expect((await books(shg)).balances).toMatchObject({ loans_given: 0, rounding: 29, unallocated_receipts: 0 });
  });

  test("two phones that each took the payoff lose nothing", async () => {
    const { repay, payInMeeting, loan, books, shg } = await oneLoan();
    await repay(loan, "2026-05-10", rupees(12_120));
    await payInMeeting("2026-05-10", rupees(12_120));
    expect((await books(shg)).balances).toMatchObject({
      cash: rupees(12_240),
      unallocated_receipts: rupees(12_120),
      savings_held: 0,
    });
  });
});

describe("a meeting's cell", () => {
  test("pays the oldest unpaid instalment first across loans", async () => {
    const { lend, members, payInMeeting, books, shg, loan } = await oneLoan();
    const second = await lend(members[0], "2026-04-20", { amount: rupees(1200), rate_pct: 0 });
    await payInMeeting("2026-06-10", rupees(1200));
    const paidOn = async ({ id }) => (await books(shg)).repayments.find((part) => part.loan_id === id);
    expect(await paidOn(second)).toMatchObject({ interest: 0, principal: rupees(100) });
    expect(await paidOn(loan)).toMatchObject({ interest: rupees(240), principal: rupees(860) });
  });

  test("pays off the old loan, not the one taken the same day", async () => {
    const { lend, members, payInMeeting, books, shg } = await oneLoan();
    await lend(members[0], "2026-05-10");
    await payInMeeting("2026-05-10", rupees(12_120));
    expect((await books(shg)).loans.map((loan) => loan.outstanding)).toEqual([0, rupees(12_000)]);
  });
});

describe("overdue", () => {
  test("day 30 is outside PAR30 and day 31 inside, with the whole outstanding", async () => {
    const { books, shg, lend, members } = await oneLoan();
    await lend(members[1], "2026-06-01", { amount: rupees(4000) });
    expect((await books(shg, "2026-06-09")).par30).toBe(0);
    expect((await books(shg, "2026-06-10")).par30).toBe(0.75);
  });

  test("a shortfall under a rupee an instalment is ignored, but not on the last", async () => {
    const { on, repay, loan } = await oneLoan();
    for (let month = 1; month <= 12; month += 1) await repay(loan, monthsAfter("2026-04-10", month), rupees(1066));
    expect(await on("2027-04-09")).toMatchObject({ days_overdue: 0, due: 0 });
    const late = await on("2027-04-20");
    expect(late).toMatchObject({ status: "disbursed", days_overdue: 10 });
    expect(late.due).toBe(late.outstanding + late.interest_due);
  });
});
