import { mkdtemp, readdir, rm } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dayAt, JPEG, MAX_DOCUMENT_BYTES, newId, PDF } from "@cooperative-erp/domain";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const pdf = (size = 200) => Buffer.concat([Buffer.from(`%PDF-1.7\n${newId()}`)], size);
const jpeg = (size = 200) => Buffer.concat([Buffer.from("ffd8ffe0", "hex"), Buffer.from(newId())], size);

let dataDir, server, trainee, supervisor, cbo, member;
let daysAhead = 0;
const now = () => Date.now() + daysAhead * DAY_MS;

const onDisk = async () =>
  (await readdir(join(dataDir, "documents"), { recursive: true, withFileTypes: true }).catch(() => [])).filter(
    (entry) => entry.isFile(),
  );
const filesOnDisk = async () => (await onDisk()).length;

const resolution = (changes) => ({
  id: newId(),
  owner_type: "cbo",
  owner_id: cbo.id,
  kind: "resolution",
  mime: PDF,
  ...changes,
});
const portrait = (changes) =>
  resolution({ owner_type: "member", owner_id: member.id, kind: "photo", mime: JPEG, ...changes });
const rowFor = (fields, changes) => ({ ...fields, size_bytes: 200, ...changes });

function upload(client, fields, bytes, name = "scan.pdf") {
  const form = new FormData();
  if (bytes) form.append("file", new Blob([bytes]), name);
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  return client.post("/documents", form);
}
const statusOf = async (client, { id }) => (await client.get(`/documents/${id}`)).status;

beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), "documents-"));
  server = await startTestServer({ dataDir, now });
});

afterAll(async () => {
  await server.close();
  await rm(dataDir, { recursive: true });
  expect(server.logged.filter((line) => line.includes("failed"))).toEqual([]);
});

beforeEach(async () => {
  [trainee, supervisor] = [await server.newTrainee(), await server.signIn(PHONES.supervisor)];
  cbo = { id: newId(), type: "SHG", name: "Ganga", village: "Rampur", formation_date: "2020-01-01", status: "draft" };
  member = { id: newId(), cbo_id: cbo.id, name: "Asha", gender: "female", dob: "1990-01-01", storage_consent: true };
  await trainee.save(upsert("cbos", cbo), upsert("members", member));
});

describe("an upload", () => {
  test("of exactly 5 MB comes back whole, never as active content, and its name makes no path", async () => {
    const bytes = pdf(MAX_DOCUMENT_BYTES);
    const { data } = await upload(trainee, resolution(), bytes, "../../escape.html");
    const { body, headers } = await supervisor.get(`/documents/${data.remote_key}`);
    expect(body.equals(bytes)).toBe(true);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": PDF,
      "content-disposition": expect.stringMatching(/^attachment/),
      "content-security-policy": "sandbox; default-src 'none'",
      "x-content-type-options": "nosniff",
    });
    for (const { name } of await onDisk()) expect(name).toMatch(/^[0-9a-f]{64}$/);
  });

  test("that is repeated stores one file, and other bytes cannot take its place", async () => {
    const [fields, bytes, before] = [resolution(), pdf(), await filesOnDisk()];
    const replies = await Promise.all([fields, fields, resolution()].map((each) => upload(trainee, each, bytes)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(replies[0].data).toEqual(replies[1].data);
    expect((await upload(trainee, fields, pdf())).status).toBe(409);
    expect(await filesOnDisk()).toBe(before + 1);
  });

  test("puts no row in conflict, whether that is pushed before it or after", async () => {
    const [first, second] = [resolution(), resolution()];
    await trainee.save(upsert("documents", rowFor(first)));
    for (const fields of [first, second]) await upload(trainee, fields, pdf());
    await trainee.save(
      upsert("documents", rowFor(first, { upload_status: "uploaded" }), 1),
      upsert("documents", rowFor(second)),
    );
    expect(await trainee.rows("document_files")).toHaveLength(2);
  });

  test("must match its row's checksum", async () => {
    const fields = resolution();
    await trainee.save(upsert("documents", rowFor(fields, { sha256: "0".repeat(64) })));
    expect((await upload(trainee, fields, pdf())).body).toMatchObject({ status: 422, code: "FILE_CHECKSUM" });
  });

  test.each([
    ["Acceptance 10: a 6 MB PDF", 413, "FILE_OVER_LIMIT", () => [resolution(), pdf(6 * 1_048_576)]],
    ["a PDF one byte over", 413, "FILE_OVER_LIMIT", () => [resolution(), pdf(MAX_DOCUMENT_BYTES + 1)]],
    ["a photo one byte over", 413, "FILE_TOO_LARGE", () => [portrait(), jpeg(1_000_001)]],
    ["an empty file", 422, "FILE_EMPTY", () => [resolution(), Buffer.alloc(0)]],
    ["a page that claims to be a PDF", 415, "FILE_NOT_PDF", () => [resolution(), Buffer.from("<html>%PDF-</html>")]],
    ["a proof of another type than stated", 415, "FILE_NOT_AS_CLAIMED", () => [portrait({ kind: "id_proof" }), pdf()]],
    ["an unknown owner", 422, "MISSING_OWNER", () => [resolution({ owner_id: newId() }), pdf()]],
    ["a path for an id", 422, "VALIDATION_ERROR", () => [resolution({ id: "../secret" }), pdf()]],
    ["no file", 422, "VALIDATION_ERROR", () => [resolution()]],
    ["an overlong field", 400, "BAD_UPLOAD", () => [resolution({ mime: "x".repeat(5000) }), pdf()]],
  ])("%s is refused with its cause, and leaves nothing", async (_, status, code, request) => {
    const before = await filesOnDisk();
    expect((await upload(trainee, ...request())).body).toMatchObject({ status, code, message: expect.any(String) });
    expect(await filesOnDisk()).toBe(before);
  });

  test("that is cut off leaves nothing", async () => {
    const before = await filesOnDisk();
    const socket = connect(new URL(server.url).port, "127.0.0.1");
    const head = [
      "POST /documents HTTP/1.1",
      "Host: test",
      `Authorization: Bearer ${trainee.token}`,
      "Content-Length: 900000",
    ];
    const part = ["--b", 'Content-Disposition: form-data; name="file"; filename="a"', "", "%PDF-".padEnd(9000)];
    socket.write([...head, "Content-Type: multipart/form-data; boundary=b", "", ...part].join("\r\n"));
    await expect.poll(filesOnDisk, { timeout: 20_000 }).toBe(before + 1);
    socket.destroy();
    await expect.poll(filesOnDisk, { timeout: 20_000 }).toBe(before);
  });
});

