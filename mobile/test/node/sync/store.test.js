import { newId } from "@cooperative-erp/domain";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { journaledSpace } from "../../../src/services/storage/journaledSpace.js";
import { createDatabase } from "../../../src/services/store/database.js";
import { migrate } from "../../../src/services/store/format.js";
import { editShelf, findRows, readShelf } from "../../../src/services/store/shelves.js";
import { watchQuery } from "../../../src/services/store/watchQuery.js";
import { settle } from "../../support/phone.js";
import { createPhoneStorage } from "../../support/phoneStorage.js";
import { daysAgo, newMeeting, newMember, saveGroup } from "../../support/scenes.js";
import { worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest();
const openDatabase = (disk) => createDatabase(journaledSpace(disk.launch(), "her"));
const weeklyMeetings = (group, weeks) =>
  Array.from({ length: weeks }, (_, week) => ({
    table: "meetings",
    row: newMeeting(group, { date: daysAgo(7 * week + 1) }),
  }));

test("a shelf holds what a Map would, through any edits and restarts, even when ids end alike", async () => {
  const ids = Array.from(
    { length: 200 },
    (_, index) => `${newId().slice(0, -5)}${String(index % 150).padStart(5, "0")}`,
  );
  const someIds = fc.subarray(ids);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(someIds, someIds, fc.boolean()), { maxLength: 6 }), async (steps) => {
      const [disk, model] = [createPhoneStorage(), new Map()];
      let db = openDatabase(disk);
      for (const [step, [remove, putIds, restarts]] of steps.entries()) {
        const put = putIds.map((id) => ({ id, step }));
        await db.transact((tx) => editShelf(tx, "rows", null, { put, remove }));
        remove.forEach((id) => model.delete(id));
        put.forEach((row) => model.set(row.id, row));
        if (restarts) db = openDatabase(disk);
        expect(await readShelf(db, "rows", null)).toEqual([...model.values()]);
        expect((await findRows(db, "rows", [null], [ids[0]])).get(ids[0])?.row).toEqual(model.get(ids[0]));
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});

test("unreadable value: three years of meetings, sent or not, load again from small values", async () => {
  const phone = await world.phone();
  await phone.store.saveRecords(weeklyMeetings(await saveGroup(phone, { size: 20 }), 156));
  for (const step of [() => {}, phone.sync]) {
    await step();
    await phone.restart();
    expect(await phone.view.list("meetings")).toHaveLength(156);
  }
  expect(phone.disk.largestValue).toBeLessThan(512_000);
});

test("storage full: a save fails with its reason and leaves neither row nor op, then works once there is room", async () => {
  const phone = await world.phone();
  const meeting = newMeeting(await saveGroup(phone));
  await phone.sync();
  phone.disk.capacity = phone.disk.bytes + 300;
  await expect(phone.save("meetings", meeting)).rejects.toMatchObject({ code: "STORAGE_WRITE_FAILED" });
  for (const step of [() => {}, phone.restart]) {
    await step();
    expect([await phone.view.list("meetings"), await phone.ops()]).toEqual([[], []]);
  }
  phone.disk.capacity = Infinity;
  await phone.save("meetings", meeting);
  expect(await phone.ops()).toHaveLength(1);
});

test("a failed read is an error, never an empty list, and is not remembered", async () => {
  const { hers, cbo } = await world.sharedGroup();
  await hers.restart();
  hers.disk.failsReads = true;
  await expect(hers.view.list("members", cbo.id)).rejects.toMatchObject({ code: "STORAGE_READ_FAILED" });
  await hers.restart();
  expect(hers.session.startError).toMatchObject({ code: "STORAGE_READ_FAILED" });
  hers.disk.failsReads = false;
  await hers.sessions.start();
  expect(await hers.view.list("members", cbo.id)).toHaveLength(3);
});

test("several records are saved together or not at all", async () => {
  const { hers, cbo } = await world.sharedGroup();
  const writes = Array.from({ length: 18 }, () => ({ table: "members", row: newMember(cbo) }));
  await expect(hers.store.saveRecords(writes)).rejects.toMatchObject({ code: "MEMBER_LIMIT" });
  expect(await hers.ops()).toEqual([]);
});

test("start-up, opening a CBO and a save touch no more storage with many CBOs and meetings than with one", async () => {
  async function cost(number, others) {
    const phone = await world.phone(number);
    const group = await saveGroup(phone);
    for (let count = 0; count < others; count++)
      await phone.store.saveRecords(weeklyMeetings(await saveGroup(phone), 20));
    await phone.sync();
    Object.assign(phone.disk, { reads: 0, writes: 0 });
    await phone.restart();
    await phone.view.get("cbos", group.cbo.id);
    await phone.view.get("members", group.members[0].id);
    await phone.edit("members", group.members[0].id, { name: "Edited" });
    return [phone.disk.reads, phone.disk.writes];
  }
  expect(await cost("9000000021", 20)).toEqual(await cost("9000000022", 0));
});

test("a live query runs again for what it read, and for nothing else", async () => {
  const { hers, theirs, cbo, members } = await world.sharedGroup();
  const answers = vi.fn();
  const stop = watchQuery(hers.store, async (view) => (await view.get("members", members[0].id)).name, answers);
  await saveGroup(hers);
  await hers.edit("cbos", cbo.id, { name: "Renamed" });
  await theirs.edit("members", members[0].id, { name: "From afar" });
  await theirs.sync();
  await hers.sync({ sending: false });
  await settle();
  stop();
  expect(answers.mock.calls.flat()).toEqual([{ data: "Member 1" }, { data: "From afar" }]);
});

test("migrations run once each and in order, and a newer format is refused untouched", async () => {
  const disk = createPhoneStorage();
  const append = (letter) => async (tx) => tx.set("trail", `${(await tx.get("trail")) ?? ""}${letter}`);
  await migrate(openDatabase(disk), {}, [append("a")]);
  await migrate(openDatabase(disk), {}, [append("a"), append("b"), append("c")]);
  await expect(migrate(openDatabase(disk), {}, [append("a")])).rejects.toMatchObject({ code: "STORAGE_TOO_NEW" });
  expect(await openDatabase(disk).get("trail")).toBe("abc");
});
