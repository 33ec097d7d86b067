import { expect, test } from "vitest";
import { findClashes, loadClashes, withServerClashes } from "../../src/index.js";
import { createBlock, refusedWith, supervisor, TODAY, trainee } from "./block.js";

const holding = (cbo, member, { hash, owner, ...term } = {}) => ({
  bearer: { id: `${cbo}-${member}-${term.post}`, member_id: member, post: "president", from: "2024-01-01", ...term },
  member: { id: member, id_number_hash: hash },
  cbo: { id: cbo, name: cbo, practice_owner_id: owner },
});
const flagged = (...holdings) => [
  ...new Set(findClashes(holdings, TODAY).map(({ cbo_id, code }) => `${cbo_id} ${code}`)),
];

test("two posts in one CBO clash", () => {
  expect(flagged(holding("A", "m"), holding("A", "m", { post: "secretary" }))).toEqual(["A DUPLICATE_TWO_POSTS"]);
});

test("the same ID on two member records clashes on both sides, and blank IDs never do", () => {
  const both = ["A DUPLICATE_SAME_ID", "B DUPLICATE_SAME_ID"];
  expect(flagged(holding("A", "m", { hash: "x" }), holding("B", "n", { hash: "x" }))).toEqual(both);
  expect(flagged(holding("A", "m", { hash: "" }), holding("B", "n", { hash: "" }))).toEqual([]);
});

test("one member may hold posts in two CBOs at a time, but not three", () => {
  const [shg, vo] = [holding("SHG", "m"), holding("VO", "m")];
  expect(flagged(shg, vo)).toEqual([]);
  expect(flagged(shg, vo, holding("CLF", "m"))).toHaveLength(3);
  expect(flagged(shg, holding("VO", "m", { to: "2027-06-01" }), holding("CLF", "m", { from: "2027-06-01" }))).toEqual(
    [],
  );
  expect(flagged(shg, vo, holding("CLF", "m", { from: "2027-06-01" }))).toHaveLength(3);
});

test("ending a term resolves its clash, and practice sets stand apart", () => {
  expect(flagged(holding("A", "m", { hash: "x", to: TODAY }), holding("B", "n", { hash: "x" }))).toEqual([]);
  expect(flagged(holding("A", "m", { hash: "x", owner: "her" }), holding("B", "n", { hash: "x" }))).toEqual([]);
});

test("a device adds the server's clashes only for CBOs that it cannot see", () => {
  const holdings = [holding("A", "m", { hash: "x" }), holding("B", "n", { hash: "x" })];
  const fromServer = findClashes(holdings, TODAY).filter((clash) => clash.cbo_id === "A");
  const merged = (known, bearer = holdings[0].bearer) =>
    withServerClashes([], fromServer, { bearers: [bearer], knownCboIds: new Set(known) });
  expect(merged(["A"])).toHaveLength(1);
  expect(merged(["A", "B"])).toEqual([]);
  expect(merged(["A"], { ...holdings[0].bearer, member_id: "someone else" })).toEqual([]);
});

test("Acceptance 3: a duplicate saves but stops Submit until overridden, and a new clash stops it again", async () => {
  const block = createBlock();
  async function shgLedBySameId(name) {
    const shg = await block.addShg({ name });
    await block.save("members", { ...shg.members[0], id_number_hash: "same" });
    return shg;
  }
  await shgLedBySameId("A");
  const { cbo, bearers, members } = await shgLedBySameId("B");
  const submit = () => refusedWith(block.save("cbos", { ...cbo, status: "submitted" }));
  expect(await submit()).toEqual(["DUPLICATE_SAME_ID"]);

  const clashes = (await loadClashes(block.view, cbo.id, TODAY)).map(({ key }) => key);
  const override = (actor) =>
    block.save(
      "office_bearers",
      { ...bearers[0], override: { by: actor.id, on: TODAY, reason: "Moving", clashes } },
      actor,
    );
  expect(await refusedWith(override(trainee))).toEqual(["FORBIDDEN"]);
  const allowed = await override(supervisor);
  expect(await refusedWith(block.save("office_bearers", { ...allowed, member_id: members[4].id }))).toEqual([
    "FORBIDDEN",
  ]);

  const third = await shgLedBySameId("C");
  expect(await submit()).toEqual(["DUPLICATE_SAME_ID"]);
  await block.remove("office_bearers", third.bearers[0]);
  expect(await submit()).toEqual([]);
});
