import { expect, test } from "vitest";
import { readConflict } from "../../../src/services/sync/conflicts.js";
import { takeSent } from "../../../src/services/sync/sentLog.js";
import { newMeeting, newMember, saveGroup } from "../../support/scenes.js";
import { PHONES, statesOf, worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest({ onDisk: true });

test("restored server: phones notice, and send again what it lacks, once", async () => {
  const { hers, theirs, group, cbo, members } = await world.sharedGroup();
  const backup = await world.server.backUp();
  await hers.save("meetings", newMeeting(group));
  await hers.remove("members", (await saveGroup(hers)).members[0].id);
  await hers.edit("cbos", cbo.id, { name: "After the backup" });
  await hers.sync();
  await theirs.edit("members", members[0].id, { name: "Also after" });
  await theirs.sync();
  await hers.edit("cbos", cbo.id, { village: "Still queued" });
  await world.server.restore(backup);

  for (const phone of [hers, theirs, hers]) await phone.sync();
  expect([await hers.ops(), await theirs.ops()]).toEqual([[], []]);
  expect(await world.rows("meetings")).toHaveLength(1);
  expect(await world.rows("members")).toHaveLength(5);
  for (const phone of [hers, theirs]) {
    expect(await phone.view.get("cbos", cbo.id)).toMatchObject({ name: "After the backup", village: "Still queued" });
    expect(await phone.view.get("members", members[0].id)).toMatchObject({ name: "Also after" });
  }
});

test("restored server: work that rests on another phone's goes through once that phone has synced", async () => {
  const [hers, theirs] = [await world.phone(), await world.phone(PHONES.supervisor)];
  const backup = await world.server.backUp();
  const { cbo } = await saveGroup(hers);
  await hers.sync();
  await theirs.device.download([cbo.id]);
  await theirs.save("members", newMember(cbo));
  await theirs.sync();
  await world.server.restore(backup);

  for (const phone of [theirs, hers, theirs]) await phone.sync();
  expect(await theirs.ops()).toEqual([]);
  expect(await theirs.view.list("members")).toHaveLength(4);
});

test("restored server: her rows that are too old for the sent log are sent again too", async () => {
  const hers = await world.phone();
  const backup = await world.server.backUp();
  await hers.save("meetings", newMeeting(await saveGroup(hers)));
  await hers.sync();
  await hers.store.db.transact(takeSent);
  await world.server.restore(backup);
  await hers.sync();
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("meetings")).toHaveLength(1);
});

test("restored server: an edit does not overwrite a new one that happens to have its version", async () => {
  const { hers, theirs, cbo } = await world.sharedGroup();
  const backup = await world.server.backUp();
  await theirs.edit("cbos", cbo.id, { name: "Lost with its phone" });
  await theirs.sync();
  await hers.sync();
  await hers.edit("cbos", cbo.id, { village: "Hers" });
  await world.server.restore(backup);
  await (await world.api()).save(["cbos", { ...cbo, name: "Made after the restore", version: 1 }]);

  await hers.sync();
  expect(await statesOf(hers)).toEqual(["conflict"]);
  expect((await readConflict(hers.store, (await hers.ops())[0])).theirs.name).toBe("Made after the restore");
});
