import AxeBuilder from "@axe-core/playwright";
import { newId } from "@cooperative-erp/domain";
import { expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { createShg, newCbo } from "./support/groups.js";
import { addProof, ENGINE, expectResult, her, openEkyc, stranger, takeLivePhoto } from "./support/identity.js";
import { figure, meetingStatus } from "./support/meetings.js";
import { openFromMenu, pill, rowOf } from "./support/people.js";
import { box, button, choose, openTab, shown, syncDevice } from "./support/profiles.js";

const TRAINEE = "9000000031";

/** Four members save ₹100 in April and in May, when one is absent. One borrows ₹12,000 at 12% on 10 April. */
async function lendingGroup(api) {
  const [trainee, supervisor] = [await api(TRAINEE), await api(PHONES.supervisor)];
  const vo = newCbo("VO", "Ekta VO");
  await trainee.save(["cbos", vo]);
  const { cbo, members } = await createShg(trainee, { size: 4, parent_id: vo.id });
  const meeting = (date, attended) => {
    const entries = members.map(({ id }, at) => ({
      member_id: id,
      present: at < attended,
      savings: 100_00,
      repayment: 0,
    }));
    return ["meetings", { id: newId(), cbo_id: cbo.id, type: "SHG", status: "submitted", date, entries }];
  };
  const [product] = await supervisor.rows("loan_products");
  const loan = {
    ...{ id: newId(), borrower_type: "member", borrower_id: members[0].id, product_id: product.id },
    ...{ amount: 12_000_00, rate_pct: 12, term_months: 12, purpose: "Goats", status: "applied" },
  };
  const grant = { id: newId(), cbo_id: cbo.id, date: "2025-04-01", kind: "grant", amount: 15_000_00, mode: "cash" };
  await trainee.save(["vouchers", grant], meeting("2025-04-05", 4), meeting("2025-05-05", 3), ["loans", loan]);
  await supervisor.save(["loans", { ...loan, status: "approved", version: 1 }]);
  await trainee.save(["loans", { ...loan, status: "disbursed", disbursed_on: "2025-04-10", version: 2 }]);
  return { trainee, cbo, vo, loan };
}

async function setPeriod(page) {
  await box(page, "From").fill("01/03/2025");
  await box(page, "To").fill("30/06/2025");
}

const chart = (page, name) => page.getByRole("img", { name: new RegExp(`^${name}\\.`) });

test("a CBO's charts, ledger and trial balance give known figures offline", async ({ api, device }) => {
  const { cbo } = await lendingGroup(api);
  const page = await device(TRAINEE);
  await page.goto(`/app/reports?cboId=${cbo.id}`);
  await setPeriod(page);
  await goOffline(page);

  await expect(figure(page, "Savings", "₹800.00")).toBeVisible();
  await expect(figure(page, "Loans outstanding", "₹12,000.00")).toBeVisible();
  await expect(figure(page, "Attendance", "87.5%")).toBeVisible();
  await expect(chart(page, "Attendance")).toHaveAccessibleName("Attendance. Apr 2025: 100%. May 2025: 75%");
  await expect(page.getByTestId("report-par30")).toContainText(/Mar 2025–Apr 20250%May 20250%Jun 2025100%/);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
  const saved = page.waitForEvent("download");
  await button(page, "Export by month").click();
  expect((await saved).suggestedFilename()).toMatch(/Maa.Durga.*\.xlsx$/);

  await openTab(page, "Trial balance");
  await box(page, "As on").fill("05/04/2025");
  await expect(shown(page, "₹15,400.00")).toHaveCount(3);

  await openTab(page, "Cash and bank");
  await box(page, "To").fill("01/02/2025");
  await expect(shown(page, "The start must not be after the end.")).toBeVisible();
  await setPeriod(page);
  await expect(rowOf(page, "Loan paid out")).toContainText("₹3,400.00");
  await rowOf(page, "₹3,800.00").click();
  await expect(meetingStatus(page)).toContainText("Submitted");
  await button(page, "Back").click();
  await rowOf(page, "Loan paid out").click();
  await expect(shown(page, "Goats")).toBeVisible();
});

test("a back-dated repayment gives one outstanding in every view", async ({ api, device }) => {
  const { trainee, cbo, vo, loan } = await lendingGroup(api);
  const office = await device(PHONES.supervisor);
  await openFromMenu(office, "Reports");
  await setPeriod(office);
  await expect(figure(office, "Loans outstanding", "₹12,000.00")).toBeVisible();

  // ₹120 of it is the first month's interest.
  const repayment = { id: newId(), loan_id: loan.id, date: "2025-05-10", amount: 1067_00, mode: "cash" };
  await trainee.save(["repayments", repayment]);
  const OWED = "₹11,053.00";
  const expectOwed = (page) => expect(figure(page, "Loans outstanding", OWED)).toBeVisible();
  expect((await trainee.get(`/cbos/${cbo.id}/books`)).balances.loans_given).toBe(11_053_00);

  await syncDevice(office);
  await openFromMenu(office, "Reports");
  await office.setViewportSize(LAPTOP_SCREEN);
  await setPeriod(office);
  await expectOwed(office);
  await pill(office, "VO").click();
  await expect(shown(office, "Nothing recorded for these dates")).toBeVisible();
  await pill(office, "SHG").click();
  await rowOf(office, cbo.name).click();
  await expect(office.getByRole("tab", { name: "Trial balance" })).toBeVisible();
  await expectOwed(office);
  await openTab(office, "Trial balance");
  await expect(shown(office, OWED)).toHaveCount(1);
  await office.goto(`/app/reports?cboId=${vo.id}&tab=members`);
  await expectOwed(office);

  const phone = await device(TRAINEE);
  await phone.goto(`/app/cbos/${cbo.id}/loan?loanId=${loan.id}`);
  await expect(shown(phone, OWED).first()).toBeVisible();
  await phone.goto(`/app/reports?cboId=${vo.id}&tab=members`);
  await expectOwed(phone);
  await choose(phone, "Report for", cbo.name);
  await expect(phone.getByRole("tab", { name: "Member CBOs" })).toBeHidden();
  await expectOwed(phone);
});

test("the real engine tells two people apart, offline too, and sends no picture", async ({ api, device, server }) => {
  test.slow();
  const { page, stored } = await openEkyc({ api, device, server });
  const sent = [];
  page.context().on("request", (request) => request.url().startsWith("http") && sent.push(request));
  await addProof(page);
  await takeLivePhoto(page);
  await expect(page.getByText("No face was found in the live photo")).toBeVisible(ENGINE);
  await takeLivePhoto(page, her, stranger);
  await expect(page.getByText("shows more than one face")).toBeVisible(ENGINE);
  await takeLivePhoto(page, stranger);
  await expectResult(page, "Fail");
  await expect.poll(stored).toMatchObject({ face_pass: false });

  await goOffline(page);
  await takeLivePhoto(page, her);
  await expectResult(page, "Pass");
  await goOnline(page);
  await expect.poll(stored, ENGINE).toMatchObject({ face_pass: true });

  // Any picture, and the 128 numbers that describe a face, would be larger than this.
  const sizes = sent.map((request) => request.url().length + (request.postDataBuffer()?.length ?? 0));
  expect(Math.max(...sizes)).toBeLessThan(2000);
  expect(sent.filter((request) => !request.url().startsWith(server.url))).toEqual([]);
  const posted = sent.filter((request) => request.method() !== "GET").map((request) => request.url());
  expect(posted.filter((url) => !url.includes("/sync/"))).toEqual([]);
});
