import AxeBuilder from "@axe-core/playwright";
import { expect, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const pageTitle = (page) => page.getByRole("heading", { level: 1 });

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test("sign-in explains bad input, keeps what was typed, and remembers the language", async ({ device }) => {
  const page = await device();
  await page.getByLabel("Mobile number").fill("12345");
  await button(page, "Get code").click();
  await expect(page.getByRole("alert")).toContainText("10-digit mobile number");
  expect(await seriousFindings(page)).toEqual([]);

  await page.getByLabel("Mobile number").fill("+91 90000 00011");
  await button(page, "Get code").click();
  await page.getByLabel("One-time code").fill("654321");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("code");
  await expect(page.getByLabel("One-time code")).toHaveValue("654321");

  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await page.getByLabel("एक बार का कोड").fill("१२३ ४५६");
  await button(page, "साइन इन करें").click();
  await expect(page.getByRole("tab")).toHaveCount(3);
  await page.reload();
  await expect(page.getByRole("banner")).toContainText("प्रशिक्षण");
  await expect(page.locator("html")).toHaveAttribute("lang", "hi");
});

test("a page has its own address, Back returns Home, and a trainee cannot open a trainer's page", async ({
  device,
}) => {
  const page = await device(PHONES.trainee);
  await button(page, "Menu").click();
  await expect(button(page, "Batches")).toHaveCount(0);
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, "My account").click();
  await expect(page).toHaveURL(/\/app\/account$/);
  await page.goBack();
  await expect(page.getByRole("tab")).toHaveCount(3);

  await page.goto("/app/batches");
  await expect(page.getByRole("tab")).toHaveCount(3);

  await page.goto("/app/account");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(page.getByLabel("Mobile number")).toBeVisible();
});

test("a form's typed work comes back after a reload, until it is discarded", async ({ device }) => {
  const page = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  await button(page, "Batches").click();
  await button(page, "New batch").click();
  await page.getByLabel("Batch name").fill("April");
  await page.getByLabel("Finish by").fill("31/02");
  await button(page, "Back").click();
  await button(page, "New batch").click();
  await expect(page.getByLabel("Finish by")).toHaveValue("31/02");

  await page.reload();
  await expect(pageTitle(page)).toHaveText("New batch");
  await expect(page.getByLabel("Batch name")).toHaveValue("April");
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, "Discard").click();
  await expect(page.getByLabel("Batch name")).toHaveValue("");
});
