// Opens every page of each role's menu on a small phone, in Hindi, whose words are the longer.
import AxeBuilder from "@axe-core/playwright";
import { expect, PHONES, test } from "./support/fixtures.js";
import { button } from "./support/profiles.js";

/** Menu on the home page, and Back on any other. */
const pressBarButton = (page) => page.getByRole("banner").getByRole("button").first().click();

async function faultsOf(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  const untranslated = /\b[a-z]+(?:\.[a-z]\w+)+\b/.exec(await page.locator("body").innerText());
  return [
    ...violations.filter(({ impact }) => ["serious", "critical"].includes(impact)).map(({ id }) => id),
    ...(overflows ? ["sideways overflow"] : []),
    ...(untranslated ? [`untranslated ${untranslated[0]}`] : []),
  ];
}

for (const role of ["trainee", "supervisor", "admin"]) {
  test(`every page of the ${role}'s menu opens in Hindi with no error, overflow or serious finding`, async ({
    device,
  }) => {
    const page = await device(PHONES[role]);
    const faults = [];
    await page.goto("/app/account");
    await page.getByRole("radio", { name: "हिन्दी" }).click();
    await pressBarButton(page);
    const items = page.getByRole("navigation").getByRole("button");
    page.on("console", (line) => line.type() === "error" && faults.push(`${page.url()}: ${line.text()}`));

    await expect(page.getByRole("tab")).toHaveCount(3);
    await pressBarButton(page);
    await expect(items.first()).toBeVisible();
    const names = await items.evaluateAll((all) => all.map((item) => item.ariaLabel));
    expect(names.length).toBeGreaterThan(5);
    for (const name of names.slice(1)) {
      await button(page.getByRole("navigation"), name).click();
      await expect(page.getByRole("navigation")).toBeHidden();
      await page.waitForLoadState("networkidle");
      faults.push(...(await faultsOf(page)).map((fault) => `${page.url()}: ${fault}`));
      await pressBarButton(page);
      await expect(page.getByRole("banner").getByRole("heading")).not.toHaveText(name);
      await pressBarButton(page);
    }
    expect(faults).toEqual([]);
  });
}
