import { newId } from "@cooperative-erp/domain";
import { expect, test } from "vitest";
import { readConflict, resolveConflict, stageConflict } from "../../../src/services/sync/conflicts.js";
import { discardOps, retryOps } from "../../../src/services/sync/repairs.js";
import { daysAgo, newMeeting, newMember, saveGroup } from "../../support/scenes.js";
import { PHONES, statesOf, worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest();
const YEAR_MS = 365 * 86_400_000;

async function editedOnBoth() {
  const { hers, theirs, cbo } = await world.sharedGroup();
  await theirs.edit("cbos", cbo.id, { name: "Their name", village: "Their village" });
  await theirs.sync();
  await hers.edit("cbos", cbo.id, { name: "A first try" });
  await hers.edit("cbos", cbo.id, { name: "Her name" });
  await hers.sync();
  return { hers, theirs, cbo, conflict: await readConflict(hers.store, { table: "cbos", row_id: cbo.id }) };
}

test("Acceptance 9: the second sync shows both versions, and the server's stands until she chooses", async () => {
  const { hers, theirs, cbo, conflict } = await editedOnBoth();
  expect(conflict).toMatchObject({
    mine: { name: "Her name" },
    theirs: { name: "Their name" },
    theirChange: { updated_by: theirs.session.user.id },
    differing: ["name", "village"],
  });
  await hers.restart();
  await hers.sync();
  expect(await hers.view.get("cbos", cbo.id)).toMatchObject({ name: "Their name" });
  expect(await world.rows("cbos")).toMatchObject([{ name: "Their name", version: 2 }]);
  await expect(hers.edit("cbos", cbo.id, { name: "Again" })).rejects.toMatchObject({ code: "CONFLICT_OPEN" });
});

test.each([
  ["mine", { name: "Her name", village: "Rampur" }],
  ["theirs", { name: "Their name", village: "Their village" }],
  [["name"], { name: "Her name", village: "Their village" }],
])("keeping %s reaches the server and both phones", async (keep, expected) => {
  const { hers, theirs, cbo, conflict } = await editedOnBoth();
  await resolveConflict(hers.store, conflict, keep);
  await hers.sync();
  await theirs.sync();
  expect(await hers.ops()).toEqual([]);
  for (const phone of [hers, theirs]) expect(await phone.view.get("cbos", cbo.id)).toMatchObject(expected);
});

test("keeping her edit of a profile that was approved meanwhile sends it for review again", async () => {
  const [hers, theirs] = [await world.phone(), await world.phone(PHONES.supervisor)];
  const { cbo, members } = await saveGroup(hers, { size: 10 });
  for (const [index, post] of ["president", "secretary"].entries()) {
    await hers.save("office_bearers", {
      id: newId(),
      cbo_id: cbo.id,
      member_id: members[index].id,
      post,
      from: daysAgo(9),
    });
  }
  await hers.edit("cbos", cbo.id, { status: "submitted" });
  await hers.sync();
  await theirs.device.download([cbo.id]);
  await theirs.edit("cbos", cbo.id, { status: "approved" });
  await theirs.sync();
  await hers.edit("cbos", cbo.id, { name: "Corrected" });
  await hers.sync();
  await resolveConflict(hers.store, await readConflict(hers.store, (await hers.ops())[0]), "mine");
  await hers.sync();
  expect(await world.rows("cbos")).toMatchObject([{ name: "Corrected", status: "submitted" }]);
});

test("a choice made on an older server copy conflicts again", async () => {
  const { hers, theirs, cbo, conflict } = await editedOnBoth();
  await theirs.edit("cbos", cbo.id, { village: "A third village" });
  await theirs.sync();
  await hers.sync();
  await resolveConflict(hers.store, conflict, "mine");
  await hers.sync();
  expect(await statesOf(hers)).toEqual(["conflict"]);
});

test("a form opened before someone else's change conflicts; one opened before her own does not", async () => {
  const { hers, theirs, members } = await world.sharedGroup();
  const [first, second] = await hers.view.getMany("members", [members[0].id, members[1].id]);
  await theirs.edit("members", first.id, { name: "Theirs" });
  await theirs.sync();
  await hers.edit("members", second.id, { name: "Hers" });
  await hers.sync();
  await hers.store.saveRecords(
    [first, second, second].map((row, serial) => ({ table: "members", row: { ...row, serial: serial + 9 } })),
  );
  await hers.sync();
  expect(await hers.ops()).toMatchObject([{ row_id: first.id, state: "conflict" }]);
});

test("the same change on two phones needs no choice", async () => {
  const { hers, theirs, cbo } = await world.sharedGroup();
  for (const phone of [hers, theirs]) await phone.edit("cbos", cbo.id, { name: "Agreed" });
  for (const phone of [theirs, hers]) await phone.sync();
  expect(await hers.ops()).toEqual([]);
});

test("an edit of a row deleted elsewhere can bring it back, and a delete of an edited one can go ahead", async () => {
  const { hers, theirs, members, cbo } = await world.sharedGroup();
  await theirs.remove("members", members[0].id);
  await theirs.edit("members", members[1].id, { name: "Edited" });
  await theirs.sync();
  await hers.edit("members", members[0].id, { name: "Back" });
  await hers.remove("members", members[1].id);
  await hers.sync();
  for (const op of await hers.ops()) await resolveConflict(hers.store, await readConflict(hers.store, op), "mine");
  await hers.sync();
  await theirs.sync();
  expect((await theirs.view.list("members", cbo.id)).map((row) => row.name).sort()).toEqual(["Back", "Member 3"]);
});

test("a row made again under the id of a deleted one needs no choice", async () => {
  const { hers, members } = await world.sharedGroup();
  await hers.remove("members", members[0].id);
  await hers.sync();
  await hers.save("members", members[0]);
  await hers.edit("members", members[0].id, { name: "Again" });
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("members")).toContainEqual(expect.objectContaining({ name: "Again", version: 4 }));
});

