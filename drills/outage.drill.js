// MariaDB is killed under a running server, and comes back.
import assert from "node:assert/strict";
import { join } from "node:path";
import { call } from "../server/test/support/client.js";
import { createDatabase } from "../server/test/support/database.js";
import { createFleet } from "./support/fleet.js";
import { startMariadb } from "./support/mariadb.js";
import { launchApi } from "./support/processes.js";

export async function drill(folder) {
  const mariadb = await startMariadb(join(folder, "mariadb"));
  const installation = { dataDir: join(folder, "data"), databaseUrl: await createDatabase(mariadb.url, "erp") };
  const api = await launchApi(installation);
  const fleet = await createFleet(installation, () => [api.url], { size: 8, paceMs: 100 });
  for (let round = 0; round < 3; round += 1) {
    await fleet.until("files", 8);
    await mariadb.stop("SIGKILL");
    await fleet.until("unavailable", 20);
    assert.equal((await call(api.url, "GET", "/health")).status, 503);
    await mariadb.start();
  }
  await fleet.until("files", 8);
  assert.equal(fleet.tally.unreachable, 0, "Every request is answered");
  return fleet.finish();
}
