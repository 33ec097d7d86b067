// Drives a trainee's course: starting an exercise, copying from its papers, and having it marked.
import { amountAsTyped, buildScene, dayAt, EXERCISES, newEnrolment, partyOf } from "@cooperative-erp/domain";
import { expect, goOnline, PHONES } from "./fixtures.js";
import { loanStatus } from "./meetings.js";
import { syncUp } from "./people.js";
import { box, button, choose } from "./profiles.js";

/** A pattern minds its capitals, so Geeta is not found in Sangeeta. */
export const named = (name) => new RegExp(name);

const exerciseNamed = (slug) => EXERCISES.find((exercise) => exercise.slug === slug);

export async function enrol({ api, device }) {
  const client = await api(PHONES.trainee);
  await (await api(PHONES.supervisor)).save(["enrolments", newEnrolment(client.user.id, dayAt(Date.now()))]);
  const page = await device(PHONES.trainee);
  await syncUp(page);

  async function open(slug) {
    await page.goto("/app/course");
    await button(page, new RegExp(exerciseNamed(slug).title)).click();
  }
  /** Starts online, since the figures to type grow from the attempt that reaches the server. */
  async function start(slug, mode = "Practice") {
    const exercise = exerciseNamed(slug);
    const attempt = async () => (await client.rows("exercise_attempts")).find((row) => row.exercise_id === exercise.id);
    await open(slug);
    await button(page, `Start: ${mode}`).click();
    await expect.poll(attempt).toBeTruthy();
    return buildScene(exercise, await attempt());
  }
  async function expectServerScores(scores) {
    await goOnline(page);
    await syncUp(page);
    const marks = await client.rows("attempt_marks");
    expect(marks.sort((a, b) => a.number - b.number).map(({ score }) => score)).toEqual(scores);
  }
  return { page, open, start, expectServerScores };
}

export const expectScore = (page, score) => expect(page.getByRole("group", { name: `Score: ${score}` })).toBeVisible();

export async function check(page, score) {
  await button(page, "Back to the exercise").click();
  await button(page, "Check my work").click();
  await expectScore(page, score);
}

const typedIfAny = (paise) => (paise ? amountAsTyped(paise) : undefined);

export const linesOf = ({ parties, meeting }) =>
  meeting.entries.map((line) => ({
    name: parties.find(({ id }) => id === partyOf(line)).name,
    present: line.present,
    savings: typedIfAny(line.savings),
    repayment: typedIfAny(line.repayment),
    fine: typedIfAny(line.fine),
  }));

/** From the loan form, to a payout by bank. */
export async function giveLoan(page, { parties, loans: [loan] }) {
  await choose(page, "Borrower", named(parties.find(({ id }) => id === loan.borrower_id).name));
  await choose(page, "Product", "General");
  await box(page, "Amount").fill(amountAsTyped(loan.amount));
  await box(page, "Interest (% a year)").fill(String(loan.rate_pct));
  await box(page, "Term (months)").fill(String(loan.term_months));
  await button(page, "Save the application").click();
  await expect(loanStatus(page)).toContainText("Approved");
  await page.getByRole("radio", { name: /Bank$/ }).click();
  await button(page, "Record disbursement").click();
  await expect(box(page, "Amount repaid")).toBeVisible();
}
