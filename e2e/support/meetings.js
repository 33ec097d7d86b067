// Drives the meeting and loan screens as a trainee does. A namesake is "Name (relative)".
import { expect } from "@playwright/test";
import { box, button, choose, openTab } from "./profiles.js";

export const presentBox = (page, name) => page.getByRole("checkbox", { name: `Present: ${name}`, exact: true });
export const meetingStatus = (page) => page.getByTestId("meeting-status").filter({ visible: true });
export const loanStatus = (page) => page.getByTestId("loan-status").filter({ visible: true });

/** A count card, by its label and figure. */
export const figure = (page, label, count) => page.getByRole("group", { name: `${label}: ${count}`, exact: true });

/** From a CBO's profile. `date` is as typed. */
export async function startMeeting(page, { date, place } = {}) {
  await openTab(page, "Meetings");
  await button(page, "New meeting").click();
  await expect(button(page, "Review")).toBeVisible();
  if (date) await box(page, "Date").fill(date);
  if (place) await box(page, "Place").fill(place);
}

/** Lines of `{ name, present, savings, repayment, fine, withdrawal }`, amounts as typed. */
export async function fillLines(page, lines) {
  for (const { name, present, savings, repayment, fine, withdrawal } of lines) {
    if (present !== undefined) await presentBox(page, name).setChecked(present);
    if (fine || withdrawal) await button(page, `Fine, withdrawal or bank: ${name}`).click();
    const cells = { Savings: savings, Repayment: repayment, "Fine or fee": fine, Withdrawal: withdrawal };
    for (const [column, typed] of Object.entries(cells)) {
      if (typed !== undefined) await box(page, `${column}: ${name}`).fill(typed);
    }
  }
}

export async function addVoucher(page, kind, amount) {
  await button(page, "Add a receipt or payment").click();
  const entry = page.getByRole("group", { name: /^Entry \d/ }).last();
  await choose(entry, "What for", kind);
  await box(entry, "Amount").fill(amount);
}

/** Reviews and submits. With `unusual`, it expects the question about amounts far from the usual, and says yes. */
export async function submitMeeting(page, { unusual = false } = {}) {
  await button(page, "Review").click();
  if (unusual) await button(page, "Yes, they are right").click();
  await button(page, "Submit").click();
  await expect(meetingStatus(page)).toContainText("Submitted");
}

/** From a CBO's profile; ends on the loan. The product may be left out when there is only one. */
export async function applyForLoan(page, { borrower, product, amount, months, purpose = "Goats" }) {
  await openTab(page, "Loans");
  await button(page, "New loan").click();
  await choose(page, "Borrower", borrower);
  if (product) await choose(page, "Product", product);
  await box(page, "Amount").fill(amount);
  await box(page, "Term (months)").fill(months);
  await box(page, "Purpose").fill(purpose);
  await button(page, "Save the application").click();
  await expect(button(page, "Withdraw")).toBeVisible();
}
