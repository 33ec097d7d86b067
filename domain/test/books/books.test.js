import { describe, expect, test } from "vitest";
import { bookSeries, publishedBooks } from "../../src/index.js";
import { createWorld, rupees } from "./world.js";

async function workedMeeting() {
  const world = createWorld();
  const { shg, members } = world;
  const opening = members.map(({ id }) => ({ member_id: id, savings: rupees(2500) }));
  await world.cutOff(shg, "2026-04-10", { cash: rupees(500), bank: rupees(20_000), entries: opening });
  await world.running(members[0], "2026-04-10", rupees(12_000), {
    instalment: rupees(1066.19),
    oldest_due: "2026-05-10",
  });
  const entries = members.map(({ id }, index) => ({
    member_id: id,
    present: index < 11,
    savings: index < 11 ? rupees(100) : 0,
  }));
  Object.assign(entries[0], { repayment: rupees(1067), fine: rupees(10) });
  const vouchers = [
    { kind: "expense", amount: rupees(50) },
    { kind: "bank_deposit", amount: rupees(2000) },
  ];
  return { ...world, meeting: await world.meet(shg, "2026-05-10", entries, { vouchers }) };
}

test("the worked meeting comes out to the paisa", async () => {
  const { books, shg } = await workedMeeting();
  const { balances, repayments, trial_balance } = await books(shg, "2026-05-10");
  expect(repayments).toMatchObject([{ interest: rupees(120), principal: rupees(947) }]);
  expect(balances).toMatchObject({
    cash: rupees(627),
    bank: rupees(22_000),
    loans_given: rupees(11_053),
    savings_held: rupees(31_100),
    surplus: rupees(2500),
  });
  expect(trial_balance).toMatchObject({ debit: rupees(33_730), credit: rupees(33_730) });
});

test("a draft posts nothing", async () => {
  const { meet, shg, members, books } = createWorld();
  await meet(shg, "2026-05-10", [{ member_id: members[0].id, savings: 100 }], { status: "draft" });
  expect((await books(shg)).postings).toEqual([]);
});

test("a series gives what the books give on each day", async () => {
  const { books, facts, shg } = await workedMeeting();
  for (const point of bookSeries(await facts(shg), ["2026-04-09", "2026-04-10", "2026-05-10", "2026-09-01"])) {
    const { balances, outstanding, par30 } = await books(shg, point.day);
    expect(point).toMatchObject({ balances, outstanding, par30 });
  }
});

test("published rows have distinct ids that do not change", async () => {
  const { books, shg } = await workedMeeting();
  const ids = async () => publishedBooks(await books(shg)).ledger_entries.map(({ id }) => id);
  expect(new Set(await ids()).size).toBe((await ids()).length);
  expect(await ids()).toEqual(await ids());
});

describe("two tiers", () => {
  test("a federation's meeting and loan post in both books", async () => {
    const { vo, shg, lend, meet, books } = createWorld();
    await lend(shg, "2026-04-10");
    await meet(vo, "2026-05-10", [
      { child_cbo_id: shg.id, savings: rupees(200), repayment: rupees(1067), fine: rupees(5) },
    ]);
    expect((await books(vo)).balances).toMatchObject({
      cash: rupees(-10_728),
      loans_given: rupees(11_053),
      savings_held: rupees(200),
      interest_income: rupees(120),
    });
    const below = await books(shg);
    expect(below.balances).toMatchObject({
      cash: rupees(10_728),
      federation_loan: rupees(11_053),
      federation_savings: rupees(200),
      interest_paid: rupees(120),
      other_costs: rupees(5),
    });
    expect(below.par30).toBeNull();
  });

  test("dealings from before a member CBO's cut-off leave its counted cash alone", async () => {
    const { vo, shg, lend, meet, cutOff, books } = createWorld();
    await lend(shg, "2026-04-10");
    await meet(vo, "2026-05-10", [{ child_cbo_id: shg.id, savings: rupees(200), repayment: rupees(1067) }]);
    await cutOff(shg, "2026-06-01", { cash: rupees(700) });
    expect((await books(shg)).balances).toMatchObject({
      cash: rupees(700),
      federation_loan: rupees(11_053),
      federation_savings: rupees(200),
      interest_paid: 0,
    });
  });
});
