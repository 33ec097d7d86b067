import AxeBuilder from "@axe-core/playwright";
import { dayAsTyped } from "@cooperative-erp/domain";
import { daysAgo, newCbo, newMeeting, newMember } from "../mobile/test/support/scenes.js";
import { expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES, signIn, test } from "./support/fixtures.js";
import { submitMeeting } from "./support/meetings.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const change = (page, state) => page.getByTestId(`change-${state}`);

async function groupOf(trainee) {
  const cbo = newCbo();
  const members = ["Sita Devi", "Gita Devi", "Rita Kumari"].map((name, index) =>
    newMember(cbo, { name, serial: index + 1 }),
  );
  await trainee.save(["cbos", cbo], ...members.map((member) => ["members", member]));
  return { cbo, members };
}

/** Opening a CBO that is not on the device downloads it. */
async function openProfileForm(page, cbo) {
  await page.goto(`/app/cbo-form?cboId=${cbo.id}`);
  await expect(page.getByRole("textbox", { name: "Name" })).toBeVisible();
}

async function saveProfile(page, fields) {
  for (const [name, value] of Object.entries(fields)) await page.getByRole("textbox", { name }).fill(value);
  await button(page, "Save").click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
}

async function syncByHand(page) {
  await page.goto("/app/sync");
  await button(page, "Sync now").click();
  await expect(button(page, "Sync now")).toHaveAttribute("aria-busy", "false");
}

async function signOut(page) {
  await page.goto("/app/account");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
}

test("Acceptance 8: a meeting submitted in airplane mode is queued, then sent, and reaches a second browser", async ({
  api,
  device,
}) => {
  const trainee = await api(PHONES.trainee);
  const group = await groupOf(trainee);
  const meeting = newMeeting(group, { status: "draft" });
  await trainee.save(["meetings", meeting]);
  const hers = await device(PHONES.trainee);
  await openProfileForm(hers, group.cbo);

  await goOffline(hers);
  await hers.goto(`/app/cbos/${group.cbo.id}/meeting?meetingId=${meeting.id}`);
  await submitMeeting(hers);
  await hers.goto("/app/sync");
  await expect(change(hers, "queued")).toContainText(/Meeting.* 20\d\d.*Maa Durga SHG/);
  await expect(hers.getByText("You are offline")).toBeVisible();
  await expectAccessible(hers);
  expect(await trainee.rows("meetings")).toMatchObject([{ status: "draft" }]);

  await goOnline(hers);
  await button(hers, "Sync now").click();
  await expect(change(hers, "sent")).toContainText("Sent");
  await expect(hers.getByText("All changes are on the server")).toBeVisible();
  expect(await trainee.rows("meetings")).toMatchObject([{ status: "submitted" }]);
  await change(hers, "sent").click();
  await expect(hers).toHaveURL(new RegExp(meeting.id));

  const theirs = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  await theirs.goto(`/app/cbos/${group.cbo.id}?tab=meetings`);
  await expect(theirs.getByRole("button", { name: /₹300\.00/ })).toContainText("Submitted");
});

test("Acceptance 9: a CBO edited in two browsers shows both versions at the second sync", async ({ api, device }) => {
  const [trainee, supervisor] = [await api(PHONES.trainee), await api(PHONES.supervisor)];
  const { cbo } = await groupOf(trainee);
  const [hers, theirs] = [await device(PHONES.trainee), await device(PHONES.supervisor)];
  for (const page of [hers, theirs]) await openProfileForm(page, cbo);
  await hers.goto("/app/sync");
  await hers.getByRole("switch", { name: "Work offline" }).click();
  await expect(button(hers, "Sync now")).toBeDisabled();

  await openProfileForm(hers, cbo);
  await saveProfile(hers, { Name: "Maa Durga Mahila SHG" });
  await saveProfile(theirs, { Name: "Durga SHG", Village: "Sonpur" });
  await syncByHand(theirs);
  await hers.goto("/app/sync");
  await hers.getByRole("switch", { name: "Work offline" }).click();
  await button(hers, "Compare versions").click();

  const sidesOf = (name) => hers.getByRole("radiogroup", { name }).getByRole("radio");
  await expect(sidesOf("Name")).toContainText(["Maa Durga Mahila SHG", "Durga SHG"]);
  await expect(sidesOf("Village")).toContainText(["Rampur", "Sonpur"]);
  await expect(hers.getByText(supervisor.user.name, { exact: true })).toBeVisible();
  expect(await trainee.rows("cbos")).toMatchObject([{ name: "Durga SHG" }]);
  await expectAccessible(hers);

  await sidesOf("Name").first().click();
  await sidesOf("Village").last().click();
  await button(hers, "Keep what I chose").click();
  await expect(change(hers, "sent")).toContainText("Maa Durga Mahila SHG");
  await syncByHand(theirs);
  await openProfileForm(theirs, cbo);
  await expect(theirs.getByRole("textbox", { name: "Name" })).toHaveValue("Maa Durga Mahila SHG");
  await expect(theirs.getByRole("textbox", { name: "Village" })).toHaveValue("Sonpur");
});

test("a change that a wrong clock let through is refused with its reason, and can be fixed", async ({
  api,
  device,
}) => {
  const trainee = await api(PHONES.trainee);
  const { cbo } = await groupOf(trainee);
  const hers = await device(PHONES.trainee);
  await hers.clock.setSystemTime(Date.now() + 365 * 86_400_000);
  await openProfileForm(hers, cbo);
  await saveProfile(hers, { "Formation date": dayAsTyped(daysAgo(-30)) });
  await syncByHand(hers);
  await expect(change(hers, "refused")).toContainText("Formation date: The date cannot be after today.");
  await expect(hers.getByText("This device's date or time is wrong")).toBeVisible();

  await button(hers, "Fix").click();
  await expect(hers.getByRole("textbox", { name: "Formation date" })).toBeFocused();
  await saveProfile(hers, { "Formation date": dayAsTyped(daysAgo(30)) });
  await expect.poll(() => trainee.rows("cbos")).toMatchObject([{ formation_date: daysAgo(30) }]);
});

test("two tabs keep each other's saves, and a phone's next user sees none of them", async ({ api, device, server }) => {
  const trainee = await api(PHONES.trainee);
  const groups = [await groupOf(trainee), await groupOf(trainee)];
  const first = await device(PHONES.trainee);
  const tabs = [first, await first.context().newPage()];
  await Promise.all(tabs.map((tab, index) => openProfileForm(tab, groups[index].cbo)));
  const watcher = await first.context().newPage();
  await watcher.goto("/app/sync");
  await watcher.getByRole("switch", { name: "Work offline" }).click();
  await expect(button(watcher, "Sync now")).toBeDisabled();

  await Promise.all(tabs.map((tab, index) => saveProfile(tab, { Name: `Saved in tab ${index + 1}` })));
  await expect(change(watcher, "queued")).toHaveCount(2);

  await signOut(first);
  await expect(watcher.getByLabel("Mobile number")).toBeVisible();
  await signIn(first, server, PHONES.otherTrainee);
  await syncByHand(watcher);
  await expect(watcher.getByText("No changes yet")).toBeVisible();
  expect((await trainee.rows("cbos")).map((cbo) => cbo.name)).toEqual(["Maa Durga SHG", "Maa Durga SHG"]);

  await signOut(first);
  await signIn(first, server, PHONES.trainee);
  await expect
    .poll(async () => (await trainee.rows("cbos")).map((cbo) => cbo.name).sort())
    .toEqual(["Saved in tab 1", "Saved in tab 2"]);
});
