import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { writeRecords } from "../services/records.service.js";
import { changeUser, createUser } from "../services/users.service.js";
import { PHONES, startTestServer } from "./support/index.js";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let server, admin, supervisor, trainee;
let ahead = 0;
let nextPhone = 8_000_000_000;

const ask = (phone) => server.call("POST", "/auth/otp/request", { body: { phone } });
const verify = (phone, code) => server.call("POST", "/auth/otp/verify", { body: { phone, code } });
const codeSeenBy = async (staff, user) =>
  (await staff.get("/auth/codes")).data.find(({ user_id }) => user_id === user.id)?.code;
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");
const change = (user, changes) => changeUser(server.ctx, { actor: admin.user, id: user.id, changes });

const addUser = (role) =>
  writeRecords(server.ctx, { blockId: admin.user.block_id }, (tx) =>
    createUser(server.ctx, { phone: String(++nextPhone), name: "गीता", role }, tx),
  );

async function signInFromTerminal(phone) {
  await ask(phone);
  return server.signIn(phone, /\d{6}$/.exec(server.logged.findLast((line) => line.includes(phone)))[0]);
}

async function codeFor(user) {
  await ask(user.phone);
  return codeSeenBy(supervisor, user);
}

beforeAll(async () => {
  server = await startTestServer({ standIn: false, now: () => Date.now() + ahead });
  admin = await signInFromTerminal(PHONES.admin);
  supervisor = await signInFromTerminal(PHONES.supervisor);
});
beforeEach(async () => {
  ahead = 0;
  trainee = await addUser("trainee");
});
afterAll(() => server.close());

describe("one-time codes", () => {
  test("a code signs in once, with the number typed any way", async () => {
    const code = await codeFor(trainee);
    const { data } = await verify(`+91 ${trainee.phone}`, code);
    expect(data).toMatchObject({ user: { id: trainee.id, name: "गीता", active: true }, id_salt: supervisor.id_salt });
    expect((await verify(trainee.phone, code)).body).toMatchObject({ status: 400, code: "WRONG_CODE" });
  });

  test("the stand-in's code does not work", async () => {
    expect((await verify(trainee.phone, "123456")).status).toBe(400);
  });

  test("a code lasts 10 minutes", async () => {
    const code = await codeFor(trainee);
    ahead = 10 * MINUTE;
    expect((await verify(trainee.phone, code)).status).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong tries made at once, the right code gets %i", async (tries, status) => {
    const code = await codeFor(trainee);
    await Promise.all(Array.from({ length: tries }, () => verify(trainee.phone, otherThan(code))));
    expect((await verify(trainee.phone, code)).status).toBe(status);
  });

  test("known and unknown phones get the same replies, up to the same limit, which spares their classmates", async () => {
    async function repliesFor(phone) {
      const replies = [(await ask(phone)).body];
      for (let count = 0; count < 20; count += 1) replies.push((await verify(phone, "no")).body);
      return replies;
    }
    const known = await repliesFor(trainee.phone);
    expect(await repliesFor("7000000000")).toEqual(known);
    expect(known.slice(-2).map(({ code }) => code)).toEqual(["WRONG_CODE", "TOO_MANY_TRIES"]);
    expect((await ask((await addUser("trainee")).phone)).status).toBe(200);
    ahead = 10 * MINUTE;
    expect((await ask(trainee.phone)).status).toBe(200);
  });

  test("a code is shown only to those above its owner", async () => {
    const [peer, chief] = [await addUser("supervisor"), await addUser("admin")];
    for (const user of [trainee, peer, chief]) await ask(user.phone);
    const shownTo = async (user) => [
      Boolean(await codeSeenBy(supervisor, user)),
      Boolean(await codeSeenBy(admin, user)),
      server.logged.join().includes(user.phone),
    ];
    expect(await shownTo(trainee)).toEqual([true, true, false]);
    expect(await shownTo(peer)).toEqual([false, true, false]);
    expect(await shownTo(chief)).toEqual([false, false, true]);
    await change(chief, { active: false });
  });

  test("a code seen before a promotion is void after it", async () => {
    const code = await codeFor(trainee);
    await change(trainee, { role: "supervisor" });
    expect((await verify(trainee.phone, code)).status).toBe(400);
  });
});

describe("slips", () => {
  const slipFor = async (user) => (await supervisor.post("/auth/slips", { user_ids: [user.id] })).data[0].code;

  test("a slip works once within 3 days, even after she asks for a code", async () => {
    const code = await slipFor(trainee);
    ahead = 3 * DAY - 5 * MINUTE;
    await ask(trainee.phone);
    expect((await verify(trainee.phone, code)).status).toBe(200);
    expect((await verify(trainee.phone, code)).status).toBe(400);
  });

  test("a slip expires", async () => {
    const code = await slipFor(trainee);
    ahead = 3 * DAY;
    expect((await verify(trainee.phone, code)).status).toBe(400);
  });

  test("a supervisor cannot print an admin's slip", async () => {
    expect((await supervisor.post("/auth/slips", { user_ids: [admin.user.id] })).status).toBe(403);
  });
});

describe("tokens", () => {
  test("a change of role, and deactivation, take effect on the next request", async () => {
    const client = await server.signIn(trainee.phone, await codeFor(trainee));
    expect((await client.get("/users")).status).toBe(403);
    await change(trainee, { role: "supervisor" });
    expect((await client.get("/users")).status).toBe(200);
    await change(trainee, { active: false });
    expect((await client.get("/users")).body).toMatchObject({ status: 401, code: "ACCOUNT_INACTIVE" });
  });

  test("an altered or expired token is refused", async () => {
    const [header, , signature] = supervisor.token.split(".");
    const token = [header, admin.token.split(".")[1], signature].join(".");
    expect((await server.call("GET", "/users", { token })).status).toBe(401);
    ahead = 31 * DAY;
    expect((await supervisor.get("/users")).status).toBe(401);
  });

  test("the last admin cannot be switched off", async () => {
    await expect(change(admin.user, { active: false })).rejects.toMatchObject({ code: "LAST_ADMIN" });
    expect((await admin.get("/users")).status).toBe(200);
  });
});
