import { EXERCISES, newId } from "@cooperative-erp/domain";
import { CLASS, signInBySlip, startBatch } from "./support/classroom.js";
import { expect, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { handIn } from "./support/learner.js";
import { printedPage, seedShg, syncUp } from "./support/people.js";
import { box, button, downloadAll, goHome, openTab, shown } from "./support/profiles.js";

const MEETING = EXERCISES.find(({ slug }) => slug === "ordinary_meeting");

function anExtraZero(entries) {
  const { key, right } = entries.find(({ column, right }) => column === "savings" && right > 0);
  return { [key]: right * 10 };
}

test("a class runs from roster to certificate", async ({ device, api }) => {
  const office = await api(PHONES.supervisor);
  await seedShg(office, "Ganga");
  const trainer = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });

  await test.step("the trainer makes an exercise of a recorded meeting, and sets the class up", async () => {
    await downloadAll(trainer);
    await button(trainer, "Own exercises").click();
    await button(trainer, "New exercise").click();
    await box(trainer, "Title").fill("Ganga's meeting");
    await button(trainer, "Save exercise").click();
    await expect(button(trainer, /Ganga's meeting/)).toBeVisible();
    await startBatch(trainer, { name: "April", exercises: [MEETING.title, "Ganga's meeting"] });
  });

  const phone = await device();
  await signInBySlip(trainer, phone, CLASS[0]);
  await expect(shown(phone, MEETING.title)).toBeVisible();
  const asha = await api(CLASS[0].phone);

  await test.step("the board names her mistake, and the trainer returns the attempt", async () => {
    await handIn(asha, MEETING.id, anExtraZero);
    await openTab(trainer, "Class board");
    await trainer.reload();
    await expect(shown(trainer, "An extra zero")).toBeVisible();
    await button(trainer, /^Asha Devi, Record an ordinary meeting: .*Score 90/).click();
    await expect(shown(trainer, "Beside the key")).toBeVisible();
    await button(trainer, "Return with a comment").click();
    await box(trainer, "What should she look at again?").fill("Count the zeros.");
    await button(trainer, "Return").click();
    await expect.poll(async () => (await asha.rows("tasks")).map(({ status }) => status)).toContain("returned");
    await syncUp(phone);
    await goHome(phone, "Tasks");
    await expect(button(phone, "Returned: 1")).toBeVisible();
  });

  await test.step("she cannot push marks or a certificate of her own", async () => {
    const [marks] = await asha.rows("attempt_marks");
    await expect(asha.save(["attempt_marks", { ...marks, score: 100 }])).rejects.toThrow("FORBIDDEN");
    const forged = {
      id: newId(),
      user_id: asha.user.id,
      name: "Asha",
      issued_on: marks.marked_on,
      score: 100,
      pass_mark: 70,
    };
    await expect(asha.save(["certificates", forged])).rejects.toThrow("FORBIDDEN");
  });

  await test.step("she passes both, and the trainer exports the board and prints her certificate", async () => {
    await handIn(asha, MEETING.id);
    await handIn(asha, (await office.rows("custom_exercises"))[0].id);
    await button(trainer, "Back").click();
    await trainer.reload();
    await expect(button(trainer, "Finished: 1")).toBeVisible();
    const [download] = await Promise.all([trainer.waitForEvent("download"), button(trainer, "Export").click()]);
    expect(download.suggestedFilename()).toMatch(/^April.*\.xlsx$/);
    await button(trainer, /^Asha Devi Synced/).click();
    await button(trainer, "Print certificate").click();
    await expect(printedPage(trainer)).toContainText("Asha Devi");
    await expect(printedPage(trainer)).toContainText("with a score of 100");
  });
});
