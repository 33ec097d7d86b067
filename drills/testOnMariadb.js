// Runs the server's tests, or those named, on a private MariaDB.
import { join } from "node:path";
import { run } from "../scripts/lib/run.js";
import { startMariadb } from "./support/mariadb.js";
import { inScratchFolder } from "./support/processes.js";

const args = process.argv.length > 2 ? process.argv.slice(2) : ["server/test"];

await inScratchFolder(async (folder) => {
  const { url } = await startMariadb(join(folder, "mariadb"));
  await run("npx", ["vitest", "run", ...args], { env: { TEST_DATABASE_SERVER: url } });
});
