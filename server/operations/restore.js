import { randomUUID } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import * as tar from "tar";
import { migrate } from "../config/migrate.js";
import { secretFileIn } from "../config/secret.js";
import { GLOBAL, updateBlock } from "../repos/blocks.repo.js";
import { putColumns } from "../repos/bulk.repo.js";
import { deleteCodes } from "../repos/signIn.repo.js";
import { listTables } from "../repos/tables.repo.js";
import { SetupError } from "../utils/setupError.js";
import { BACKUP_FORMAT } from "./backup.js";
import { assertEmpty, withDatabase } from "./installation.js";

const damaged = (cause) => new SetupError(`That file is not a whole backup: ${cause}`);

async function unpack(file, staging) {
  const isPlain = (_path, entry) => entry.type === "File" || entry.type === "Directory";
  try {
    // Otherwise files would still be appearing after a failure, while the folder is being cleared.
    tar.extract({ file, cwd: staging, sync: true, strict: true, preserveOwner: false, filter: isPlain });
  } catch (error) {
    throw error.syscall ? error : damaged(error.message);
  }
  const manifestFile = join(staging, "manifest.json");
  if (![manifestFile, secretFileIn(staging)].every(existsSync)) throw damaged("its manifest or secret is missing.");
  const manifest = JSON.parse(await readFile(manifestFile, "utf8"));
  if (manifest.format !== BACKUP_FORMAT) throw new SetupError("That backup was written by a newer release.");
  return manifest;
}

async function loadTables(db, manifest, staging) {
  await migrate(db, manifest.migration);
  const tables = await listTables(db);
  await db.transact(async (transaction) => {
    for (const { name, columns } of tables) {
      let count = 0;
      for await (const line of createInterface({ input: createReadStream(join(staging, "tables", `${name}.jsonl`)) })) {
        const rows = JSON.parse(line);
        await putColumns(db, name, columns, rows, transaction);
        count += rows.length;
      }
      if (count !== manifest.tables.find((table) => table.name === name).rows) throw damaged(`${name} is cut short.`);
    }
    // Phones that see a new history id send again what the backup lacks.
    await updateBlock(db, GLOBAL, { history: randomUUID() }, transaction);
    // These may have been used since.
    await deleteCodes(db, {}, transaction);
  });
  await migrate(db);
}

/** Restores into an empty folder, and onto either kind of database whichever the backup came from. */
export async function restore(options, file) {
  const { dataDir } = options;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await readdir(dataDir)).some((name) => name !== "lost+found")) {
    throw new SetupError(`${dataDir} is not empty. Move it aside, or set DATA_DIR to a new folder.`);
  }
  const staging = await mkdtemp(join(dataDir, "restore-"));
  try {
    const manifest = await unpack(file, staging);
    await withDatabase(options, async (db) => {
      await assertEmpty(db);
      await loadTables(db, manifest, staging);
    });
    // The secret goes last: without it the server refuses to start on a half-restored folder.
    for (const name of ["documents", "secret"]) {
      if (existsSync(join(staging, name))) await rename(join(staging, name), join(dataDir, name));
    }
    return manifest;
  } finally {
    await rm(staging, { recursive: true });
  }
}
