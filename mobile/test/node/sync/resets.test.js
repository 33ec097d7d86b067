import { newId } from "@cooperative-erp/domain";
import { expect, test } from "vitest";
import { readSetAside } from "../../../src/services/sync/resets.js";
import { daysAgo, newMeeting, saveGroup } from "../../support/scenes.js";
import { PHONES, worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest();
const DAY_MS = 86_400_000;

/** A meeting and a leave request queued offline, and then a reset. */
async function resetWithWorkQueued() {
  const { hers, group } = await world.sharedGroup();
  const { user } = hers.session;
  await hers.save("meetings", newMeeting(group));
  await hers.save("leave_requests", {
    id: newId(),
    user_id: user.id,
    from: daysAgo(-3),
    to: daysAgo(-4),
    kind: "casual",
    status: "requested",
  });
  const admin = await world.api(PHONES.admin);
  await admin.post(`/blocks/${user.block_id}/reset`, { confirm: true });
  return { hers, undo: () => admin.post(`/blocks/${user.block_id}/reset/undo`, { confirm: true }) };
}

test.each([
  ["a sync", () => {}],
  ["signing out and in", (phone) => phone.sessions.signOut().then(() => phone.signIn(PHONES.trainee))],
])("reset, then %s: no training record comes back, staff records are sent, and new work syncs", async (_, step) => {
  const { hers } = await resetWithWorkQueued();
  await step(hers);
  await hers.sync();
  expect([await world.rows("cbos"), await world.rows("meetings")]).toEqual([[], []]);
  expect([await hers.view.list("cbos"), await hers.view.list("meetings"), await hers.ops()]).toEqual([[], [], []]);
  expect(await world.rows("leave_requests")).toHaveLength(1);
  expect(await readSetAside(hers.store.db)).toMatchObject([{ table: "meetings" }]);
  await saveGroup(hers);
  await hers.sync();
  expect(await world.rows("cbos")).toHaveLength(1);
});

test("undoing a reset brings back her CBOs, and sends the work that was set aside", async () => {
  const { hers, undo } = await resetWithWorkQueued();
  await hers.sync();
  await undo();
  await hers.sync();
  expect(await world.rows("meetings")).toHaveLength(1);
  expect([await hers.view.list("members"), await hers.view.list("meetings")].map((rows) => rows.length)).toEqual([
    3, 1,
  ]);
  expect(await readSetAside(hers.store.db)).toEqual([]);
});

test("work set aside is dropped after 7 days by the server's clock, whatever the phone's says", async () => {
  const { hers } = await resetWithWorkQueued();
  await hers.sync();
  hers.clockOffset = 30 * DAY_MS;
  await hers.sync();
  expect(await readSetAside(hers.store.db)).toHaveLength(1);
  hers.network = async (_, send) => {
    const reply = await send();
    const body = JSON.parse(reply.data);
    return { ...reply, data: { ...body, data: { ...body.data, server_time: body.data.server_time + 7.1 * DAY_MS } } };
  };
  await hers.sync();
  expect(await readSetAside(hers.store.db)).toEqual([]);
});
