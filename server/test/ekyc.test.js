import { faceResult, SPECIMEN_CARDS } from "@cooperative-erp/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo } from "./support/rows.js";

const [card] = SPECIMEN_CARDS;
let server, trainee;
beforeAll(async () => {
  server = await startTestServer({ logRequests: true });
  trainee = await server.newTrainee();
});
afterAll(() => server.close());

const verify = (changes) => trainee.post("/ekyc/verify", { ...card, consent: true, ...changes });

test.each([
  ["matched", {}],
  ["matched", { name: ` ${card.name.toUpperCase()} ` }],
  ["matched", { name: undefined, birth_year: undefined }],
  ["partial", { birth_year: 1901 }],
  ["partial", { birth_year: null }],
  ["partial", { name: "Someone Else" }],
  ["failed", { name: "Someone Else", birth_year: 1901 }],
])("the registry answers %s to %j, and logs no number", async (status, changes) => {
  expect((await verify(changes)).data).toEqual({ status, name: card.name, birth_year: card.birth_year });
  expect(JSON.stringify(server.logged)).not.toContain(card.id_number);
});

test("the card that is not in the registry fails", async () => {
  expect((await verify(SPECIMEN_CARDS.at(-1))).data).toEqual({ status: "failed", name: null, birth_year: null });
});

test.each([
  ["KYC_NEEDS_CONSENT", { consent: false }],
  ["KYC_NEEDS_CONSENT", { consent: undefined }],
  ["ID_NUMBER_UNREADABLE", { id_number: "1234" }],
])("%s for %j", async (code, changes) => {
  expect(await verify(changes)).toMatchObject({ status: 422, body: { code } });
});

test("only the stand-in takes a script, and the registry answers again when it runs out", async () => {
  const script = { body: { statuses: ["failed", "partial"] } };
  await server.call("POST", "/stand-in/ekyc", script);
  for (const status of ["failed", "partial", "matched"]) expect((await verify()).data.status).toBe(status);

  const real = await startTestServer({ standIn: false });
  const reply = await real.call("POST", "/stand-in/ekyc", script);
  await real.close();
  expect(reply.status).toBe(404);
});

test("a member's count, status and face result must follow the rules", async () => {
  const cbo = aCbo();
  const member = { id: crypto.randomUUID(), cbo_id: cbo.id, name: "Asha", kyc_status: "failed", kyc_attempts: 2 };
  await trainee.save(upsert("cbos", cbo), upsert("members", member));
  const edit = (changes) => upsert("members", { ...member, ...changes }, 1);
  for (const [code, changes] of [
    ["KYC_COUNT_LOWERED", { kyc_attempts: 1 }],
    ["KYC_ATTEMPTS_USED", { kyc_attempts: 3, kyc_status: "matched" }],
    ["FACE_RESULT_DISAGREES", { face_score: 0.79, face_pass: true }],
    ["FACE_RESULT_DISAGREES", { face_score: 0.8, face_pass: false }],
    ["FACE_RESULT_DISAGREES", { face_pass: true }],
  ]) {
    await expect(trainee.save(edit(changes))).rejects.toThrow(code);
  }
  expect(faceResult(0.5)).toEqual({ face_score: 0.8, face_pass: true });
  expect(faceResult(0.5001)).toEqual({ face_score: 0.79, face_pass: false });
  await (await server.signIn(PHONES.supervisor)).save(edit({ kyc_attempts: 0, ...faceResult(0.5) }));
});
