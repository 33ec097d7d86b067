import { expect, PHONES, test } from "./support/fixtures.js";

const SHEET = "State,District,Block,Panchayat,Village\nPractice State,Nadi,Tal,Ghat,Amba\n";

test("an admin imports a block, works in it, and adds a user and a loan product", async ({ device, api }) => {
  const page = await device(PHONES.admin);
  const press = (name) => page.getByRole("button", { name }).click();
  const see = (text) => expect(page.getByText(text).first()).toBeVisible();

  await page.goto("/app/places");
  await see("Practice State");
  await press("Import places");
  const chooser = page.waitForEvent("filechooser");
  await press("Choose a file");
  await (await chooser).setFiles({ name: "places.csv", mimeType: "text/csv", buffer: Buffer.from(SHEET) });
  await see("New in this file");
  await press("Add the new places (4)");
  await press(/^Practice State/);
  await press("Edit Nadi");
  await page.getByLabel("Name", { exact: true }).fill("Nadiya");
  await press("Save");
  await expect(page.getByRole("button", { name: /^Nadiya/ })).toBeVisible();

  await page.goto("/app/loan-products");
  await press("Add a loan product");
  await page.getByLabel("Name", { exact: true }).fill("Goat loan");
  await page.getByLabel("Interest").fill("9.5");
  await page.getByLabel("Largest amount").fill("20000");
  await page.getByLabel("Longest term").fill("18");
  await press("Save");
  await see("9.5% a year");

  await page.goto("/app/block-settings");
  await page.getByLabel("Allow real ID numbers").click();
  await expect(page.getByLabel("Allow real ID numbers")).toBeChecked();
  await page.getByLabel("Work in another block").selectOption({ label: "Tal, Nadiya" });
  await see("You are working in Tal");
  await expect(page.getByLabel("Allow real ID numbers")).not.toBeChecked();

  await page.goto("/app/users");
  await press("Add a user");
  await page.getByLabel("Name", { exact: true }).fill("Asha Devi");
  await page.getByLabel("Mobile number").fill("7000000001");
  await press("Save");
  await press(/Asha Devi/);
  await page.getByLabel("Can sign in").click();
  await press("Save");
  await see("Deactivated");

  const supervisor = await api(PHONES.supervisor);
  expect(await supervisor.rows("block_settings")).toMatchObject([{ allow_real_ids: true }]);
  expect(await supervisor.rows("loan_products")).toContainEqual(expect.objectContaining({ max_amount: 20_000_00 }));
});
