import { describe, expect, test } from "vitest";
import { loadReview, loadReviewedProfile, newId, withHandover } from "../../src/index.js";
import { createBlock, refusedWith, secondSupervisor, supervisor, TODAY, trainee } from "./block.js";

describe("members", () => {
  test("Acceptance 2: a 21st member is refused until one leaves, and the one who left cannot then return", async () => {
    const block = createBlock();
    const { cbo, members } = await block.addShg({}, 20);
    expect(await refusedWith(block.addMember(cbo))).toEqual(["MEMBER_LIMIT"]);
    const leaver = await block.save("members", { ...members[19], left_on: TODAY });
    await block.addMember(cbo);
    expect(await refusedWith(block.save("members", { ...leaver, left_on: null }))).toEqual(["MEMBER_LIMIT"]);
  });

  test.each([
    [{ id_number_hash: "same" }, "ID_ALREADY_IN_SHG"],
    [{ id_number_hash: "999941057058" }, "ID_NOT_HASHED"],
    [{ birth_year: 2028 }, "DATE_IN_FUTURE"],
    [{ joined_on: "2020-03-31" }, "EARLIER_THAN_FORMATION"],
    [{ joined_on: "2022-01-01", left_on: "2021-01-01" }, "LEFT_BEFORE_JOINING"],
  ])("%j is refused", async (values, code) => {
    const block = createBlock();
    const cbo = await block.addCbo();
    await block.addMember(cbo, { id_number_hash: "same" });
    expect(await refusedWith(block.addMember(cbo, values))).toEqual([code]);
  });

  test("one who held a post, or is in the books, is not deleted", async () => {
    const block = createBlock();
    const { cbo, members } = await block.addShg();
    const entries = [{ member_id: members[5].id, present: true, savings: 10000, repayment: 0 }];
    await block.save("meetings", {
      cbo_id: cbo.id,
      type: "SHG",
      date: TODAY,
      place: "School",
      status: "submitted",
      entries,
    });
    expect(await refusedWith(block.remove("members", members[0]))).toEqual(["MEMBER_HAS_POSTS"]);
    expect(await refusedWith(block.remove("members", members[5]))).toEqual(["MEMBER_HAS_TRANSACTIONS"]);
    expect(await refusedWith(block.remove("members", await block.addMember(cbo)))).toEqual([]);
  });
});

describe("federations", () => {
  test("a parent is of the tier above, and one that she works on", async () => {
    const strangers = new Set();
    const block = createBlock({ reaches: (id) => !strangers.has(id) });
    const [clf, vo] = [await block.addCbo({ type: "CLF" }), await block.addCbo({ type: "VO" })];
    expect(await refusedWith(block.addCbo({ parent_id: clf.id }))).toEqual(["PARENT_WRONG_TYPE"]);
    expect(await refusedWith(block.addCbo({ type: "CLF", parent_id: clf.id }))).toEqual(["CLF_HAS_NO_PARENT"]);
    strangers.add(vo.id);
    expect(await refusedWith(block.addCbo({ parent_id: vo.id }))).toEqual(["PARENT_NOT_YOURS"]);
  });

  test("a federation's bearer comes from an SHG under it", async () => {
    const block = createBlock();
    const vo = await block.addCbo({ type: "VO" });
    const [inside, outside] = [await block.addShg({ parent_id: vo.id }), await block.addShg()];
    expect(await refusedWith(block.appoint(vo, inside.members[3], "president"))).toEqual([]);
    expect(await refusedWith(block.appoint(vo, outside.members[3], "secretary"))).toEqual(["MEMBER_NOT_IN_CBO"]);
    expect(await refusedWith(block.addMember(vo))).toEqual(["MEMBERS_JOIN_SHGS"]);
  });

  test("a trainee cannot make a practice set, in which she could approve herself", async () => {
    const block = createBlock();
    const own = { practice_owner_id: trainee.id };
    const vo = await block.addCbo({ type: "VO" });
    expect(await refusedWith(block.addCbo(own))).toEqual(["FORBIDDEN"]);
    expect(await refusedWith(block.addCbo({ ...own, attempt_id: newId() }))).toEqual(["FORBIDDEN"]);
    expect(await refusedWith(block.addCbo({ ...own, parent_id: vo.id }))).toEqual(["PARENT_OTHER_SET"]);
    expect(await refusedWith(block.save("cbos", { ...vo, ...own }))).toEqual(["FORBIDDEN"]);
  });
});

describe("review", () => {
  test("Submit needs ten members, a president and a secretary", async () => {
    const block = createBlock();
    const submitted = block.save("cbos", { ...(await block.addCbo()), status: "submitted" });
    expect(await refusedWith(submitted)).toEqual(["TOO_FEW_MEMBERS", "NO_PRESIDENT", "NO_SECRETARY"]);
  });

  test("nobody approves her own submission, returns one without a reason, or edits an approved one unseen", async () => {
    const block = createBlock();
    const { cbo } = await block.addShg();
    const move = (values, actor) => refusedWith(block.save("cbos", { ...cbo, ...values }, actor));
    expect(await move({ status: "submitted" }, supervisor)).toEqual([]);
    expect(await move({ status: "approved" }, trainee)).toEqual(["FORBIDDEN"]);
    expect(await move({ status: "approved" }, supervisor)).toEqual(["FORBIDDEN"]);
    expect(await move({ status: "returned" }, secondSupervisor)).toEqual(["REQUIRED"]);
    expect(await move({ status: "approved" }, secondSupervisor)).toEqual([]);
    expect(await move({ status: "approved", name: "Other" }, trainee)).toEqual(["EDIT_NEEDS_REVIEW"]);
  });

  test("the reviewer sees what changed since the last approval, and never a hash", async () => {
    const block = createBlock();
    const { cbo, members } = await block.addShg({}, 11);
    block.tables.profile_approvals = [{ id: cbo.id, profile: await loadReviewedProfile(block.view, cbo) }];
    await block.save("members", { ...members[2], id_number_hash: "secret", id_last4: "7058", storage_consent: true });
    await block.remove("members", members[10]);
    const moved = await block.save("cbos", { ...cbo, village: "Sonpur" });
    const { changes } = await loadReview(block.view, moved, { actor: supervisor, today: TODAY });
    expect(changes.map(({ kind, row, fields }) => [kind, row.name, fields])).toEqual([
      ["changed", "Ganga SHG", [{ name: "village", from: "Rampur", to: "Sonpur" }]],
      ["changed", "Member 3", [{ name: "id_last4", from: null, to: "7058" }]],
      ["removed", "Member 11", []],
    ]);
  });
});

describe("handover", () => {
  const sitting = { id: "sitting", post: "president", from: "2024-04-01" };
  const next = (term) => withHandover({ id: "next", post: "president", ...term }, [sitting], TODAY);

  test("a new term ends the one before it", () => {
    expect(next({ from: TODAY })[0]).toEqual({ ...sitting, to: TODAY });
  });

  test("an earlier term is added without disturbing the holder, unless they overlap", () => {
    expect(next({ from: "2022-04-01", to: "2024-04-01" })).toHaveLength(1);
    expect(() => next({ from: "2022-04-01" })).toThrow("TERM_OVERLAPS");
    expect(() => next({ from: "2024-05-01", to: "2025-01-01" })).toThrow("TERM_OVERLAPS");
  });
});
