// Drives the trainer's screens, on a laptop.
import { expect } from "@playwright/test";
import { printedPage } from "./people.js";
import { box, button, openTab } from "./profiles.js";

export const CLASS = [
  { name: "Asha Devi", phone: "9200000001" },
  { name: "मीना कुमारी", phone: "9200000002" },
];

// As an office saves it: a title, semicolons, spaced numbers, and a row that cannot be used.
const ROSTER = `Bookkeeping course;;\r\n;;\r\nS.No;Name of participant;Mob. No.\r\n1;Asha Devi;+91 92000 00001\r\n2;मीना कुमारी;09200000002\r\n3;Gita;12345\r\n`;

/** Ends on the batch's page, with the class set up. `modesOff` are unticked. */
export async function startBatch(page, { name, exercises, modesOff = [] }) {
  await button(page, "Batches").click();
  await button(page, "New batch").click();
  await box(page, "Batch name").fill(name);
  for (const mode of modesOff) await page.getByRole("checkbox", { name: mode, exact: true }).uncheck();
  await button(page, "Tick none").click();
  for (const exercise of exercises) await page.getByRole("checkbox", { name: exercise, exact: true }).check();
  await button(page, "Save batch").click();

  await button(page, "Import a roster").click();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose a file").click()]);
  await chooser.setFiles({ name: "class.csv", mimeType: "text/csv", buffer: Buffer.from(ROSTER) });
  await expect(page.getByRole("group", { name: "Left out: 1" })).toBeVisible();
  await button(page, "Add 2 trainees").click();
  await button(page, "Set up practice sets").click();
  await expect(page.getByText("Ready", { exact: true })).toHaveCount(CLASS.length);
}

/** Prints the slips from the batch's page, and signs `phone` in with this trainee's. */
export async function signInBySlip(trainer, phone, trainee) {
  await openTab(trainer, "Trainees");
  await button(trainer, "Print sign-in slips").click();
  const slip = printedPage(trainer).locator(".cards section", { hasText: trainee.name });
  await box(phone, "Mobile number").fill(trainee.phone);
  await button(phone, "I have a printed slip").click();
  await box(phone, "One-time code").fill(await slip.locator(".lead").textContent());
  await button(phone, "Sign in").click();
  await expect(phone.getByRole("tab", { name: "Tasks" })).toBeVisible();
}
