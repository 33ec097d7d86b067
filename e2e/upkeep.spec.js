// The less frequent jobs on profiles and books.
import { dayAsTyped, dayAt, daysAfter, newId } from "@cooperative-erp/domain";
import { expect, PHONES, test } from "./support/fixtures.js";
import { createShg, newCbo, visitCbo } from "./support/groups.js";
import { applyForLoan, loanStatus, startMeeting, submitMeeting } from "./support/meetings.js";
import { box, button, choose, downloadAll, openCbo, openTab, shown } from "./support/profiles.js";

const today = dayAt(Date.now());

test("the list filters by type, a late task shows as overdue, and members leave or are deleted", async ({
  api,
  device,
}) => {
  const [trainee, supervisor] = [await api(PHONES.trainee), await api(PHONES.supervisor)];
  await trainee.save(["cbos", newCbo("VO", "Ujala VO")]);
  const { cbo } = await createShg(trainee, { size: 3 });
  const task = { id: newId(), assignee_id: trainee.user.id, title: "Visit", target_type: "cbo", target_id: cbo.id };
  await supervisor.save(["tasks", { ...task, status: "pending", due: daysAfter(today, -2) }]);
  const page = await device(PHONES.trainee);
  await expect(shown(page, "Overdue")).toBeVisible();

  await downloadAll(page);
  await expect(shown(page, "Ujala VO")).toBeVisible();
  await page.getByRole("combobox").first().selectOption({ label: "SHG" });
  await expect(shown(page, "Ujala VO")).toBeHidden();

  await openCbo(page, cbo.name, "Members");
  await button(page, /Asha Devi/).click();
  await box(page, "Leaving date").fill(dayAsTyped(today));
  await button(page, "Save").click();
  await button(page, /Bimla Devi/).click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  const roll = async () => (await trainee.rows("members")).map(({ name, left_on }) => [name, left_on ?? null]).sort();
  await expect.poll(roll).toEqual([
    ["Asha Devi", today],
    ["Champa Devi", null],
  ]);
});

test("a grant is entered outside a meeting, and a supervisor rejects a loan", async ({ api, device }) => {
  const trainee = await api(PHONES.trainee);
  const { cbo } = await createShg(trainee, { size: 3 });
  const page = await device(PHONES.trainee);
  await visitCbo(page, cbo);
  await openTab(page, "Meetings");
  await button(page, "Receipt or payment").click();
  await choose(page, "What for", /grant/i);
  await box(page, "Amount").fill("15,000");
  await button(page, "Save").click();
  await applyForLoan(page, { borrower: "Asha Devi", amount: "5000", months: "5" });
  await expect.poll(() => trainee.rows("loans")).toHaveLength(1);
  expect((await trainee.get(`/cbos/${cbo.id}/books`)).balances).toMatchObject({ cash: 1_500_000, grants: 1_500_000 });

  const supervisor = await device(PHONES.supervisor);
  await supervisor.goto(page.url());
  await button(supervisor, "Reject").click();
  const question = supervisor.getByRole("dialog");
  await question.getByRole("textbox").fill("No savings yet");
  await question.getByRole("button").last().click();
  await expect(loanStatus(supervisor)).toContainText("Rejected");
  await expect.poll(() => trainee.rows("loans")).toMatchObject([{ status: "rejected" }]);
});

test("a CLF's meeting posts in its VO's books", async ({ api, device }) => {
  const trainee = await api(PHONES.trainee);
  const clf = newCbo("CLF", "Pragati CLF");
  const vo = newCbo("VO", "Ujala VO", { parent_id: clf.id });
  await trainee.save(["cbos", clf], ["cbos", vo]);
  const page = await device(PHONES.trainee);
  await visitCbo(page, clf);
  await startMeeting(page);
  await button(page, "All present, all paid as due").click();
  await box(page, "Representative of Ujala VO").fill("Asha Devi");
  await submitMeeting(page);
  await expect
    .poll(async () => (await trainee.get(`/cbos/${vo.id}/books`)).balances)
    .toMatchObject({ federation_savings: 10_000 });
});
