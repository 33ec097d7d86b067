// One account's document files on this device. A file is `own` (captured here), a `copy` (downloaded) or a `thumb`.
// An own file that the server is not known to hold has a small `entry` beside it.
import { oneAtATime, refusal } from "@cooperative-erp/domain";

const SHAPES = ["own", "copy", "thumb", "entry"];

const idOf = (name) => name.split(".")[0];

/** `files` is a file store. `onChange` follows every change. */
export async function openShelf({ files, onChange }) {
  const names = new Set(await files.names());
  const entries = new Map();
  const inTurn = oneAtATime();
  let changes = 0;
  const changed = () => (changes++, onChange());
  const has = (id, shape) => names.has(`${id}.${shape}`);

  for (const name of [...names].filter((candidate) => candidate.endsWith(".entry"))) {
    entries.set(idOf(name), JSON.parse(new TextDecoder().decode(await files.read(name))));
  }

  async function put(id, shape, bytes) {
    try {
      await files.write(`${id}.${shape}`, bytes);
    } catch {
      throw refusal("FILE_NOT_KEPT");
    }
    names.add(`${id}.${shape}`);
    changed();
  }

  async function remove(id, shapes) {
    for (const shape of shapes.filter((candidate) => has(id, candidate))) {
      await files.remove(`${id}.${shape}`);
      names.delete(`${id}.${shape}`);
    }
    if (shapes.includes("entry")) entries.delete(id);
    changed();
  }

  /** Merges `patch` into the file's entry: storage first, and memory after. */
  const note = (id, patch) =>
    inTurn(async () => {
      const entry = { ...entries.get(id), ...patch };
      await put(id, "entry", new TextEncoder().encode(JSON.stringify(entry)));
      entries.set(id, entry);
      changed();
    });

  return {
    has,
    note,
    put,
    changes: () => changes,
    holds: (id) => has(id, "own") || has(id, "copy"),
    ids: () => [...new Set([...names].map(idOf))],
    entry: (id) => entries.get(id),
    unsentIds: () => [...entries.keys()],
    read: (id) => files.read(`${id}.${has(id, "own") ? "own" : "copy"}`),
    readThumbnail: (id) => files.read(`${id}.thumb`),
    formPart: (id, mime) => files.formPart(`${id}.own`, mime),
    markSent: (id) => inTurn(() => remove(id, ["entry"])),
    /** Frees the file's space. Its thumbnail stays. */
    release: (id) => inTurn(() => remove(id, ["own", "copy", "entry"])),
    drop: (id) => inTurn(() => remove(id, SHAPES)),
  };
}
