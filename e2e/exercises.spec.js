// Each exercise is done as its papers say, and must earn full marks on the phone and on the server.
import { amountAsTyped, dayAsTyped } from "@cooperative-erp/domain";
import { chooseFile, pdfFile, photograph } from "./support/camera.js";
import { check, enrol, giveLoan, linesOf, named } from "./support/course.js";
import { attachResolution, press, seen } from "./support/documents.js";
import { expect, test } from "./support/fixtures.js";
import { addVoucher, fillLines, presentBox, submitMeeting } from "./support/meetings.js";
import { addBearer, addMembers, box, button, choose, openCbo, openTab, profileStatus } from "./support/profiles.js";

const VOUCHER_WORDS = {
  expense: "Expense",
  bank_deposit: "Cash put in the bank",
  honorarium: "Honorarium",
  bank_interest: "Interest from the bank",
};

const pick = (page, word) => page.getByRole("radio", { name: new RegExp(`${word}$`, "i") }).click();

const earnsFullMarks = (slug, mode, work) =>
  test(`the ${slug} exercise earns 100 in the ${mode} mode`, async ({ api, device }) => {
    const { page, start, expectServerScores } = await enrol({ api, device });
    const { parts } = await start(slug, mode);
    await press(page, "Open the work");
    await work(page, ...parts);
    await check(page, 100);
    await expectServerScores([100]);
  });

async function openNextStep(page, hint) {
  await expect(button(page, "Back to the exercise")).toContainText(hint);
  await press(page, "Back to the exercise");
  await press(page, "Open the work");
}

async function fillProfile(page, { cbo, parent }) {
  await box(page, "Name").fill(cbo.name);
  await box(page, "Village").fill(cbo.village);
  await box(page, "Formation date").fill(dayAsTyped(cbo.formation_date));
  if (parent) await choose(page, "Parent federation", parent.name);
  await pick(page, cbo.meeting_frequency);
  await box(page, "Savings amount").fill(amountAsTyped(cbo.savings_amount));
  await box(page, "Bank account").fill(cbo.bank_account);
  await box(page, "IFSC").fill(cbo.ifsc);
  await press(page, "Save");
  await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
}

async function electAndSubmit(page, holders) {
  for (const { post, member, group } of holders) {
    const who = named(group ? `${member.name}.*${group.name}` : member.name);
    await addBearer(page, post[0].toUpperCase() + post.slice(1), who);
  }
  await press(page, "Submit for review");
  await expect(profileStatus(page)).toContainText("Approved");
}

async function profileFederation(page, profile, { holders }) {
  await fillProfile(page, profile);
  for (const child of profile.children) {
    await openCbo(page, child.name);
    await press(page, /^Edit/);
    await choose(page, "Parent federation", profile.cbo.name);
    await press(page, "Save");
    await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
  }
  await openCbo(page, profile.cbo.name);
  await electAndSubmit(page, holders);
}

async function recordMeeting(page, part) {
  const { date, mode, vouchers } = part.meeting;
  await box(page, "Date").fill(dayAsTyped(date));
  const lines = linesOf(part);
  await fillLines(page, lines);
  for (const { name } of lines.filter(({ present }) => present && mode === "bank")) {
    await press(page, `Fine, withdrawal or bank: ${name}`);
    await pick(page.getByTestId("meeting-line").filter({ has: presentBox(page, name) }), "Bank");
  }
  for (const { kind, amount } of vouchers) await addVoucher(page, VOUCHER_WORDS[kind], amountAsTyped(amount));
  await submitMeeting(page);
}

earnsFullMarks("profile_shg", "Practice", async (page, profile, { members }, { holders }) => {
  await fillProfile(page, profile);
  await seen(page, "A colleague entered most of the members");
  await addMembers(
    page,
    members.map(({ name, relative_name, birth_year, id_number }) => {
      return { name, relative: relative_name, born: String(birth_year), id: id_number };
    }),
  );
  await electAndSubmit(page, holders);
});

earnsFullMarks("profile_vo", "Practice", profileFederation);
earnsFullMarks("profile_clf", "Practice", profileFederation);

earnsFullMarks("duplicate_bearer", "Guided", async (page, profile, { holders }) => {
  const flagged = page.getByTestId(/^bearer-/).filter({ visible: true, hasText: "Duplicate" });
  const post = (await flagged.getAttribute("data-testid")).replace("bearer-", "");
  await electAndSubmit(
    page,
    holders.filter((holder) => holder.post === post),
  );
});

