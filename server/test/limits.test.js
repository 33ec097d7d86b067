import { gzipSync } from "node:zlib";
import { afterEach, expect, test } from "vitest";
import { PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo } from "./support/rows.js";

let server;
const start = async (options) => (server = await startTestServer(options)).signIn(PHONES.supervisor);
afterEach(() => server.close());

test("what is too large, too deep or unreadable gets a coded refusal", async () => {
  const client = await start();
  const padded = JSON.stringify({ epoch: 1, ops: [], pad: "x".repeat(6e6) });
  const send = async (body, headers) => {
    const reply = await client.send("POST", "/sync/push", body, headers);
    return `${reply.status} ${reply.body.code}`;
  };
  const ops = (count) => Array.from({ length: count }, () => upsert("cbos", aCbo()));
  expect((await client.push(ops(500))).status).toBe(200);
  expect(await send({ epoch: 1, ops: ops(501) })).toBe("413 TOO_LARGE");
  expect(await send(padded)).toBe("413 TOO_LARGE");
  expect(await send(gzipSync(padded), { "content-encoding": "gzip" })).toBe("413 TOO_LARGE");
  expect(await send(`${"[".repeat(100_000)}${"]".repeat(100_000)}`)).toBe("400 TOO_DEEP");
  expect(await send("{oops")).toBe("400 BAD_JSON");
  expect(await send("{}", { "content-encoding": "gzip" })).toBe("400 BAD_REQUEST");
  for (const body of [undefined, [], { ops: [] }, { epoch: 1, ops: [null] }]) {
    expect(await send(body)).toBe("422 VALIDATION_ERROR");
  }
  expect((await client.get("/cbos/%E0%A4/bundle")).status).toBe(400);
  expect((await client.get("/nothing")).body.code).toBe("NOT_FOUND");
});

test("one user's flood does not hold up her classmates", async () => {
  const [flooder, classmate] = [await start({ requestsPerMinute: 5 }), await server.newTrainee()];
  const replies = await Promise.all(Array.from({ length: 7 }, () => flooder.get("/cbos/assigned")));
  expect(replies.filter(({ status, headers }) => status === 429 && headers.has("retry-after"))).toHaveLength(2);
  expect((await classmate.get("/cbos/assigned")).status).toBe(200);
});

test.each([
  [1, 200],
  [0, 429],
])("with %i trusted proxies, a second forwarded address gets %i", async (trustProxy, status) => {
  server = await startTestServer({ requestsPerMinute: 1, trustProxy });
  const askFrom = (address) =>
    server.call("POST", "/auth/otp/request", {
      body: { phone: PHONES.admin },
      headers: { "x-forwarded-for": address },
    });
  await askFrom("192.0.2.1");
  expect((await askFrom("192.0.2.2")).status).toBe(status);
});

test("a lost database is 503, not a sign-out, and the log holds nothing that was sent", async () => {
  const client = await start({ logRequests: true });
  await client.save(upsert("cbos", aCbo({ name: "Private Name" })));
  await client.get(`/cbos/assigned?id_number=999941057058`);
  const { sequelize } = server.ctx.db;
  await sequelize.query("ALTER TABLE blocks RENAME TO lost");
  expect((await client.push([])).body).toMatchObject({ status: 503, code: "UNAVAILABLE" });
  expect((await server.call("GET", "/health")).status).toBe(503);
  await sequelize.query("ALTER TABLE lost RENAME TO blocks");
  expect((await client.push([])).status).toBe(200);

  const log = server.logged.join("\n");
  expect(log).toContain("POST /sync/push 503");
  for (const secret of [client.token, "Private Name", "999941057058", PHONES.supervisor]) {
    expect(log).not.toContain(secret);
  }
});
