// AsyncStorage at its worst: writes land one key at a time, space runs out, large values cannot be read back,
// and the app can be killed between any two writes.

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

const sizeOf = (key, text) => (text === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(text));
const never = () => new Promise(() => {});

export function createPhoneStorage(entries = []) {
  const values = new Map(entries);
  const disk = {
    values,
    bytes: [...values].reduce((total, [key, text]) => total + sizeOf(key, text), 0),
    capacity: Infinity,
    largestValue: 0,
    reads: 0,
    writes: 0,
    bytesRead: 0,
    bytesWritten: 0,
    failsReads: false,
    /** The app dies instead of making the write after this many more. */
    killAfter: Infinity,
  };

  function write(key, text) {
    const growth = sizeOf(key, text) - sizeOf(key, values.get(key));
    if (growth > 0 && disk.bytes + growth > disk.capacity) throw new Error("database or disk is full");
    if (text === undefined) values.delete(key);
    else values.set(key, text);
    disk.bytes += growth;
    disk.writes += 1;
    disk.bytesWritten += sizeOf(key, text);
    disk.largestValue = Math.max(disk.largestValue, sizeOf("", text));
  }

  function read(key) {
    const size = sizeOf(key, values.get(key));
    if (disk.failsReads || size > ANDROID_READ_LIMIT) throw new Error("Row too big to fit into CursorWindow");
    disk.reads += 1;
    disk.bytesRead += size;
    return [key, values.get(key) ?? null];
  }

  /** One run of the app. Once it is dead its calls never return, as nothing runs in a killed process. */
  disk.launch = () => {
    async function writeAll(changes) {
      for (const [key, text] of changes) {
        if (!run.isDead && disk.killAfter-- <= 0) run.kill();
        if (run.isDead) return never();
        write(key, text);
      }
      return undefined;
    }
    const run = {
      isDead: false,
      kill() {
        run.isDead = true;
        disk.killAfter = Infinity;
      },
      multiGet: async (keys) => (run.isDead ? never() : keys.map(read)),
      multiSet: writeAll,
      multiRemove: (keys) => writeAll(keys.map((key) => [key, undefined])),
      getAllKeys: async () => [...values.keys()],
    };
    return run;
  };
  return disk;
}