earnsFullMarks("attach_documents", "Guided", async (page, { proofs }) => {
  await press(page, "Add document");
  await attachResolution(page, await pdfFile());
  for (const { kind, proof_type } of proofs) {
    const word = kind === "id_proof" ? "ID proof" : "address proof";
    await openNextStep(page, word);
    await press(page, "Add document");
    await pick(page, word);
    await page.getByRole("combobox", { name: "Which paper" }).selectOption(proof_type);
    if (kind === "id_proof") {
      await photograph(page, "Photograph the front");
      await press(page, "Use this picture");
      await expect(button(page, "Photograph the back")).toBeVisible();
    } else {
      await chooseFile(page, "Attach PDF", await pdfFile({ pages: 2 }));
      await seen(page, "PDF file");
    }
    await press(page, "Save document");
    await expect(button(page, "Add document")).toBeVisible();
  }
});

earnsFullMarks("cut_off", "Practice", async (page, { parties, cutOff, loans }) => {
  const nameOf = (memberId) => parties.find(({ id }) => id === memberId).name;
  await box(page, "Cut-off date").fill(dayAsTyped(cutOff.date));
  await box(page, "Cash in hand").fill(amountAsTyped(cutOff.cash));
  await box(page, "Bank balance").fill(amountAsTyped(cutOff.bank));
  await box(page, "Grants received").fill(amountAsTyped(cutOff.grants));
  for (const { member_id, savings } of cutOff.entries) await box(page, nameOf(member_id)).fill(amountAsTyped(savings));
  for (const [index, { borrower_id, amount, rate_pct, running }] of loans.entries()) {
    await press(page, "Add a running loan");
    const card = page.getByRole("group", { name: `Running loan ${index + 1}` });
    await choose(card, "Borrower", named(nameOf(borrower_id)));
    await box(card, "Outstanding").fill(amountAsTyped(amount));
    await box(card, "Interest (% a year)").fill(String(rate_pct));
    await box(card, "Monthly instalment").fill(amountAsTyped(running.instalment));
    await box(card, "Unpaid interest").fill(amountAsTyped(running.unpaid_interest));
    await box(card, "Oldest unpaid instalment due on").fill(dayAsTyped(running.oldest_due));
  }
  await press(page, "Save the cut-off");
  await seen(page, "Cut-off saved");
  await press(page, "Open the work");
  await expect(box(page, "Monthly instalment")).toHaveCount(loans.length);
});

earnsFullMarks("uneven_meeting", "Practice", recordMeeting);
earnsFullMarks("clf_meeting", "Practice", recordMeeting);

earnsFullMarks("vo_meeting", "Guided", async (page, meeting, loan) => {
  await recordMeeting(page, meeting);
  await openNextStep(page, "Apply for the loan");
  await giveLoan(page, loan);
});

earnsFullMarks("cash_book_error", "Practice", async (page, part) => {
  await press(page, "Reopen");
  await box(page, "Reason").fill("The cash does not agree");
  await press(page.getByRole("dialog"), "Reopen");
  // The slip may be anywhere, so the whole register is copied again.
  for (const { name, savings, repayment } of linesOf(part)) {
    await box(page, `Savings: ${name}`).fill(savings);

    if (repayment) await box(page, `Repayment: ${name}`).fill(repayment);
  }
  const removers = button(page, /^Delete: Entry/);
  for (let left = await removers.count(); left > 0; left -= 1) await press(page, `Delete: Entry ${left}`);
  for (const { kind, amount } of part.meeting.vouchers)
    await addVoucher(page, VOUCHER_WORDS[kind], amountAsTyped(amount));
  await submitMeeting(page);
});

earnsFullMarks("ekyc", "Practice", async (page, { cbo, checks: [plain, mistyped, unregistered] }) => {
  async function verify({ member }) {
    await openCbo(page, cbo.name);
    await openTab(page, "Members");
    await press(page, named(member.name));
    await press(page, "eKYC");
    await seen(page, "This is a practice registry");
    await box(page, "ID number").fill(member.id_number);
    await page.getByRole("checkbox", { name: "She agrees to this eKYC check" }).click();
    await press(page, "Verify");
  }
  await verify(plain);
  await press(page, "Confirm");
  await expect(button(page, "Confirm")).toBeHidden();
  await verify(mistyped);
  await seen(page, "Partial");
  await press(page, "Correct her details");
  await box(page, "Date of birth").fill(String(mistyped.member.birth_year));
  await press(page, "Save");
  await press(page, "Retry");
  await expect(button(page, "Correct her details")).toBeHidden();
  await press(page, "Confirm");
  await expect(button(page, "Confirm")).toBeHidden();
  await verify(unregistered);
  await seen(page, "Failed");
  await press(page, "Mark unverified");
  await seen(page, "Unverified");
});
