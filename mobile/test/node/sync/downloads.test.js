import { newId, stableId } from "@cooperative-erp/domain";
import { expect, test } from "vitest";
import { readWaiting } from "../../../src/services/store/holdings.js";
import { removeCbos } from "../../../src/services/sync/download.js";
import { faults } from "../../support/phone.js";
import { newCbo, newMeeting, saveGroup } from "../../support/scenes.js";
import { afterServer, PHONES, worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest();

async function assign(supervisor, phone, cbo, withdrawn = false) {
  const user_id = phone.session.user.id;
  await supervisor.save("assignments", {
    id: stableId("assignment", user_id, cbo.id),
    user_id,
    cbo_id: cbo.id,
    withdrawn,
  });
  await supervisor.sync();
}

test("a newly assigned CBO comes only when she downloads it, and then keeps up by pull", async () => {
  const [supervisor, hers] = [await world.phone(PHONES.supervisor), await world.phone()];
  const group = await saveGroup(supervisor);
  await supervisor.sync();
  await hers.sync();
  await expect(hers.device.download([group.cbo.id])).rejects.toMatchObject({ name: "ApiError" });
  expect(await readWaiting(hers.store.db)).toEqual([]);

  await assign(supervisor, hers, group.cbo);
  await hers.sync();
  expect(await hers.view.list("cbos")).toEqual([]);
  await hers.device.download([group.cbo.id]);
  await supervisor.save("meetings", newMeeting(group));
  await supervisor.sync();
  await hers.sync();
  expect(await hers.view.list("members", group.cbo.id)).toHaveLength(3);
  expect(await hers.view.list("meetings", group.cbo.id)).toHaveLength(1);
});

test("a withdrawn CBO leaves the phone, and her unsent work in it is kept until it is hers again", async () => {
  const { hers, theirs, group, cbo } = await world.sharedGroup();
  await hers.save("meetings", newMeeting(group));
  await assign(theirs, hers, cbo, true);
  await hers.sync();
  expect(await hers.view.list("members")).toEqual([]);
  expect(await hers.view.heldCboIds()).toEqual([]);
  expect(await hers.ops()).toMatchObject([{ table: "meetings", problems: [{ code: "OUT_OF_SCOPE" }] }]);
});

test("an interrupted download resumes after the last completed CBO, even after a restart", async () => {
  const [hers, supervisor] = [await world.phone(), await world.phone(PHONES.supervisor)];
  const ids = [];
  for (let count = 0; count < 12; count++) ids.push((await saveGroup(hers)).cbo.id);
  await hers.sync();
  let bundles = 0;
  supervisor.network = (config, send) =>
    config.url.endsWith("/bundle") && ++bundles > 5 ? Promise.reject(faults.unreachable(config)) : send();
  await expect(supervisor.device.download(ids)).rejects.toMatchObject({ offline: true });
  expect(await supervisor.view.heldCboIds()).toHaveLength(5);

  Object.assign(supervisor, { network: undefined, requests: [] });
  await supervisor.restart();
  await supervisor.device.download();
  expect(supervisor.requests).toHaveLength(7);
  expect(await supervisor.view.list("members")).toHaveLength(36);
});

async function federation() {
  const [hers, supervisor] = [await world.phone(), await world.phone(PHONES.supervisor)];
  const vo = await hers.save("cbos", newCbo({ type: "VO", name: "Pragati VO" }));
  const group = await saveGroup(hers, { parent_id: vo.id });
  await hers.save("meetings", newMeeting(group));
  await hers.sync();
  return { hers, supervisor, vo, ...group };
}

test("stale download: an older bundle leaves a newer row and queued edits alone", async () => {
  const { hers, supervisor, vo, cbo, members } = await federation();
  const older = await supervisor.sessions.api.get(`/cbos/${cbo.id}/bundle`);
  await hers.edit("members", members[0].id, { name: "Newer" });
  await hers.sync();
  await supervisor.device.download([vo.id]);
  await supervisor.edit("members", members[1].id, { name: "Queued" });
  supervisor.network = async (config) => ({ status: 200, data: { ok: true, data: older }, headers: {}, config });
  await supervisor.device.download([cbo.id]);
  expect((await supervisor.view.list("members")).map((row) => row.name).sort()).toEqual([
    "Member 3",
    "Newer",
    "Queued",
  ]);
  expect(await supervisor.view.list("meetings")).toHaveLength(1);
});

test("a change made while a bundle is on its way arrives with the next pull", async () => {
  const { hers, supervisor, cbo } = await federation();
  supervisor.network = afterServer("/bundle", () =>
    hers.edit("cbos", cbo.id, { name: "Meanwhile" }).then(() => hers.sync()),
  );
  await Promise.all([supervisor.device.download([cbo.id]), supervisor.sync()]);
  await supervisor.sync();
  expect(await supervisor.view.get("cbos", cbo.id)).toMatchObject({ name: "Meanwhile" });
});

test("removing a CBO keeps what the others share, frees the rest, and waits for unsent work", async () => {
  const { supervisor, vo, cbo } = await federation();
  await supervisor.sync();
  const keysBefore = [...supervisor.disk.values.keys()];
  await supervisor.device.download([vo.id, cbo.id]);
  await supervisor.save("members", { id: newId(), cbo_id: cbo.id, name: "Unsent" });
  await expect(removeCbos(supervisor.store, [cbo.id])).rejects.toMatchObject({ code: "UNSENT_WORK" });
  await supervisor.sync();

  await removeCbos(supervisor.store, [cbo.id]);
  expect(await supervisor.view.list("members")).toHaveLength(4);
  expect(await supervisor.view.list("meetings")).toEqual([]);
  await removeCbos(supervisor.store, [vo.id]);
  const added = [...supervisor.disk.values.keys()].filter((key) => !keysBefore.includes(key));
  expect(added.filter((key) => key.includes(cbo.id) || key.includes(vo.id))).toEqual([]);
});
