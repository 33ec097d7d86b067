// Document files on disk, as <block>/<epoch>/<checksum>. A reset starts a new epoch, so it need not move a file.
import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const unlessMissing = (work) => work.catch((error) => (error.code === "ENOENT" ? undefined : Promise.reject(error)));

async function flush(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export function diskFiles(root) {
  const incoming = join(root, "incoming");
  const pathOf = (names) => join(root, ...names.map(String));

  async function settle(temporary, names) {
    const path = pathOf(names);
    const madeFolders = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await rename(temporary, path);
    // A name lasts through a power cut only once its folder is flushed. Windows has no such call.
    if (process.platform === "win32") return;
    const depths = madeFolders ? [...names.keys()] : [names.length - 1];
    for (const depth of depths) await flush(pathOf(names.slice(0, depth)), "r");
  }

  return {
    /** Writes `chunks` to disk under no name yet. Follow with `keepAs(names)`, and in any case with `discard()`. */
    async receive(chunks) {
      await mkdir(incoming, { recursive: true, mode: 0o700 });
      const temporary = join(incoming, randomUUID());
      const discard = () => rm(temporary, { force: true });
      try {
        await pipeline(chunks, createWriteStream(temporary, { mode: 0o600 }));
        await flush(temporary, "r+");
      } catch (error) {
        await discard();
        throw error;
      }
      // On a cluster a transaction may be run again, and ask twice.
      let settling;
      return { keepAs: (names) => (settling ??= settle(temporary, names)), discard };
    },
    /** A stream of the file, or undefined. */
    read: async (names) => (await unlessMissing(open(pathOf(names))))?.createReadStream(),
    list: async (names) => (await unlessMissing(readdir(pathOf(names)))) ?? [],
    /** Removes a file, or a folder with all in it. */
    remove: (names) => rm(pathOf(names), { recursive: true, force: true }),
    /** Clears what a crash left half received. Another process may be writing the recent ones. */
    async clearAbandoned() {
      for (const name of (await unlessMissing(readdir(incoming))) ?? []) {
        const found = await unlessMissing(stat(join(incoming, name)));
        if (Date.now() - found?.mtimeMs > ABANDONED_AFTER_MS) await rm(join(incoming, name), { force: true });
      }
    },
  };
}
