import { EXERCISES, newId } from "@cooperative-erp/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPhone } from "../../mobile/test/support/phone.js";
import { seatBatch, setUp } from "./support/classroom.js";
import { PHONES, startTestServer, upsert } from "./support/index.js";

let server, trainer;
beforeAll(async () => {
  server = await startTestServer();
  trainer = await server.signIn(PHONES.supervisor);
});
afterAll(() => server.close());

const idsOf = (rows) => rows.map(({ id }) => id).sort();
const assignedTo = async (trainee) => idsOf((await trainee.get("/cbos/assigned")).data);

test("a roster's preview saves nothing, and says what adding each person does", async () => {
  const {
    trainees: [elsewhere],
  } = await seatBatch(trainer, 1);
  const {
    batch,
    trainees: [seated],
  } = await seatBatch(trainer, 1);
  const loose = (await server.newTrainee()).user;
  const phones = ["9300000001", loose.phone, elsewhere.phone, seated.phone, PHONES.otherSupervisor];
  const send = (preview) =>
    trainer.post(`/batches/${batch.id}/trainees`, {
      trainees: phones.map((phone) => ({ name: "Asha", phone })),
      preview,
    });
  const inBatch = async () => (await trainer.rows("seats")).filter((seat) => seat.batch_id === batch.id);

  const { data } = await send(true);
  expect(data.map(({ outcome, problem }) => outcome ?? problem.code)).toEqual([
    "created",
    "joined",
    "moved",
    "stayed",
    "ROSTER_NOT_A_TRAINEE",
  ]);
  expect(data[4].known_as).toBeUndefined();
  expect(await inBatch()).toHaveLength(1);
  await send(false);
  await send(false);
  expect(await inBatch()).toHaveLength(4);
});

test("each trainee gets a set of her own, once, and a changed course keeps it", async () => {
  const [first, second, third] = EXERCISES.map(({ id }) => id);
  const { batch, trainees } = await seatBatch(trainer, 2, { exercise_ids: [first, second] });
  await Promise.all([setUp(trainer, trainees), setUp(trainer, trainees)]);
  const [asha, bina] = await Promise.all(trainees.map(({ phone }) => server.signIn(phone)));
  const hers = await assignedTo(asha);
  expect(hers).toHaveLength(7);
  expect((await assignedTo(bina)).filter((id) => hers.includes(id))).toEqual([]);
  expect(JSON.stringify(await asha.rows("members"))).not.toContain('"id_number"');

  await trainer.save(upsert("batches", { ...batch, exercise_ids: [second, third], due: "2099-01-31" }, 1));
  await setUp(trainer, trainees);
  const tasks = await asha.rows("tasks");
  expect(tasks.map(({ target_id, due }) => [target_id, due]).sort()).toEqual(
    [second, third].sort().map((id) => [id, "2099-01-31"]),
  );
  expect(await assignedTo(asha)).toEqual(hers);
});

test("resetting a trainee clears her phone of the old set, and leaves her neighbour and her field work alone", async () => {
  const { trainees } = await seatBatch(trainer, 2);
  await setUp(trainer, trainees);
  const [asha, bina] = await Promise.all(trainees.map(({ phone }) => server.signIn(phone)));
  const [old, neighbours] = [await assignedTo(asha), await assignedTo(bina)];
  const phone = await (await createPhone(server)).signIn(asha.user.phone);
  await phone.sync();
  await phone.device.download(old);
  const own = await phone.save("cbos", {
    id: newId(),
    type: "SHG",
    name: "Own",
    village: "Rampur",
    formation_date: "2020-01-01",
    status: "draft",
  });
  const attempt = { id: newId(), user_id: asha.user.id, exercise_id: EXERCISES[0].id, number: 1, mode: "practice" };
  await phone.save("exercise_attempts", { ...attempt, started_on: server.ctx.today() });
  await phone.sync();

  expect((await trainer.post(`/trainees/${asha.user.id}/reset`, { confirm: true })).status).toBe(200);
  await phone.sync();
  expect(idsOf(await phone.view.list("cbos"))).toEqual([own.id]);
  expect(await phone.view.list("meetings")).toEqual([]);
  expect(await phone.view.list("exercise_attempts", asha.user.id)).toEqual([]);
  expect(await phone.view.list("tasks", asha.user.id)).toHaveLength(EXERCISES.length);
  expect((await assignedTo(asha)).filter((id) => !old.includes(id))).toHaveLength(8);
  expect(await assignedTo(bina)).toEqual(neighbours);
});

test("the trainer learns who has synced", async () => {
  const { trainees } = await seatBatch(trainer, 2);
  await (await server.signIn(trainees[0].phone)).pull();
  const { data } = await trainer.get("/trainees");
  expect(trainees.map(({ id }) => data.find((row) => row.id === id).last_synced_at)).toEqual([
    expect.any(Number),
    null,
  ]);
});

test("neither a trainee nor another block's supervisor can run a class", async () => {
  const {
    batch,
    trainees: [{ id }],
  } = await seatBatch(trainer, 1);
  const body = { confirm: true, trainees: [{ name: "Asha", phone: "9300000009" }] };
  const paths = [`/batches/${batch.id}/trainees`, `/trainees/${id}/practice-set`, `/trainees/${id}/reset`];
  const statuses = (client) => Promise.all(paths.map(async (path) => (await client.post(path, body)).status));
  expect(await statuses(await server.newTrainee())).toEqual([403, 403, 403]);
  expect(await statuses(await server.signIn(PHONES.otherSupervisor))).toEqual([404, 404, 404]);
});
