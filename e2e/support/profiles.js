// Drives the profiling screens as a trainee does. Screens under the open one stay in the page, so all is by role.
import { newId } from "@cooperative-erp/domain";
import { expect } from "@playwright/test";

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
export const box = (page, name) => page.getByRole("textbox", { name, exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const openTab = (page, name) => page.getByRole("tab", { name }).first().click();

const radio = (page, name) => page.getByRole("radio", { name: new RegExp(`${name}$`) });

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) if (value) await box(page, label).fill(value);
}

/** Picks the first option that contains `text`. */
export async function choose(page, label, text) {
  const select = page.getByRole("combobox", { name: label });
  await select.selectOption(await select.locator("option", { hasText: text }).first().getAttribute("value"));
}

/** Goes back to the top tabs from any screen, and opens one: Tasks, CBOs or Sync. */
export async function goHome(page, tab) {
  const [back, home] = [button(page, "Back"), page.getByRole("tab", { name: "CBOs" })];
  await expect(async () => {
    if (!(await home.isVisible())) await back.click({ timeout: 1000 });
    expect(await home.isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
  await openTab(page, tab);
}

/** Opens a CBO's profile from the list, on one of its tabs. */
export async function openCbo(page, name, tab) {
  await goHome(page, "CBOs");
  await page
    .getByRole("button")
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
  await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
  if (tab) await openTab(page, tab);
}

/** Ends on the new CBO's profile. */
export async function createCbo(
  page,
  { type = "SHG", name, village = "Rampur", formed = "01/04/2020", parent, savings },
) {
  await goHome(page, "CBOs");
  await button(page, "Create").click();
  await radio(page, type).click();
  await fill(page, { Name: name, Village: village, "Formation date": formed, "Savings amount": savings });
  if (parent) await choose(page, "Parent federation", parent);
  await button(page, "Save").click();
  await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
}

export const fillMember = (page, { name, relative, born, phone, id }) =>
  fill(page, { Name: name, "Father or husband": relative, "Date of birth": born, Phone: phone, "ID number": id });

/** From an SHG's profile, types in members of `{ name, relative, born, phone, id }`. Ends on the Members tab. */
export async function addMembers(page, members) {
  await openTab(page, "Members");
  await button(page, "Add member").click();
  for (const member of members) {
    await expect(box(page, "Name")).toHaveValue("");
    await fillMember(page, member);
    await button(page, member === members.at(-1) ? "Save" : "Save and add next").click();
  }
  await expect(button(page, "Add member")).toBeVisible();
}

/** From a profile. `post` is President, Secretary or Treasurer; `member` is any part of "Name (relative, SHG)". */
export async function addBearer(page, post, member) {
  await openTab(page, "Profile");
  await button(page, /^Add office bearer/).click();
  await radio(page, post).click();
  await choose(page, "Member", member);
  await button(page, "Save").click();
  await expect(button(page, /^Add office bearer/)).toBeVisible();
}

export const profileStatus = (page) => page.getByTestId("profile-status").filter({ visible: true });

export async function submitProfile(page) {
  await openTab(page, "Profile");
  await button(page, "Submit for review").click();
  await expect(profileStatus(page)).toContainText("Submitted");
}

/** Downloads every CBO on offer, and ends on the list. */
export async function downloadAll(page) {
  await goHome(page, "CBOs");
  await button(page, "Download").click();
  await page.getByRole("checkbox", { name: /^Select all/ }).click();
  await button(page, /^Download \d/).click();
  await page.getByRole("tab", { name: "CBOs" }).waitFor({ timeout: 120_000 });
}

/** An SHG that is ready to submit, with the `[table, row]` pairs that make it through the API. */
export function shgRows(name, { size = 10, ...details } = {}) {
  const cbo = { id: newId(), type: "SHG", name, village: "Rampur", formation_date: "2020-04-01", ...details };
  const members = Array.from({ length: size }, (_, index) => ({
    id: newId(),
    cbo_id: cbo.id,
    serial: index + 1,
    name: `Member ${index + 1}`,
    relative_name: name,
  }));
  const bearers = ["president", "secretary"].map((post, index) => ({
    id: newId(),
    cbo_id: cbo.id,
    member_id: members[index].id,
    post,
    from: cbo.formation_date,
  }));
  const pairs = [
    ["cbos", cbo],
    ...members.map((row) => ["members", row]),
    ...bearers.map((row) => ["office_bearers", row]),
  ];
  return { cbo, members, pairs };
}

/** Presses Sync, and waits until the device and the server agree. */
export async function syncDevice(page) {
  await goHome(page, "Sync");
  const pulled = page.waitForResponse(/\/sync\/pull/);
  await button(page, "Sync now").click();
  await pulled;
  await expect(button(page, "Sync now")).toHaveAttribute("aria-busy", "false");
}
