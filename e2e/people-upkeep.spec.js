import { appraisalId, newId, quarterOf, quartersAfter, staffRecordId } from "@cooperative-erp/domain";
import { expect, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { answer, group, pill, printedPage, rowOf, seedShg, syncUp, today } from "./support/people.js";
import { box, button, choose, openTab, shown } from "./support/profiles.js";

test("an admin keeps the catalogue, carries KPIs forward and returns a day, on a laptop", async ({ api, device }) => {
  const [worker, supervisor] = [await api(PHONES.trainee), await api(PHONES.supervisor)];
  const shg = await seedShg(worker, "Ganga");
  const [user_id, quarter] = [worker.user.id, quartersAfter(quarterOf(today()), -1)];
  const post = { id: newId(), name: "Resource person", day_rate: 35_000 };
  await supervisor.save(
    ["staff_posts", post],
    ["staff_records", { id: staffRecordId(user_id), user_id, post_id: post.id }],
    ["kpis", { id: newId(), user_id, quarter, name: "Visits", target: 10, actual: 5, weight_pct: 100 }],
    ["appraisals", { id: appraisalId(user_id, quarter), user_id, quarter, status: "issued" }],
  );
  const day = { id: newId(), user_id, date: today(), portion: "half_day", work: "Audit", status: "submitted" };
  await worker.save(["duty_days", day]);
  const page = await device(PHONES.admin, { viewport: LAPTOP_SCREEN });
  await syncUp(page);

  await test.step("an edited module is suggested from a member's gap", async () => {
    await button(page, "Training modules").click();
    await rowOf(page, "Managing my own money").click();
    await button(page, "Edit").click();
    await box(page, "Title").fill("Household budgets");
    await button(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Household budgets" })).toBeVisible();
    await page.goto(`/app/cbos/${shg.id}?tab=evaluation`);
    await pill(page, "Members").click();
    await rowOf(page, "Asha Devi").click();
    await answer(page, [0, 1, ...Array(10).fill(4)]);
    await button(page, "Save").click();
    await rowOf(page, "41 / 48").click();
    await expect(group(page, "Baseline: 41 / 48")).toBeVisible();
    await button(page, "Back").click();
    await openTab(page, "Plan");
    await button(page, /^Show more/).click();
    await expect(button(page, "Schedule: Household budgets")).toBeVisible();
  });

  await test.step("last quarter's KPIs are issued again, changed, and lead to an exercise", async () => {
    await page.goto(`/app/team/${user_id}?tab=performance`);
    await button(page, "Set targets").click();
    await rowOf(page, "Last quarter's KPIs").click();
    await button(page, "Issue targets").click();
    await button(page, "Change targets").click();
    await box(page, "Target").fill("20");
    await button(page, "Issue targets").click();
    await button(page, "Enter actuals and review").click();
    await box(page, "Actual").fill("12");
    await button(page, "Save").click();
    await expect(shown(page, "60 of 120")).toBeVisible();
    await expect(shown(page, "Score by quarter").first()).toBeVisible();
    await button(page, "Assign training").click();
    await choose(page, "Which one", /meeting/i);
    await button(page, "Add to her tasks").click();
    await expect.poll(() => worker.rows("tasks")).toMatchObject([{ target_type: "exercise" }]);
  });

  await test.step("a returned day is paid once it is sent again and approved", async () => {
    await openTab(page, "Days");
    await button(page, /^Return: /).click();
    await box(page, "Reason").fill("Which SHG?");
    await button(page, "Return").click();
    await expect.poll(() => worker.rows("duty_days")).toMatchObject([{ status: "returned" }]);
    const [returned] = await worker.rows("duty_days");
    await worker.save(["duty_days", { ...returned, work: "Audit of Ganga", status: "submitted" }]);
    await page.goto("/app/team?tab=approvals");
    await button(page, /^Approve: /).click();
    await expect(shown(page, "Nothing to approve")).toBeVisible();
    await openTab(page, "Honorarium");
    await button(page, "Print").click();
    await expect(printedPage(page)).toContainText("₹175.00");
  });
});
