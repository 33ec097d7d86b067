// Faults that are known from other offline systems, each against the real server.
import { newId } from "@cooperative-erp/domain";
import { expect, test } from "vitest";
import { readState } from "../../../src/services/store/syncState.js";
import { retryOps } from "../../../src/services/sync/repairs.js";
import { readRecentlySent } from "../../../src/services/sync/sentLog.js";
import { faults } from "../../support/phone.js";
import { daysAgo, newMeeting, runningLoan, saveGroup } from "../../support/scenes.js";
import { afterServer, statesOf, worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest();
const DAY_MS = 86_400_000;
const pushesOf = (phone) => phone.requests.filter((url) => url === "/sync/push").length;

test("Acceptance 8: a meeting submitted offline is queued, outlives a restart, and is sent on reconnecting", async () => {
  const { hers, group } = await world.sharedGroup();
  hers.network = (config) => Promise.reject(faults.unreachable(config));
  const meeting = await hers.save("meetings", newMeeting(group));
  for (let attempt = 0; attempt < 8; attempt++) await expect(hers.sync()).rejects.toMatchObject({ offline: true });
  await hers.restart();
  expect(await statesOf(hers)).toEqual(["queued"]);
  expect(hers.waits).toEqual([]);

  hers.network = undefined;
  await hers.sync();
  expect(await hers.ops()).toEqual([]);
  expect((await readRecentlySent(hers.store.db))[0]).toMatchObject({ row_id: meeting.id, state: "sent" });
  expect(await world.rows("meetings")).toMatchObject([{ id: meeting.id, entries: meeting.entries }]);
});

test("own echo: syncing twice leaves one row and no conflict, and an idle sync is one request", async () => {
  const phone = await world.phone();
  await saveGroup(phone);
  await phone.sync();
  phone.requests = [];
  await phone.sync();
  expect(phone.requests).toEqual(["/sync/pull"]);
  expect(await phone.view.list("cbos")).toMatchObject([{ version: 1 }]);
  expect(await phone.ops()).toEqual([]);
});

test("lost reply: a repayment that was committed is not doubled and does not conflict", async () => {
  const { hers, group } = await world.sharedGroup();
  const [, loan] = await hers.store.saveRecords(runningLoan(group));
  await hers.save("repayments", { id: newId(), loan_id: loan.id, date: daysAgo(1), amount: 50_000 });
  hers.network = afterServer("/sync/push", (config) => Promise.reject(faults.timeout(config)));
  await hers.sync();
  expect(hers.waits).toHaveLength(1);
  expect(await hers.ops()).toEqual([]);
  expect(await world.rows("repayments")).toMatchObject([{ amount: 50_000, version: 1 }]);
});

test("lost reply: a late answer does not bring back a row that was deleted since", async () => {
  const { hers, theirs, group } = await world.sharedGroup();
  const meeting = await hers.save("meetings", newMeeting(group, { status: "draft" }));
  hers.network = afterServer("/sync/push", (config) => Promise.reject(faults.unreachable(config)));
  await expect(hers.sync()).rejects.toThrow();
  await theirs.sync();
  await theirs.remove("meetings", meeting.id);
  await theirs.sync();
  await hers.sync({ sending: false });
  await hers.sync();
  expect(await hers.view.list("meetings")).toEqual([]);
});

test("edit during sync: an edit made while a push waits for its reply stays queued, then arrives", async () => {
  const { hers, cbo } = await world.sharedGroup();
  await hers.edit("cbos", cbo.id, { name: "First" });
  const held = afterServer("/sync/push", async (config) => {
    await hers.edit("cbos", cbo.id, { name: "Second" });
    hers.network = () => Promise.reject(faults.unreachable(config));
  });
  hers.network = held;
  await expect(hers.sync()).rejects.toThrow();
  expect(await hers.ops()).toMatchObject([{ state: "queued", payload: { name: "Second" } }]);
  hers.network = undefined;
  await hers.sync();
  expect(await world.rows("cbos")).toMatchObject([{ name: "Second", version: 3 }]);
});

test("edit during sync: an edit made while a pull is on its way is not replaced by it", async () => {
  const { hers, theirs, cbo } = await world.sharedGroup();
  await theirs.edit("cbos", cbo.id, { name: "Theirs" });
  await theirs.sync();
  hers.network = afterServer("/sync/pull", () => hers.edit("cbos", cbo.id, { name: "Hers" }));
  await hers.sync();
  expect(await hers.view.get("cbos", cbo.id)).toMatchObject({ name: "Hers" });
  await hers.sync();
  expect(await statesOf(hers)).toEqual(["conflict"]);
});

test("false success: a pull that times out shows as a failure, and the last sync time stays", async () => {
  const { hers } = await world.sharedGroup();
  const before = (await readState(hers.store.db)).lastSyncedAt;
  hers.network = (config) => Promise.reject(faults.timeout(config));
  await expect(hers.sync()).rejects.toMatchObject({ code: "TIMEOUT" });
  expect(hers.device.status.getState().error).toMatchObject({ code: "TIMEOUT" });
  expect(await readState(hers.store.db)).toMatchObject({ lastSyncedAt: before });
  expect(before).toBeGreaterThan(0);
});

test("false success: a Wi-Fi sign-in page that answers 200 sends nothing", async () => {
  const { hers, group } = await world.sharedGroup();
  await hers.save("meetings", newMeeting(group));
  hers.network = async (config) => ({ status: 200, data: "<html>Sign in to Wi-Fi</html>", headers: {}, config });
  await expect(hers.sync()).rejects.toMatchObject({ code: "BAD_REPLY" });
  expect(await statesOf(hers)).toEqual(["queued"]);
});

test("a 5xx is retried five times with growing waits, then the op is an error that can be retried", async () => {
  const { hers, group } = await world.sharedGroup();
  await hers.save("meetings", newMeeting(group));
  hers.requests = [];
  hers.network = (config) => Promise.reject(faults.status(config, 503, "UNAVAILABLE"));
  await expect(hers.sync()).rejects.toMatchObject({ status: 503 });
  expect(pushesOf(hers)).toBe(6);
  expect(hers.waits.every((wait, index) => index === 0 || wait > hers.waits[index - 1])).toBe(true);
  expect(await statesOf(hers)).toEqual(["error"]);
  expect(hers.session.user).not.toBeNull();

  hers.network = undefined;
  await retryOps(hers.store, () => true);
  await hers.sync();
  expect(await world.rows("meetings")).toHaveLength(1);
});

test("wrong clock: no row is skipped in 1970 or next year, and a future meeting is refused visibly", async () => {
  const { hers, theirs, group } = await world.sharedGroup();
  for (const clockOffset of [-Date.now() + DAY_MS, 365 * DAY_MS]) {
    hers.clockOffset = clockOffset;
    await theirs.save("meetings", newMeeting(group));
    await theirs.sync();
    await hers.sync();
  }
  expect(await hers.view.list("meetings")).toHaveLength(2);
  expect((await readState(hers.store.db)).clockAheadBy).toBeGreaterThan(364 * DAY_MS);
  await hers.save("meetings", newMeeting(group, { date: hers.store.today() }));
  await hers.sync();
  expect(await hers.ops()).toMatchObject([{ state: "error", problems: [{ code: "DATE_IN_FUTURE", field: "date" }] }]);
});

test("a queue longer than one push, and a pull longer than one page, arrive whole across a kill", async () => {
  const { hers, theirs, group } = await world.sharedGroup();
  await hers.store.saveRecords(Array.from({ length: 2100 }, () => ({ table: "meetings", row: newMeeting(group) })));
  hers.requests = [];
  await hers.sync({ fetching: false });
  expect(pushesOf(hers)).toBe(5);

  let pages = 0;
  theirs.network = (config, send) => (pages++ === 0 ? send() : Promise.reject(faults.unreachable(config)));
  await expect(theirs.sync()).rejects.toThrow();
  await theirs.restart();
  expect((await theirs.view.list("meetings")).length).toBeLessThan(2100);
  theirs.network = undefined;
  await theirs.sync();
  expect(await theirs.view.list("meetings")).toHaveLength(2100);
});
