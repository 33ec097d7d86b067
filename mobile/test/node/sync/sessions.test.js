import { expect, test } from "vitest";
import { changeUser } from "../../../../server/services/users.service.js";
import { readServerAddress } from "../../../src/services/session/serverAddress.js";
import { faults, settle } from "../../support/phone.js";
import { saveGroup } from "../../support/scenes.js";
import { afterServer, PHONES, worldForEachTest } from "../../support/syncWorld.js";

const world = worldForEachTest();
const DAY_MS = 86_400_000;
const noSignal = (config) => Promise.reject(faults.unreachable(config));

test("on a shared phone one trainee neither sees nor sends another's work, which waits for her", async () => {
  const phone = await world.phone();
  await saveGroup(phone);
  await phone.store.localValues.set("draft", { name: "Half typed" });
  await phone.sessions.signOut();
  await phone.signIn(PHONES.otherTrainee);
  await phone.sync();
  expect(await phone.view.list("cbos")).toEqual([]);
  expect(await phone.store.localValues.get("draft")).toBeUndefined();
  expect(await world.rows("cbos")).toEqual([]);

  await phone.sessions.signOut();
  await phone.signIn(PHONES.trainee);
  await phone.sync();
  expect(await phone.store.localValues.get("draft")).toEqual({ name: "Half typed" });
  expect(await world.rows("cbos")).toHaveLength(1);
});

test("a sync still running when another signs in stops, rather than use the newcomer's token", async () => {
  const phone = await world.phone();
  const { cbo } = await saveGroup(phone);
  const { store } = phone;
  phone.network = afterServer("/sync/push", async () => {
    await store.saveRecords([{ table: "cbos", row: { ...cbo, name: "Later" } }]);
    await phone.sessions.signOut();
    await phone.signIn(PHONES.supervisor);
  });
  await expect(phone.sync()).rejects.toThrow();
  expect(await world.rows("cbos")).toMatchObject([{ name: cbo.name }]);
});

test("outage as sign-out: a 503 keeps her signed in; a true 401 signs her out with the queue intact", async () => {
  const phone = await world.phone();
  await saveGroup(phone);
  phone.network = (config) => Promise.reject(faults.status(config, 503, "UNAVAILABLE"));
  await expect(phone.sync({ sending: false })).rejects.toThrow();
  expect(phone.session.user).not.toBeNull();

  phone.network = (config, send) =>
    send({ headers: { ...config.headers, Authorization: "Bearer expired" } }).catch((error) =>
      Promise.reject(Object.assign(error, { config })),
    );
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  await settle();
  expect(phone.session).toMatchObject({ user: null, idSalt: null, endedBy: "UNAUTHENTICATED" });
  phone.network = undefined;
  await phone.signIn(PHONES.trainee);
  expect(await phone.ops()).toHaveLength(4);
});

test("deactivation signs her out and keeps her work, which is sent once she is let back in", async () => {
  const phone = await world.phone();
  await saveGroup(phone);
  const [{ id }, actor] = [phone.session.user, (await world.api(PHONES.admin)).user];
  await changeUser(world.server.ctx, { actor, id, changes: { active: false } });
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  await settle();
  expect(phone.session).toMatchObject({ user: null, endedBy: "ACCOUNT_INACTIVE" });

  await changeUser(world.server.ctx, { actor, id, changes: { active: true } });
  await (await phone.signIn(PHONES.trainee)).sync();
  expect(await world.rows("members")).toHaveLength(3);
});

async function openOnDay(phone, day) {
  phone.clockOffset = day * DAY_MS;
  await phone.restart();
  return phone.session.user !== null;
}

test("the session opens offline for 7 days from the last contact, and day 8 keeps her work", async () => {
  const phone = await world.phone();
  await openOnDay(phone, 5);
  await phone.sync();
  await settle();
  phone.network = noSignal;
  await saveGroup(phone);
  expect(await openOnDay(phone, 11.9)).toBe(true);
  expect(await openOnDay(phone, 12.1)).toBe(false);
  expect(phone.session.endedBy).toBe("OFFLINE_TOO_LONG");
  phone.network = undefined;
  await phone.signIn(PHONES.trainee);
  expect(await phone.ops()).toHaveLength(4);
});

test("turning the clock back does not extend the 7 days", async () => {
  const phone = await world.phone();
  phone.network = noSignal;
  expect([await openOnDay(phone, 6), await openOnDay(phone, 0), await openOnDay(phone, 1.5)]).toEqual([
    true,
    true,
    false,
  ]);
});

test("after 7 days she stays signed in if the server can be reached", async () => {
  expect(await openOnDay(await world.phone(), 9)).toBe(true);
});

test("Work offline makes no request, and outlives a restart", async () => {
  const phone = await world.phone();
  await phone.sessions.setWorkOffline(true);
  await phone.restart();
  phone.requests = [];
  await expect(phone.sync()).rejects.toMatchObject({ offline: true });
  expect(phone.requests).toEqual([]);
});

test("the ID salt is in the secure store only", async () => {
  const phone = await world.phone();
  await phone.restart();
  expect(phone.session.idSalt).toMatch(/^\$2/);
  expect([...phone.disk.values].join()).not.toContain(phone.session.idSalt.slice(7));
});

test.each([
  ["192.168.1.20:3000", "http://192.168.1.20:3000"],
  [" HTTPS://Erp.Example/ ", "https://erp.example"],
  ["http://192.168.1.20:3000/app/tasks", "http://192.168.1.20:3000"],
  ["https://erp.example/district/", "https://erp.example/district"],
])("the server's address %s is read as %s", (typed, url) => expect(readServerAddress(typed)).toBe(url));

test.each(["", "not an address", "ftp://erp.example", null])("%s is refused as an address", (typed) =>
  expect(() => readServerAddress(typed)).toThrow("SERVER_ADDRESS_UNREADABLE"),
);
