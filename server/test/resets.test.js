import { newId } from "@cooperative-erp/domain";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createPhone } from "../../mobile/test/support/phone.js";
import { writeRecords } from "../services/records.service.js";
import { keepPurgingResets } from "../services/resets.service.js";
import { PHONES, startTestServer, upsert } from "./support/index.js";

const DAY_MS = 24 * 60 * 60 * 1000;

let server, admin, trainee, blockId, daysLater;
beforeEach(async () => {
  daysLater = 0;
  server = await startTestServer({ now: () => Date.now() + daysLater * DAY_MS });
  [admin, trainee] = [await server.signIn(PHONES.admin), await server.newTrainee()];
  blockId = trainee.user.block_id;
  await trainee.save(upsert("cbos", shg("Before")));
});
afterEach(() => server.close());

const shg = (name) => ({
  id: newId(),
  type: "SHG",
  name,
  village: "Rampur",
  formation_date: "2020-01-01",
  status: "draft",
});
const reset = () => admin.post(`/blocks/${blockId}/reset`, { confirm: true });
const undo = () => admin.post(`/blocks/${blockId}/reset/undo`, { confirm: true });
const namesFor = async (client) => (await client.rows("cbos")).map(({ name }) => name).sort();
const keepFile = async (epoch) =>
  (await server.ctx.files.receive([Buffer.from("scan")])).keepAs([blockId, epoch, "scan"]);

test("a reset removes what its preview counts, and keeps people, certificates and other blocks", async () => {
  const neighbour = await server.signIn(PHONES.otherSupervisor);
  await neighbour.save(upsert("cbos", shg("Next door")));
  await writeRecords(server.ctx, { blockId }, (tx) =>
    tx.put("certificates", { id: newId(), user_id: trainee.user.id, name: "Asha" }),
  );
  const { data } = await admin.get(`/blocks/${blockId}/reset`);
  expect(data.removed).toContainEqual({ table: "cbos", count: 1 });
  expect(data.kept).toContainEqual({ table: "certificates", count: 1 });

  expect((await reset()).data).toEqual({ epoch: trainee.epoch + 1 });
  expect((await admin.get(`/blocks/${blockId}/reset`)).data.removed).toEqual([]);
  expect((await trainee.get("/cbos/assigned")).data).toEqual([]);
  expect(await trainee.rows("certificates")).toHaveLength(1);
  expect(await namesFor(neighbour)).toEqual(["Next door"]);
  expect((await trainee.push([upsert("cbos", shg("Late"))])).body).toMatchObject({
    status: 410,
    code: "TRAINING_RESET",
  });
});

test("an offline phone's queue brings nothing back, until the reset is undone", async () => {
  const phone = await (await createPhone(server)).signIn(trainee.user.phone);
  await phone.sync();
  await phone.save("cbos", shg("Queued"));
  await reset();
  await phone.sessions.signOut();
  await phone.signIn(trainee.user.phone);
  await phone.sync();
  expect(await phone.view.list("cbos")).toEqual([]);
  await phone.save("cbos", shg("Between"));
  await phone.sync();
  expect(await namesFor(admin)).toEqual(["Between"]);

  await undo();
  await phone.sync();
  expect(await namesFor(admin)).toEqual(["Before", "Queued"]);
});

test("an undone reset's epoch is not used again, and its files go", async () => {
  const { epoch } = (await reset()).data;
  await Promise.all([trainee.epoch, epoch].map(keepFile));
  expect((await undo()).data.epoch).toBe(trainee.epoch);
  expect(await server.ctx.files.list([blockId])).toEqual([String(trainee.epoch)]);
  expect((await undo()).body.code).toBe("RESET_NOT_UNDOABLE");
  expect((await reset()).data.epoch).toBeGreaterThan(epoch);
});

test("after 7 days there is no undo, and the records and files are gone for good", async () => {
  await keepFile(trainee.epoch);
  await reset();
  const purge = () => keepPurgingResets(server.ctx)();
  const stored = () => server.ctx.db.models.Record.count({ where: { table_name: "cbos" } });
  daysLater = 6.9;
  await purge();
  expect(await stored()).toBe(1);
  daysLater = 7;
  expect((await undo()).status).toBe(422);
  await purge();
  expect(await stored()).toBe(0);
  expect(await server.ctx.files.list([blockId])).toEqual([]);
});

test("only an admin who confirms can reset a block that exists", async () => {
  const supervisor = await server.signIn(PHONES.supervisor);
  expect((await supervisor.post(`/blocks/${blockId}/reset`, { confirm: true })).status).toBe(403);
  expect((await admin.post(`/blocks/${blockId}/reset`, {})).status).toBe(422);
  expect((await admin.post(`/blocks/${newId()}/reset`, { confirm: true })).status).toBe(404);
  expect(await namesFor(trainee)).toEqual(["Before"]);
});
