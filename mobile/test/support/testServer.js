// The real server in this process, with the stand-in's sign-in. On disk it can be restarted and put back in time.
import { randomUUID } from "node:crypto";
import { copyFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sqliteFileIn } from "../../../server/config/database.js";
import { GLOBAL, updateBlock } from "../../../server/repos/blocks.repo.js";
import { startServer } from "../../../server/startServer.js";

export async function startTestServer({ onDisk } = {}) {
  const dataDir = onDisk ? await mkdtemp(join(tmpdir(), "coop-erp-")) : undefined;
  const start = () => startServer({ standIn: true, dataDir, requestsPerMinute: 1e6 });
  let running = await start();

  async function restart(whileStopped) {
    await running.close();
    await whileStopped?.();
    running = await start();
  }

  return {
    /** Changes at a restart, so that no client is left holding a closed connection. */
    get url() {
      return running.url;
    },
    get ctx() {
      return running.ctx;
    },
    codeFor: () => "123456",
    restart,
    async backUp() {
      const file = join(dataDir, randomUUID());
      await running.ctx.db.sequelize.query("VACUUM INTO :file", { replacements: { file } });
      return file;
    },
    async restore(file) {
      await restart(() => copyFile(file, sqliteFileIn(dataDir)));
      await updateBlock(running.ctx.db, GLOBAL, { history: randomUUID() });
    },
    async stop() {
      await running.close();
      if (dataDir) await rm(dataDir, { recursive: true });
    },
  };
}
