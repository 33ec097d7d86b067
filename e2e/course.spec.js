import { check, enrol, expectScore, giveLoan, linesOf } from "./support/course.js";
import { expect, goOffline, test } from "./support/fixtures.js";
import { fillLines, submitMeeting } from "./support/meetings.js";
import { box, button, goHome, shown } from "./support/profiles.js";

test("offline, the reviewer approves the loan of an exercise that she comes back to", async ({ api, device }) => {
  const { page, open, start, expectServerScores } = await enrol({ api, device });
  const [part] = (await start("member_loan")).parts;
  await start("ordinary_meeting");
  await goOffline(page);
  await open("member_loan");
  await button(page, "Open the work").click();
  await giveLoan(page, part);
  await check(page, 100);
  await expectServerScores([100]);
});

test("offline, a second device's change is staged, and she keeps the right half of each", async ({ api, device }) => {
  const { page, open, start, expectServerScores } = await enrol({ api, device });
  const [{ cbo }] = (await start("resolve_conflict")).parts;
  await goOffline(page);
  await button(page, "Open the work").click();
  await page.getByRole("textbox", { name: /account/i }).fill(cbo.bank_account);
  await button(page, "Save").click();
  await expect(shown(page, "Your colleague changed this group too")).toBeVisible();
  await goHome(page, "Sync");
  await button(page, "Compare versions").click();
  const sidesOf = (name) => page.getByRole("radiogroup", { name }).getByRole("radio");
  await sidesOf(/account/i)
    .first()
    .click();
  await sidesOf(/saving/i)
    .last()
    .click();
  await button(page, "Keep what I chose").click();
  await expect(page.getByTestId("change-queued").first()).toBeVisible();
  await open("resolve_conflict");
  await button(page, "Check my work").click();
  await expectScore(page, 100);
  await expectServerScores([100]);
});

test("offline, a slip is named with its effect, and Correct it opens its field", async ({ api, device }) => {
  const { page, start, expectServerScores } = await enrol({ api, device });
  const [first, ...others] = linesOf((await start("ordinary_meeting")).parts[0]);
  await goOffline(page);
  await button(page, "Open the work").click();
  await fillLines(page, [{ ...first, savings: `${first.savings}0` }, ...others]);
  await submitMeeting(page, { unusual: true });
  await check(page, 90);
  await expect(shown(page, "An extra zero (−10)")).toBeVisible();
  await expect(shown(page, /Cash.* too high/)).toBeVisible();

  await button(page, "Correct it").click();
  await button(page, "Reopen").click();
  await box(page, "Reason").fill("An extra zero");
  await button(page.getByRole("dialog"), "Reopen").click();
  await expect(box(page, `Savings: ${first.name}`)).toBeFocused();
  await box(page, `Savings: ${first.name}`).fill(first.savings);
  await submitMeeting(page);
  await check(page, 100);
  await expectServerScores([90, 100]);
});

test("offline, a test fills in no dues and is handed in once", async ({ api, device }) => {
  const { page, start, expectServerScores } = await enrol({ api, device });
  const lines = linesOf((await start("ordinary_meeting", "Test")).parts[0]);
  await goOffline(page);
  await button(page, "Open the work").click();
  await button(page, "All present").click();
  await expect(shown(page, /\bdue\b/i)).toHaveCount(0);
  const { name } = lines.find(({ repayment }) => repayment);
  for (const column of ["Savings", "Repayment"]) await expect(box(page, `${column}: ${name}`)).toHaveValue("");
  await fillLines(page, lines);
  await submitMeeting(page);
  await button(page, "Back to the exercise").click();
  await button(page, "Hand in").click();
  await button(page.getByRole("dialog"), "Confirm").click();
  await expectScore(page, 100);
  await expect(button(page, "Hand in")).toBeHidden();
  await expectServerScores([100]);
});

test("starting afresh takes her CBO off the list, also where the new attempt has none yet", async ({ api, device }) => {
  const { page, open, start } = await enrol({ api, device });
  const [{ cbo }] = (await start("profile_shg")).parts;
  await goOffline(page);
  await button(page, "Open the work").click();
  await box(page, "Name").fill(cbo.name);
  await page.getByLabel("Village", { exact: true }).fill(cbo.village);
  await box(page, "Formation date").fill("01/01/2020");
  await button(page, "Save").click();
  await expect(shown(page, "A colleague entered most of the members")).toBeVisible();
  await goHome(page, "CBOs");
  await expect(shown(page, cbo.name)).toBeVisible();

  await open("profile_shg");
  await button(page, "Start afresh: Practice").click();
  await button(page.getByRole("dialog"), "Confirm").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await goHome(page, "CBOs");
  await expect(shown(page, cbo.name)).toBeHidden();
});
