import { mkdtemp, readFile, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { backUp } from "../operations/backup.js";
import { moveToMysql } from "../operations/move.js";
import { restore } from "../operations/restore.js";
import { testDatabaseUrl } from "./support/database.js";
import { clientFor, PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo, aMeeting, anShg, aResolution, uploadForm } from "./support/rows.js";

const PDF = Buffer.from("%PDF-1.7\nA resolution");

let folder, servers;

async function installationAt(name) {
  const dataDir = join(folder, name);
  return { dataDir, databaseUrl: await testDatabaseUrl(dataDir) };
}

async function start(installation) {
  servers.push(await startTestServer(installation));
  return servers.at(-1);
}

/** A running installation with enough rows to take several pages. */
async function inUse(installation) {
  const server = await start(installation);
  const client = await server.signIn(PHONES.supervisor);
  const shg = anShg();
  const ops = [...shg.ops, upsert("meetings", aMeeting(shg))];
  await client.save(...ops);
  await client.save(...Array.from({ length: 500 }, () => upsert("cbos", aCbo())));
  const { remote_key } = (await client.post("/documents", uploadForm(aResolution(shg.cbo), PDF))).data;
  async function contentsAt({ url }) {
    const caller = clientFor(url, client);
    return {
      changes: (await caller.pull()).changes,
      books: (await caller.get(`/cbos/${shg.cbo.id}/books`)).data,
      file: (await caller.get(`/documents/${remote_key}`)).body,
      salt: (await caller.get("/auth/session")).data.id_salt,
      replayed: (await caller.push(ops)).data.results,
    };
  }
  return { server, client, contentsAt, contents: await contentsAt(server) };
}

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "operations-"));
  servers = [];
});
afterEach(async () => {
  for (const server of servers) await server.close();
  await rm(folder, { recursive: true });
});

test("a backup made while running restores the same books, files and secret, under a new history", async () => {
  const [live, restored, file] = [await installationAt("live"), await installationAt("new"), join(folder, "backup")];
  const { client, contents, contentsAt } = await inUse(live);
  await backUp(live, file);
  await client.save(upsert("cbos", aCbo()));
  const { next_since } = await client.pull();

  await restore(restored, file);
  const server = await start(restored);
  expect(contents.books.ledger_entries.length).toBeGreaterThan(0);
  expect(await contentsAt(server)).toEqual({ ...contents, file: PDF });
  const { data } = await clientFor(server.url, client).get(`/sync/pull?since=${next_since}`);
  expect(data.full).toBe(true);
  expect(data.history).not.toBe(client.history);
});

test("nothing is overwritten, and nothing comes of a damaged backup or a mistyped folder", async () => {
  const [live, empty, file] = [await installationAt("live"), await installationAt("new"), join(folder, "backup")];
  await start(live);
  await backUp(live, file);
  await expect(backUp(live, file)).rejects.toThrow("already exists");
  await expect(backUp(empty, `${file}2`)).rejects.toThrow("no installation");
  await expect(restore(live, file)).rejects.toThrow("not empty");
  await truncate(file, (await readFile(file)).length - 200);
  await expect(restore(empty, file)).rejects.toThrow("not a whole backup");
  await writeFile(file, "Some other file");
  await expect(restore(empty, file)).rejects.toThrow("not a whole backup");
});

test("the server will not start on a database whose secret is gone", async () => {
  const live = await installationAt("live");
  await (await start(live)).close();
  await rm(join(live.dataDir, "secret"));
  await expect(start(live)).rejects.toThrow("not this database's");
});

if (process.env.TEST_DATABASE_SERVER) {
  test("a stopped SQLite installation moves onto MariaDB, and phones notice nothing", async () => {
    const moved = await installationAt("live");
    const onSqlite = { ...moved, databaseUrl: undefined };
    const { server, client, contents, contentsAt } = await inUse(onSqlite);
    const { next_since } = await client.pull();
    await expect(moveToMysql(moved)).rejects.toThrow("Stop the server");
    await server.close();
    await moveToMysql(moved);

    const after = await start(moved);
    expect(await contentsAt(after)).toEqual(contents);
    expect((await clientFor(after.url, client).pull(next_since)).changes).toEqual([]);
    await expect(start(onSqlite)).rejects.toThrow("was moved");
  });
}