test("a staged conflict needs no network, holds nothing up, and its outcome is sent cleanly", async () => {
  const hers = await world.phone();
  const { cbo } = await saveGroup(hers);
  await stageConflict(hers.store, {
    table: "cbos",
    id: cbo.id,
    theirs: { name: "Other", village: "Sonpur" },
    byName: "Asha",
  });
  await hers.sync();
  const conflict = await readConflict(hers.store, { table: "cbos", row_id: cbo.id });
  expect(conflict).toMatchObject({ theirChange: { byName: "Asha" }, differing: ["name", "village"] });
  await resolveConflict(hers.store, conflict, ["name"]);
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("cbos")).toMatchObject([{ name: cbo.name, village: "Sonpur" }]);
});

/** An SHG that only a phone with next year's date would accept, with a member and a meeting in it. */
async function refusedGroup() {
  const hers = await world.phone();
  hers.clockOffset = YEAR_MS;
  const group = await saveGroup(hers, { formation_date: daysAgo(-100), size: 1 });
  await hers.save("meetings", newMeeting(group, { date: daysAgo(-101) }));
  const other = await saveGroup(hers, { name: "Unrelated" });
  await hers.sync();
  return { hers, other, ...group };
}

test("one bad item: the rest syncs, and once it is fixed what depended on it follows", async () => {
  const { hers, cbo, other } = await refusedGroup();
  expect(await statesOf(hers)).toEqual(["refused", "queued", "queued"]);
  expect(await world.rows("cbos")).toMatchObject([{ id: other.cbo.id }]);

  await hers.edit("cbos", cbo.id, { formation_date: daysAgo(100) });
  await hers.sync();
  expect(await world.rows("members")).toHaveLength(4);
  const [meeting] = await hers.view.list("meetings");
  expect(meeting.status).toBe("draft");
  await hers.save("meetings", { ...meeting, date: daysAgo(1), status: "submitted" });
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("meetings")).toMatchObject([{ status: "submitted", version: 1 }]);
});

test("a mistake that she corrected or deleted before syncing is not held against her", async () => {
  const { hers, group } = await world.sharedGroup();
  hers.clockOffset = YEAR_MS;
  const saveMisdated = () => hers.save("meetings", newMeeting(group, { status: "draft", date: daysAgo(-9) }));
  const [corrected, deleted] = [await saveMisdated(), await saveMisdated()];
  await hers.edit("meetings", corrected.id, { date: daysAgo(1) });
  await hers.edit("meetings", corrected.id, { status: "submitted" });
  await hers.remove("meetings", deleted.id);
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("meetings")).toMatchObject([{ id: corrected.id, status: "submitted" }]);
});

test("discarding a refused SHG takes what was made in it, and nothing else", async () => {
  const { hers, cbo, other } = await refusedGroup();
  await discardOps(hers.store, { table: "cbos", row_id: cbo.id });
  expect(await hers.ops()).toEqual([]);
  expect(await hers.view.heldCboIds()).toEqual([other.cbo.id]);
  expect(await hers.view.list("members")).toHaveLength(3);
});

test("a member refused by the block-wide limit goes through on a retry once there is room", async () => {
  const { hers, theirs, cbo, members } = await world.sharedGroup();
  await theirs.store.saveRecords(Array.from({ length: 17 }, () => ({ table: "members", row: newMember(cbo) })));
  await theirs.sync();
  await hers.save("members", newMember(cbo, { name: "The 21st" }));
  await hers.sync();
  expect(await hers.ops()).toMatchObject([{ problems: [{ code: "MEMBER_LIMIT" }] }]);
  await hers.remove("members", members[0].id);
  await retryOps(hers.store, () => true);
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("members")).toHaveLength(20);
});
