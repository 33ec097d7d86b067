import { readFile } from "node:fs/promises";
import AxeBuilder from "@axe-core/playwright";
import { dayAsTyped, daysAfter } from "@cooperative-erp/domain";
import { read, utils } from "@e965/xlsx";
import { expect, goOffline, goOnline, PHONES, test } from "./support/fixtures.js";
import { answer, group, openFromMenu, pill, printedPage, rowOf, seedShg, syncUp, today } from "./support/people.js";
import { box, button, choose, downloadAll, goHome, openCbo, openTab, shown } from "./support/profiles.js";

const BOOKS_MODULE = "Writing and checking the books";

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).exclude("#printed-document").analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
}

test("an SHG goes from its baseline through a suggested plan to a measured improvement", async ({ api, device }) => {
  const client = await api(PHONES.trainee);
  await seedShg(client, "Ganga");
  const worker = await device(PHONES.trainee);
  await downloadAll(worker);
  await goOffline(worker);

  await test.step("the baseline, offline, needs every answer", async () => {
    await openCbo(worker, "Ganga", "Evaluation");
    await button(worker, "Take the baseline").click();
    await box(worker, "Date").fill(dayAsTyped(daysAfter(today(), -120)));
    await answer(worker, [3, 3, 3, 3, 0, 3, 3]);
    await button(worker, "Save").click();
    await expect(shown(worker, "Choose an answer to this question.")).toBeVisible();
    await expectAccessible(worker);
    await answer(worker, [2], 8);
    await button(worker, "Save").click();
    await expect(group(worker, "Baseline: 20 / 32")).toBeVisible();
  });

  await test.step("the plan suggests modules from the evaluation and the books", async () => {
    await openTab(worker, "Plan");
    await expect(shown(worker, "Bookkeeping: the group scored 0 of 4.")).toBeVisible();
    await expect(shown(worker, "Attendance was 60% in the last six months.").first()).toBeVisible();
    await button(worker, `Schedule: ${BOOKS_MODULE}`).click();
    await box(worker, "Date").fill(dayAsTyped(daysAfter(today(), -1)));
    await button(worker, "Save").click();
    await expect(rowOf(worker, BOOKS_MODULE)).toContainText("Overdue");
    await expect(button(worker, `Schedule: ${BOOKS_MODULE}`)).toBeHidden();
  });

  await test.step("she teaches it from My Tasks, and evaluates again", async () => {
    await goHome(worker, "Tasks");
    await rowOf(worker, `${BOOKS_MODULE}: Ganga`).click();
    await button(worker, "Tick all").click();
    await worker.getByRole("checkbox", { name: "Lata Devi" }).click();
    await button(worker, "Mark done").click();
    await expect(button(worker, "Done: 1")).toBeVisible();
    await openCbo(worker, "Ganga", "Evaluation");
    await button(worker, "Evaluate again").click();
    await answer(worker, [3, 3, 3, 3, 4, 3, 4, 2]);
    await button(worker, "Save").click();
    await expect(group(worker, "Improvement: +5")).toBeVisible();
    await goOnline(worker);
    await syncUp(worker);
  });

  await test.step("the supervisor sees the impact, and schedules for the gap that is left", async () => {
    const supervisor = await device(PHONES.supervisor);
    await openFromMenu(supervisor, "Capacity building");
    await expect(rowOf(supervisor, "Ganga")).toContainText("Social action 2");
    await expectAccessible(supervisor);
    await choose(supervisor, "With a gap in", "Social action");
    await button(supervisor, "Schedule for many SHGs").click();
    await button(supervisor, "Schedule for 1 SHG").click();
    await expect(rowOf(supervisor, "Entitlements and the gram sabha")).toContainText(client.user.name);
    await openTab(supervisor, "Coverage");
    await expect(group(supervisor, "Members trained: 9")).toBeVisible();
    await openTab(supervisor, "Needs");
    await rowOf(supervisor, "Social action 2").click();
    await openTab(supervisor, "Evaluation");
    await pill(supervisor, "Impact").click();
    await expect(shown(supervisor, "Was 0, now 4 of 4")).toBeVisible();
    await syncUp(worker);
    await goHome(worker, "Tasks");
    await expect(rowOf(worker, "Entitlements and the gram sabha: Ganga")).toBeVisible();
  });
});

