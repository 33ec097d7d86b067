import { EXERCISES, newId } from "@cooperative-erp/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { seatBatch, setUp } from "./support/classroom.js";
import { PHONES, startTestServer, upsert } from "./support/index.js";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function seatForTestsOnly() {
  const trainer = await server.signIn(PHONES.supervisor);
  const { trainees } = await seatBatch(trainer, 1, { modes: ["test"] });
  await setUp(trainer, trainees);
  const asha = await server.signIn(trainees[0].phone);
  const attempt = { user_id: asha.user.id, exercise_id: EXERCISES[0].id, number: 1, started_on: server.ctx.today() };
  return { trainer, asha, attempt };
}

test("an attempt is accepted only in a mode that her batch has open", async () => {
  const { asha, attempt } = await seatForTestsOnly();
  const start = (mode) => asha.save(upsert("exercise_attempts", { ...attempt, id: newId(), mode }));

  await expect(start("guided")).rejects.toThrow("MODE_NOT_OPEN");
  await start("test");
  expect(await asha.rows("exercise_attempts")).toMatchObject([{ mode: "test" }]);
});

test("an attempt queued before her reset cannot come back", async () => {
  const { trainer, asha, attempt } = await seatForTestsOnly();
  const begin = async () => {
    const [{ seed }] = await asha.rows("enrolments");
    return upsert("exercise_attempts", { ...attempt, id: newId(), mode: "test", enrolment_seed: seed });
  };
  const queued = await begin();
  await trainer.post(`/trainees/${asha.user.id}/reset`, { confirm: true });

  await expect(asha.save(queued)).rejects.toThrow("STARTED_BEFORE_RESET");
  await asha.save(await begin());
  expect(await asha.rows("exercise_attempts")).toHaveLength(1);
});
