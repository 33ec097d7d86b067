// Whatever a release wrote, every later one opens, and finds the same books in it.
import { readdirSync, readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import * as tar from "tar";
import { describe, expect, onTestFinished, test } from "vitest";
import { restore } from "../../../server/operations/restore.js";
import { startTestServer } from "../../../server/test/support/index.js";
import { createPhone } from "../support/phone.js";
import { createPhoneStorage } from "../support/phoneStorage.js";
import { booksOnPhone, booksOnServer, filesOf, RELEASES, TRAINEE_PHONE } from "../support/releases.js";

const readJson = (file) => JSON.parse(gunzipSync(readFileSync(file)));

describe.each(readdirSync(RELEASES))("release %s", (version) => {
  const files = filesOf(version);
  const expected = readJson(files.expected);
  const unpackFolder = (dataDir) => tar.extract({ file: files.dataFolder, cwd: dataDir });

  async function serve(fill) {
    const dataDir = await mkdtemp(join(tmpdir(), "release-"));
    await fill(dataDir);
    const server = await startTestServer({ dataDir, databaseUrl: undefined });
    onTestFinished(() => server.close().then(() => rm(dataDir, { recursive: true })));
    return { server, client: await server.signIn(TRAINEE_PHONE) };
  }

  test.each([
    ["data folder", unpackFolder],
    ["backup", (dataDir) => restore({ dataDir }, files.backup)],
  ])("its %s gives the same books, documents and salt", async (_, fill) => {
    const { client } = await serve(fill);
    expect(await booksOnServer(client, expected)).toMatchObject(expected.server);
    expect(String((await client.get(`/documents/${expected.document.remote_key}`)).body)).toBe(expected.document.text);
    expect(client.id_salt).toBe(expected.idSalt);
  });

  test("its device store gives the same books, and sends the meeting that was waiting", async () => {
    const { server, client } = await serve(unpackFolder);
    const phone = await createPhone(server, { disk: createPhoneStorage(readJson(files.device)) });
    await phone.sessions.setServerUrl(server.url);
    await phone.signIn(TRAINEE_PHONE);
    expect(await booksOnPhone(phone, expected)).toMatchObject(expected.phone);

    await phone.sync();
    const linesOnServer = (books) => books[expected.unsentIn].ledger_entries.length;
    expect(linesOnServer(await booksOnServer(client, expected))).toBe(expected.phone[expected.unsentIn].lines.length);
    expect(linesOnServer(expected.server)).toBeLessThan(expected.phone[expected.unsentIn].lines.length);
  });
});