test("an employee goes from KPIs to an acknowledged review and a month's statement", async ({ api, device }) => {
  const client = await api(PHONES.trainee);
  await seedShg(client, "Ganga");
  const [worker, supervisor] = [await device(PHONES.trainee), await device(PHONES.supervisor)];
  async function openEmployee(tab) {
    await openFromMenu(supervisor, "Staff");
    await rowOf(supervisor, client.user.name).click();
    await openTab(supervisor, tab);
  }

  await test.step("the supervisor gives her a post and issues targets", async () => {
    await openEmployee("Profile");
    await button(supervisor, "Edit staff record").click();
    await button(supervisor, "Add a post").click();
    await box(supervisor, "Name of the post").fill("Resource person");
    await box(supervisor, "Honorarium a day").fill("350");
    await button(supervisor, "Save the post").click();
    await button(supervisor, "Save").click();
    await expect(shown(supervisor, "₹350.00")).toBeVisible();

    await openTab(supervisor, "Performance");
    await button(supervisor, "Set targets").click();
    await rowOf(supervisor, "Bookkeeper").click();
    const first = group(supervisor, "KPI 1");
    await box(first, "Target").fill("0");
    await box(first, "Weight").fill("30");
    await button(supervisor, "Issue targets").click();
    await expect(first).toContainText("Enter a target above zero.");
    await box(first, "Target").fill("2");
    await button(supervisor, "Issue targets").click();
    await expect(shown(supervisor, "The weights total 90.")).toBeVisible();
    await box(first, "Weight").fill("40");
    await button(supervisor, "Issue targets").click();
    await expect(shown(supervisor, "Targets issued")).toBeVisible();
    await syncUp(supervisor);
  });

  await test.step("offline, she comments, logs a day and asks for leave", async () => {
    await downloadAll(worker);
    await syncUp(worker);
    await goOffline(worker);
    await openFromMenu(worker, "My work");
    await button(worker, "Log a duty day").click();
    await box(worker, "Work done").fill("=1+1 books checked");
    await worker.getByRole("checkbox", { name: "Ganga" }).click();
    await button(worker, "Send for approval").click();
    await openTab(worker, "Leave");
    for (const first of [40, 41]) {
      await button(worker, "Ask for leave").click();
      await box(worker, "First day").fill(dayAsTyped(daysAfter(today(), first)));
      await box(worker, "Last day").fill(dayAsTyped(daysAfter(today(), 42)));
      await button(worker, "Send for approval").click();
    }
    await expect(shown(worker, /This overlaps the leave from/)).toBeVisible();
    await button(worker, "Back").click();
    await openTab(worker, "Performance");
    await box(worker, "Your comment").fill("The rains kept members away.");
    await button(worker, "Save comment").click();
    await goOnline(worker);
    await syncUp(worker);
  });

  await test.step("the supervisor reviews from the records, assigns training and approves", async () => {
    await syncUp(supervisor);
    await openEmployee("Performance");
    await button(supervisor, "Enter actuals and review").click();
    await expect(shown(supervisor, "The rains kept members away.")).toBeVisible();
    await button(group(supervisor, "Meetings recorded"), "See the records").click();
    await expect(rowOf(supervisor, "Ganga")).toBeVisible();
    await button(supervisor, "Back").click();
    await button(supervisor, "Use suggested: 1").click();
    await button(supervisor, "Use suggested: 100").click();
    await box(group(supervisor, "Errors found at audit"), "Actual").fill("1");
    await box(supervisor, "Supervisor's comment").fill("Careful books. Visit more often.");
    await button(supervisor, "Finish review").click();
    await expect(shown(supervisor, "86.11 of 120")).toBeVisible();
    await expect(group(supervisor, "Meetings recorded")).toContainText("40 × 50% = 20 points");
    await expectAccessible(supervisor);

    await button(supervisor, "Assign training").click();
    await pill(supervisor, "A module to study").click();
    await choose(supervisor, "Which one", "Meetings worth coming to");
    await button(supervisor, "Add to her tasks").click();
    await button(supervisor, "Back").click();
    await openTab(supervisor, "Approvals");
    await button(supervisor, /^Approve: .* – /).click();
    await expect(supervisor.getByRole("tab", { name: "Approvals (1)" })).toBeVisible();
    await button(supervisor, /^Approve: /).click();
    await expect(shown(supervisor, "Nothing to approve")).toBeVisible();
    await syncUp(supervisor);
  });

  await test.step("she acknowledges, and has her appraisal and statement", async () => {
    await syncUp(worker);
    await goHome(worker, "Tasks");
    await rowOf(worker, "Study: Meetings worth coming to").click();
    await expect(shown(worker, "How to teach it")).toBeVisible();
    await openFromMenu(worker, "My work");
    await expect(shown(worker, "₹350.00")).toBeVisible();
    const [download] = await Promise.all([worker.waitForEvent("download"), button(worker, "Export").click()]);
    const [, line] = utils.sheet_to_json(read(await readFile(await download.path())).Sheets.Sheet1, { header: 1 });
    expect(line.slice(1)).toEqual(["=1+1 books checked", "Ganga", "Full day", 350, 350]);

    await openTab(worker, "Performance");
    await button(worker, "Acknowledge").click();
    await button(worker, "Confirm").click();
    await expect(shown(worker, /Acknowledged on .*, and locked/)).toBeVisible();
    await button(worker, "Print appraisal").click();
    await expect(printedPage(worker)).toContainText("Careful books. Visit more often.");
    await syncUp(worker);
    await syncUp(supervisor);
    await openEmployee("Performance");
    await expect(shown(supervisor, "This quarter is closed.")).toBeVisible();
    await expect(button(supervisor, "Reopen review")).toBeHidden();
  });

  await test.step("when she leaves, her SHG is handed over in one step", async () => {
    const successor = await api(PHONES.otherTrainee);
    await syncUp(supervisor);
    await openEmployee("Profile");
    await button(supervisor, "Hand over").click();
    await choose(supervisor, "Successor", successor.user.name);
    await button(supervisor, "Hand everything over").click();
    await expect(group(supervisor, "CBOs: 0")).toBeVisible();
    expect(await successor.get("/cbos/assigned")).toMatchObject([{ name: "Ganga" }]);
  });
});
