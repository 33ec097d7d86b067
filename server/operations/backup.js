// A backup is a gzipped tar of manifest.json, the secret, documents/, and tables/NAME.jsonl with a page of rows a line.
import { createWriteStream, existsSync } from "node:fs";
import { copyFile, link, mkdir, mkdtemp, readdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { pipeline } from "node:stream/promises";
import * as tar from "tar";
import { secretFileIn } from "../config/secret.js";
import { inSnapshot, lastMigration, listTables, pagesOf } from "../repos/tables.repo.js";
import { SetupError } from "../utils/setupError.js";
import { withInstallation } from "./installation.js";

export const BACKUP_FORMAT = 1;

/** Stored files never change, so a second name for each keeps it safe from a delete while the backup is written. */
async function pinDocuments(dataDir, staging) {
  const root = join(dataDir, "documents");
  if (!existsSync(root)) return;
  for (const entry of await readdir(root, { recursive: true, withFileTypes: true })) {
    const name = relative(root, join(entry.parentPath, entry.name));
    if (!entry.isFile() || name.startsWith("incoming")) continue;
    const pinned = join(staging, "documents", name);
    await mkdir(dirname(pinned), { recursive: true });
    await link(join(root, name), pinned).catch((error) => {
      if (error.code !== "EEXIST" && error.code !== "ENOENT") throw error;
    });
  }
}

async function dumpTables(db, staging) {
  const tables = await listTables(db);
  await mkdir(join(staging, "tables"));
  await inSnapshot(db, async (transaction) => {
    for (const table of tables) {
      table.rows = 0;
      async function* lines() {
        for await (const rows of pagesOf(db, table, transaction)) {
          table.rows += rows.length;
          yield `${JSON.stringify(rows)}\n`;
        }
      }
      await pipeline(lines, createWriteStream(join(staging, "tables", `${table.name}.jsonl`)));
    }
  });
  return tables;
}

/** Writes the installation as it stood at one moment to `file`. The server may be running. */
export const backUp = (options, file) =>
  withInstallation(options, async (db) => {
    if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
    const { dataDir } = options;
    const [staging, unfinished] = [await mkdtemp(join(dataDir, "backup-")), `${file}.unfinished`];
    try {
      // Before and after: a file may be deleted, or uploaded, just as the snapshot is taken.
      await pinDocuments(dataDir, staging);
      const tables = await dumpTables(db, staging);
      await pinDocuments(dataDir, staging);
      await copyFile(secretFileIn(dataDir), secretFileIn(staging));
      const manifest = { format: BACKUP_FORMAT, made_at: new Date(), migration: await lastMigration(db), tables };
      await writeFile(join(staging, "manifest.json"), JSON.stringify(manifest, null, 2));
      const archive = tar.create({ cwd: staging, gzip: true, portable: true, strict: true }, await readdir(staging));
      await pipeline(archive, createWriteStream(unfinished, { mode: 0o600, flush: true }));
      await rename(unfinished, file);
    } finally {
      await rm(staging, { recursive: true });
      await rm(unfinished, { force: true });
    }
  });