test("a file is only for those who may see its owner, and a proof's download is logged", async () => {
  const proof = portrait({ kind: "id_proof" });
  await upload(trainee, proof, jpeg());
  const others = [await server.newTrainee(), await server.signIn(PHONES.otherSupervisor)];
  const admin = await server.signIn(PHONES.admin);
  expect(await Promise.all([...others, admin].map((client) => statusOf(client, proof)))).toEqual([403, 404, 200]);
  expect((await server.call("GET", `/documents/${proof.id}`)).status).toBe(401);
  expect(await statusOf(trainee, { id: "..%2F..%2Ferp.sqlite" })).toBe(404);
  for (const other of others) expect((await upload(other, resolution(), pdf())).status).toBeGreaterThan(400);
  expect(await supervisor.rows("document_views")).toMatchObject([{ user_id: admin.user.id, action: "downloaded" }]);
  expect(await trainee.rows("document_views")).toEqual([]);
});

test("withdrawing consent deletes a member's face pictures, and no more are taken", async () => {
  const [photo, bill] = [portrait(), portrait({ kind: "address_proof" })];
  for (const fields of [photo, bill]) await upload(trainee, fields, jpeg());
  const before = await filesOnDisk();
  await trainee.save(upsert("members", { ...member, storage_consent: false }, 1));
  expect([await statusOf(supervisor, photo), await statusOf(supervisor, bill)]).toEqual([404, 200]);
  await expect.poll(filesOnDisk, { timeout: 20_000 }).toBe(before - 1);
  expect((await upload(trainee, photo, jpeg())).body.code).toBe("STORAGE_CONSENT_MISSING");
});

test("a supervisor sees each CBO's gaps, and a trainee does not", async () => {
  await upload(trainee, portrait(), jpeg());
  const line = (await supervisor.get("/document-gaps")).data.find(({ id }) => id === cbo.id);
  expect(line).toMatchObject({
    needed: 4,
    held: 1,
    unchecked: 1,
    gaps: { resolution: 1, id_proof: 1, address_proof: 1 },
  });
  expect((await trainee.get("/document-gaps")).status).toBe(403);
});

test("the bin keeps a document for a supervisor for 30 days, and then its bytes go with its earlier versions", async () => {
  const [earlier, latest, dropped, twin] = [resolution(), resolution(), resolution(), resolution()];
  const bill = portrait({ kind: "address_proof", mime: PDF });
  const [latestRow, shared] = [rowFor(latest, { replaces_id: earlier.id }), pdf()];
  await trainee.save(...[rowFor(earlier), latestRow, rowFor(dropped)].map((row) => upsert("documents", row)));
  for (const fields of [earlier, dropped, bill]) await upload(trainee, fields, pdf());
  for (const fields of [latest, twin]) await upload(trainee, fields, shared);
  await trainee.save(
    upsert("documents", { ...latestRow, deleted_on: dayAt(now()) }, 1),
    deletion("documents", dropped.id, 1),
    deletion("members", member.id, 1),
  );
  const all = [earlier, latest, dropped, bill, twin];
  const statusesFor = (client) => Promise.all(all.map((fields) => statusOf(client, fields)));
  expect(await statusesFor(trainee)).toEqual([404, 404, 404, 404, 200]);

  async function afterDays(days) {
    daysAhead = days;
    await server.ctx.fileChores.tidy(supervisor.user.block_id);
    return statusesFor(await server.signIn(PHONES.supervisor));
  }
  expect(await afterDays(29)).toEqual([200, 200, 200, 200, 200]);
  const before = await filesOnDisk();
  expect(await afterDays(31)).toEqual([404, 404, 404, 404, 200]);
  expect(await filesOnDisk()).toBe(before - 3);
});
