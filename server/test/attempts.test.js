import { EXERCISES, newId } from "@cooperative-erp/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { seatBatch, setUp } from "./support/classroom.js";
import { PHONES, startTestServer, upsert } from "./support/index.js";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test("an attempt is accepted only in a mode that her batch has open", async () => {
  const trainer = await server.signIn(PHONES.supervisor);
  const { trainees } = await seatBatch(trainer, 1, { modes: ["test"] });
  await setUp(trainer, trainees);
  const asha = await server.signIn(trainees[0].phone);
  const attempt = { user_id: asha.user.id, exercise_id: EXERCISES[0].id, number: 1, started_on: server.ctx.today() };
  const start = (mode) => asha.save(upsert("exercise_attempts", { ...attempt, id: newId(), mode }));

  await expect(start("guided")).rejects.toThrow("MODE_NOT_OPEN");
  await start("test");
  expect(await asha.rows("exercise_attempts")).toMatchObject([{ mode: "test" }]);
});
