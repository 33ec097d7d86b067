import AxeBuilder from "@axe-core/playwright";
import { cutOffId, dayAsTyped, dayAt, daysAfter, monthsAfter, newId } from "@cooperative-erp/domain";
import { expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { createShg, newCbo, visitCbo } from "./support/groups.js";
import {
  addVoucher,
  applyForLoan,
  figure,
  fillLines,
  loanStatus,
  meetingStatus,
  presentBox,
  startMeeting,
  submitMeeting,
} from "./support/meetings.js";
import { printedPage } from "./support/people.js";
import { box, button, choose, goHome, openTab, shown } from "./support/profiles.js";

const TRAINEE = "9000000021";
const today = dayAt(Date.now());

async function openShg({ api, device }, options) {
  const client = await api(TRAINEE);
  const group = await createShg(client, options);
  const page = await device(TRAINEE);
  await visitCbo(page, group.cbo);
  await expect(page.getByRole("tab", { name: "Meetings" })).toBeVisible();
  return { ...group, client, page, books: () => client.get(`/cbos/${group.cbo.id}/books`) };
}

async function sync(page) {
  await goHome(page, "Sync");
  await button(page, /^Sync now/).click();
}

async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

async function expectUsable(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
}

test("an ordinary meeting takes at most 6 taps offline, and an exception at most 2 more", async ({ api, device }) => {
  const { page, books } = await openShg({ api, device });
  await goOffline(page);
  const taps = await countTaps(page);
  await startMeeting(page);
  await button(page, "All present, all paid as due").click();
  await submitMeeting(page);
  const ordinary = await taps();
  expect(ordinary).toBeLessThanOrEqual(6);
  await expect(figure(page, "Savings", "₹1,500.00")).toBeVisible();

  await button(page, "Back").click();
  const before = await taps();
  await startMeeting(page);
  await expect(shown(page, "already has a meeting on this date")).toBeVisible();
  await button(page, "All present, all paid as due").click();
  await presentBox(page, "Bimla Devi").click();
  await box(page, "Savings: Champa Devi").click();
  await box(page, "Savings: Champa Devi").fill("50");
  await page.keyboard.press("Enter");
  await expect(box(page, "Savings: Durga Devi")).toBeFocused();
  await submitMeeting(page);
  expect((await taps()) - before).toBeLessThanOrEqual(ordinary + 2 * 2);
  await expect(figure(page, "Present", "14/15")).toBeVisible();

  await goOnline(page);
  await sync(page);
  await expect.poll(async () => (await books()).balances.savings_held).toBe(285_000);
});

test("a cut-off, the worked meeting, a correction and the registers", async ({ api, device }) => {
  const { page, members, books } = await openShg({ api, device }, { size: 12 });
  const opened = `${monthsAfter(today, -2).slice(0, 7)}-10`;
  const held = monthsAfter(opened, 1);
  await openTab(page, "Meetings");
  await button(page, "Cut-off").click();
  await box(page, "Cut-off date").fill(dayAsTyped(opened));
  await box(page, "Cash in hand").fill("500");
  await box(page, "Bank balance").fill("20,000");
  for (const { name } of members) await box(page, name).fill("2500");
  await button(page, "Add a running loan").click();
  await choose(page, "Borrower", "Asha Devi");
  await box(page, "Outstanding").fill("12000");
  await box(page, "Interest (% a year)").fill("12");
  await box(page, "Oldest unpaid instalment due on").fill(dayAsTyped(held));
  await button(page, "Save the cut-off").click();
  await expect(box(page, "Monthly instalment")).toBeFocused();
  await box(page, "Monthly instalment").fill("1066.19");
  await expect(shown(page, "₹2,500.00")).toBeVisible();
  await button(page, "Save the cut-off").click();

  await startMeeting(page, { date: dayAsTyped(held) });
  await button(page, "All present, all paid as due").click();
  await expect(box(page, "Repayment: Asha Devi")).toHaveValue("1067");
  await expect(shown(page, "Interest ₹120.00 · Principal ₹947.00")).toBeVisible();
  await fillLines(page, [
    { name: "Nirmala Devi", present: false },
    { name: "Bimla Devi", fine: "10" },
  ]);
  await addVoucher(page, "Expense", "50");
  await addVoucher(page, "Cash put in the bank", "2000");
  await box(page, "Repayment: Asha Devi").fill("12121");
  await button(page, "Review").click();
  await expect(shown(page, "₹12,120.00 pays off everything owed")).toBeVisible();
  await box(page, "Repayment: Asha Devi").fill("1067");
  await expectUsable(page);

  await page.reload();
  await expect(box(page, "Fine or fee: Bimla Devi")).toHaveValue("10");
  await button(page, "Review").click();
  await button(page, "Count the cash").click();
  await box(page, "₹500 ×").fill("1");
  await expect(shown(page, "₹127.00 short")).toBeVisible();
  await box(page, "₹1 ×").fill("127");
  await expect(shown(page, "The cash agrees with the books")).toBeVisible();
  await button(page, "Submit").click();
  await expect(meetingStatus(page)).toContainText("Submitted");
  await button(page, "Print minutes").click();
  await expect(printedPage(page)).toContainText("11 of 12 present");
  await openTab(page, "See it in the books");
  await expect(shown(page, "Loan interest").first()).toBeVisible();
  await expect
    .poll(async () => (await books()).balances)
    .toMatchObject({ cash: 62_700, bank: 2_200_000, loans_given: 1_105_300, savings_held: 3_110_000 });

  await button(page, "Reopen").click();
  await box(page, "Reason").fill("Geeta gave more");
  await page.getByRole("dialog").getByRole("button", { name: "Reopen" }).click();
  await box(page, "Savings: Geeta Devi").fill("1000");
  await submitMeeting(page, { unusual: true });
  await openTab(page, "History");
  await expect(shown(page, "₹100.00 → ₹1,000.00")).toBeVisible();

  await visitCbo(page, { id: members[0].cbo_id });
  await openTab(page, "Meetings");
  await button(page, "Registers").click();
  await expect(shown(page, "₹1,527.00").last()).toBeVisible();
  await openTab(page, "Attendance");
  await expect(shown(page, "₹32,000.00")).toBeVisible();
  await openTab(page, "Passbook");
  await expect(shown(page, "₹11,053.00").first()).toBeVisible();
  await button(page, "Print").click();
  await expect(printedPage(page)).toContainText("11,053.00");
  await expectUsable(page);
});

test("Acceptance 6: 12,000 at 12% for 12 months shows an instalment of 1,066.19", async ({ api, device }) => {
  const { page, cbo, client, books } = await openShg({ api, device });
  await applyForLoan(page, { borrower: "Asha Devi", amount: "12,000", months: "12" });
  await expect(figure(page, "Monthly instalment", "₹1,066.19")).toBeVisible();
  await expect(button(page, "Approve")).toBeHidden();
  await expect.poll(() => client.rows("loans")).toHaveLength(1);

  const laptop = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  await button(laptop, /Decide a loan of ₹12,000.00/)
    .first()
    .click();
  await button(laptop, /^Asha Devi/).click();
  await button(laptop, "Approve").click();
  await expect.poll(async () => (await books()).loans[0].status).toBe("approved");

  await sync(page);
  await visitCbo(page, cbo);
  await startMeeting(page);
  await page
    .getByRole("radiogroup", { name: /^Pay out: Asha/ })
    .getByRole("radio", { name: /Cash$/ })
    .click();
  await button(page, "Review").click();
  await expect(shown(page, "Cash would fall to -₹12,000.00")).toBeVisible();
  await button(page, "Record the missing receipt").click();
  await box(page, "Amount").fill("15000");
  await submitMeeting(page);
  await expect
    .poll(async () => (await books()).balances)
    .toMatchObject({ cash: 300_000, loans_given: 1_200_000, grants: 1_500_000 });
});

test("Acceptance 7: repaying the 500 outstanding closes the loan, and the ledger balances", async ({ api, device }) => {
  const { page, cbo, client, books } = await openShg({ api, device });
  await applyForLoan(page, { borrower: "Asha Devi", amount: "500", months: "2" });
  const loanPage = page.url();
  await expect.poll(() => client.rows("loans")).toHaveLength(1);
  const [loan] = await client.rows("loans");
  await (await api(PHONES.supervisor)).save(["loans", { ...loan, status: "approved" }]);
  await client.save(["vouchers", { id: newId(), cbo_id: cbo.id, date: today, kind: "grant", amount: 50_000 }]);
  await sync(page);
  await page.goto(loanPage);
  await button(page, "Record disbursement").click();
  await box(page, "Amount repaid").fill("501");
  await button(page, "Record repayment").click();
  await expect(shown(page, "₹500.00 pays off everything owed")).toBeVisible();
  await box(page, "Amount repaid").fill("500");
  await button(page, "Record repayment").click();
  await expect(loanStatus(page)).toContainText("Closed");
  await expectUsable(page);

  await expect.poll(async () => (await books()).loans[0].status).toBe("closed");
  const { ledger_entries } = await books();
  const sum = (side) => ledger_entries.reduce((total, line) => total + line[side], 0);
  expect([sum("debit"), sum("credit")]).toEqual([150_000, 150_000]);
});

test("a VO's meeting, on a phone that holds only the VO, reaches the books of an SHG's phone", async ({
  api,
  device,
}) => {
  const supervisor = await api(PHONES.supervisor);
  const vo = newCbo("VO", "Rampur VO");
  await supervisor.save(["cbos", vo]);
  const { cbo: shg } = await createShg(supervisor, { parent_id: vo.id, size: 1 });
  const paidOut = daysAfter(today, -40);
  const running = { instalment: 100_000, oldest_due: today };
  await supervisor.save(
    ["cut_offs", { id: cutOffId(vo.id), cbo_id: vo.id, date: paidOut }],
    [
      "loans",
      {
        id: newId(),
        borrower_type: "cbo",
        borrower_id: shg.id,
        amount: 600_000,
        rate_pct: 0,
        status: "disbursed",
        disbursed_on: paidOut,
        running,
      },
    ],
  );

  const voPhone = await device(PHONES.supervisor);
  await visitCbo(voPhone, vo);
  await startMeeting(voPhone);
  await button(voPhone, "All present, all paid as due").click();
  await box(voPhone, "Representative of Maa Durga SHG").fill("Asha Devi");
  await submitMeeting(voPhone);
  await expect
    .poll(async () => (await supervisor.get(`/cbos/${shg.id}/books`)).balances)
    .toMatchObject({ federation_loan: 500_000, federation_savings: 10_000 });

  const shgPhone = await device(PHONES.supervisor);
  await visitCbo(shgPhone, shg);
  await openTab(shgPhone, "Loans");
  await expect(shown(shgPhone, "₹5,000.00 outstanding")).toBeVisible();
});

test("a saved draft posts nothing, takes a loan request, and opens at a given cell", async ({ api, device }) => {
  const { page, cbo, members, client, books } = await openShg({ api, device }, { size: 3 });
  await startMeeting(page);
  await fillLines(page, [{ name: "Asha Devi", present: true, savings: "Rs. 100/-" }]);
  await button(page, "Loan request").click();
  await choose(page, "Borrower", "Bimla Devi");
  await box(page, "Amount").fill("2000");
  await box(page, "Term (months)").fill("4");
  await button(page, "Save the application").click();
  await button(page, "Save draft").click();
  await expect(button(page, "New meeting")).toBeVisible();
  await expect.poll(() => client.rows("meetings")).toMatchObject([{ status: "draft" }]);
  expect((await books()).ledger_entries).toEqual([]);

  const [{ id }] = await client.rows("meetings");
  await page.goto(`/app/cbos/${cbo.id}/meeting?meetingId=${id}&focus=entries.${members[0].id}.withdrawal`);
  await expect(box(page, "Withdrawal: Asha Devi")).toBeFocused();
  await page.keyboard.type("101");
  await button(page, "Review").click();
  await expect(shown(page, "At most ₹100.00 of savings can be withdrawn")).toBeVisible();
  await box(page, "Withdrawal: Asha Devi").fill("40");
  await submitMeeting(page);
  await expect(shown(page, "Loans requested")).toBeVisible();
  await expect.poll(async () => (await books()).balances).toMatchObject({ cash: 6000, savings_held: 6000 });
});
