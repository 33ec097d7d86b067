// Steps and a scene for the capacity-building and HR screens.
import { dayAt, newId } from "@cooperative-erp/domain";
import { expect } from "@playwright/test";
import { button, goHome, shown } from "./profiles.js";

export const today = () => dayAt(Date.now());

/** An invented SHG of ten with a poorly attended meeting today, made by the holder of `client`. */
export async function seedShg(client, name) {
  const shg = { id: newId(), type: "SHG", name, village: "Rampur", formation_date: "2020-04-01" };
  const names = ["Asha", "Bimla", "Champa", "Durga", "Geeta", "Hema", "Indu", "Janki", "Kamla", "Lata"];
  const members = names.map((first) => ({ id: newId(), cbo_id: shg.id, name: `${first} Devi`, dob: "1990-01-01" }));
  const entries = members.map(({ id }, index) => ({
    member_id: id,
    present: index < 6,
    savings: 10_000,
    repayment: 0,
  }));
  const meeting = { id: newId(), cbo_id: shg.id, type: "SHG", status: "submitted", date: today(), entries };
  await client.save(["cbos", shg], ...members.map((member) => ["members", member]), ["meetings", meeting]);
  return shg;
}

/** Opens a page of a phone's menu, from any screen. */
export async function openFromMenu(page, title) {
  await goHome(page, "Sync");
  await button(page, "Menu").click();
  await button(page, title).click();
}

/** Sends and fetches, and waits for the round to finish. */
export async function syncUp(page) {
  await goHome(page, "Sync");
  await button(page, "Sync now").click();
  await expect(button(page, "Sync now")).toHaveAttribute("aria-busy", "false");
  await expect(shown(page, /All changes are on the server|Nothing to send/)).toBeVisible();
}

/** Gives the scores to the questions in order, from the one at `from`. */
export async function answer(page, scores, from = 1) {
  for (const [index, score] of scores.entries()) {
    const question = page.getByRole("radiogroup", { name: new RegExp(`^${from + index}\\. `) });
    await question.getByRole("radio").nth(score).click();
  }
}

export const group = (page, name) => page.getByRole("group", { name, exact: true });
export const rowOf = (page, text) => page.getByRole("button").filter({ hasText: text });
export const pill = (page, name) => page.getByRole("radio", { name: new RegExp(`${name}$`) });

export const printedPage = (page) => page.frameLocator("#printed-document").locator("body");
