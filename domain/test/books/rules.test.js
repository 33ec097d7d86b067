import { describe, expect, test } from "vitest";
import {
  meetingSheet,
  newId,
  overdrawnAccounts,
  reopenedMeeting,
  savingsDue,
  unusualAmounts,
} from "../../src/index.js";
import { createWorld, rupees, supervisor, TODAY, trainee } from "./world.js";

const refused = (work, code) => expect(work).rejects.toMatchObject({ code });
const reopened = (meeting, actor = trainee) => reopenedMeeting(meeting, { reason: "Miscounted", actor, today: TODAY });

test("nothing is entered in the books of a CBO that is not on the device", async () => {
  const { meet, cutOff, save } = createWorld();
  const unknown = { id: newId(), type: "SHG" };
  await refused(meet(unknown, TODAY, []), "MISSING_OWNER");
  await refused(cutOff(unknown, TODAY, {}, supervisor), "MISSING_OWNER");
  const voucher = { cbo_id: unknown.id, date: TODAY, kind: "expense", amount: 100 };
  await refused(save("vouchers", voucher, supervisor), "MISSING_OWNER");
});

describe("a meeting", () => {
  test("lies between formation or the cut-off, and today", async () => {
    const { meet, cutOff, shg } = createWorld();
    await refused(meet(shg, "2029-01-01", []), "DATE_IN_FUTURE");
    await refused(meet(shg, "2019-12-31", []), "BOOK_DATE_BEFORE_FORMATION");
    await cutOff(shg, "2026-04-10");
    await refused(meet(shg, "2026-04-09", []), "BOOK_DATE_BEFORE_CUT_OFF");
  });

  test("takes one line of whole paise for each of its own members", async () => {
    const { meet, shg, sister, members } = createWorld();
    const line = { member_id: members[0].id };
    for (const savings of [-1, 0.5, "100"])
      await refused(meet(shg, TODAY, [{ ...line, savings }]), "AMOUNT_UNREADABLE");
    for (const entries of [[null], [7], [{ member_id: newId() }], [{ child_cbo_id: sister.id }]]) {
      await refused(meet(shg, TODAY, entries), "LINE_OF_STRANGER");
    }
    await refused(meet(shg, TODAY, "none"), "INVALID_VALUE");
    await refused(meet(sister, TODAY, [line]), "LINE_OF_STRANGER");
    await refused(meet(shg, TODAY, [line, line]), "LINE_REPEATED");
  });

  test("pays out no more savings than are held, counting later withdrawals", async () => {
    const { meet, shg, members } = createWorld();
    const member_id = members[0].id;
    await meet(shg, "2026-04-01", [{ member_id, savings: 500 }]);
    await refused(meet(shg, "2026-06-01", [{ member_id, withdrawal: 501 }]), "WITHDRAWAL_TOO_LARGE");
    await meet(shg, "2026-06-01", [{ member_id, withdrawal: 500 }]);
    await refused(meet(shg, "2026-05-01", [{ member_id, withdrawal: 1 }]), "WITHDRAWAL_TOO_LARGE");
  });

  test("changes after submitting only by a correction, an older one only by a supervisor", async () => {
    const { meet, save, remove, shg } = createWorld();
    const [older, latest] = [await meet(shg, "2026-04-01", []), await meet(shg, "2026-05-01", [])];
    await refused(save("meetings", { ...latest, place: "School" }), "MEETING_LOCKED");
    await refused(save("meetings", { ...latest, status: "draft" }), "MEETING_LOCKED");
    await refused(save("meetings", reopened({ ...latest, date: "2026-05-02" })), "MEETING_HISTORY_FIXED");
    await refused(save("meetings", reopened(older)), "MEETING_NOT_LATEST");
    await save("meetings", reopened(older, supervisor), supervisor);
    const draft = await save("meetings", reopened(latest));
    await refused(save("meetings", { ...draft, corrections: [] }), "MEETING_HISTORY_FIXED");
    await refused(remove("meetings", draft), "FORBIDDEN");
  });
});

describe("a loan", () => {
  test("keeps within its product, and needs a lender", async () => {
    const { apply, members, clf } = createWorld();
    await refused(apply(members[0], { amount: rupees(50_000) + 1 }), "LOAN_TOO_LARGE");
    await refused(apply(members[0], { term_months: 25 }), "LOAN_TOO_LONG");
    await refused(apply(clf), "LOAN_NEEDS_LENDER");
  });

  test("is approved by a supervisor who did not enter it, and then its terms are fixed", async () => {
    const { apply, save, repay, members } = createWorld();
    const loan = await apply(members[0]);
    await refused(save("loans", { ...loan, status: "approved" }), "FORBIDDEN");
    await refused(save("loans", { ...loan, status: "disbursed", disbursed_on: TODAY }), "STATUS_MOVE");
    await refused(repay(loan, TODAY, 100), "LOAN_NOT_PAID_OUT");
    const own = await save("loans", { ...loan, id: newId() }, supervisor);
    await refused(save("loans", { ...own, status: "approved" }, supervisor), "FORBIDDEN");
    const approved = await save("loans", { ...loan, status: "approved" }, supervisor);
    await refused(save("loans", { ...approved, amount: 1 }), "LOAN_TERMS_FIXED");
  });

  test("cannot skip approval as a running loan once meetings stand on the cut-off", async () => {
    const { running, cutOff, meet, shg, members } = createWorld();
    const add = () => running(members[0], "2026-04-10", 100, { instalment: 100, oldest_due: TODAY });
    await refused(add(), "RUNNING_LOAN_NEEDS_CUT_OFF");
    await cutOff(shg, "2026-04-10");
    await meet(shg, "2026-05-01", []);
    await refused(add(), "CUT_OFF_LOCKED");
    await refused(cutOff(shg, "2026-04-10", { cash: 1 }), "CUT_OFF_LOCKED");
    await refused(cutOff(shg, "2026-05-02", {}, supervisor), "CUT_OFF_AFTER_ENTRIES");
  });

  test("paid out beyond the cash in hand is noticed", async () => {
    const { lend, members, facts, shg, cutOff } = createWorld();
    await cutOff(shg, "2026-04-01", { cash: rupees(11_000) });
    const loan = await lend(members[0], "2026-04-10");
    expect(overdrawnAccounts(await facts(shg), (posting) => posting.source_id === loan.id)).toEqual([
      { account: "cash", balance: rupees(-1000) },
    ]);
  });
});

describe("the sheet", () => {
  test("shows dues rounded up to the rupee, with what was missed last time", async () => {
    const { lend, meet, members, facts, shg } = createWorld();
    await lend(members[0], "2026-04-10");
    await meet(shg, "2026-05-10", [{ member_id: members[0].id, savings: rupees(40) }], { saving_rate: rupees(100) });
    const [line] = meetingSheet(await facts(shg), "2026-06-10");
    expect(line).toMatchObject({
      savings_arrears: rupees(60),
      repayment_due: rupees(2133),
      repayment_arrears: rupees(1067),
    });
    expect(savingsDue(line, rupees(100))).toBe(rupees(160));
  });

  test("questions a slipped digit, but not a half payment", async () => {
    const { members, facts, shg } = createWorld();
    const entries = [100, 100, 100, 50, 1000, 10].map((amount, index) => ({
      member_id: members[index].id,
      savings: rupees(amount),
    }));
    const unusual = unusualAmounts({ date: TODAY, entries }, meetingSheet(await facts(shg), TODAY));
    expect(unusual.map(({ amount }) => amount)).toEqual([rupees(1000), rupees(10)]);
  });
});
