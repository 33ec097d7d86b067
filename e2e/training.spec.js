import { amountAsTyped, buildScene, EXERCISES, newId } from "@cooperative-erp/domain";
import { CLASS, signInBySlip, startBatch } from "./support/classroom.js";
import { expect, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { handIn } from "./support/learner.js";
import { fillLines, submitMeeting } from "./support/meetings.js";
import { printedPage, seedShg, syncUp } from "./support/people.js";
import { box, button, downloadAll, goHome, openTab, shown } from "./support/profiles.js";

const MEETING = EXERCISES.find(({ slug }) => slug === "ordinary_meeting");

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
    await button(phone, new RegExp(MEETING.title)).click();
    await button(phone, "Start: Practice").click();
    await button(phone, "Open the work").click();
    await expect.poll(() => asha.rows("exercise_attempts")).toHaveLength(1);
    const [{ cbo, parties, meeting }] = buildScene(MEETING, (await asha.rows("exercise_attempts"))[0]).parts;
    await button(phone, "Papers").click();
    await expect(phone.getByRole("dialog")).toContainText(`Meeting register: ${cbo.name}`);
    await button(phone, "Close").click();
    const lines = meeting.entries.map(({ member_id, savings, repayment }, index) => ({
      name: parties.find(({ id }) => id === member_id).name,
      present: true,
      savings: amountAsTyped(savings) + (index === 0 ? "0" : ""),
      repayment: repayment ? amountAsTyped(repayment) : undefined,
    }));
    await fillLines(phone, lines);
    await submitMeeting(phone, { unusual: true });
    await button(phone, "Back to the exercise").click();
    await button(phone, "Check my work").click();
    await expect(shown(phone, "An extra zero (−10)")).toBeVisible();
    await syncUp(phone);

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
    await syncUp(phone);
    await phone.goto("/app/course");
    await expect(button(phone, "Print certificate")).toBeVisible();
  });
});
