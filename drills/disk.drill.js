// A disk that takes no more, made by capping the size of the server's files (Linux's prlimit), and then has room again.
import assert from "node:assert/strict";
import { createFleet } from "./support/fleet.js";
import { complete, launchApi } from "./support/processes.js";

export async function drill(dataDir) {
  const api = await launchApi({ dataDir });
  const capFiles = (bytes) => complete("prlimit", [`--pid=${api.pid}`, `--fsize=${bytes}:`]);
  const fleet = await createFleet({ dataDir }, () => [api.url], { size: 8, paceMs: 50 });
  for (let round = 0; round < 3; round += 1) {
    await fleet.until("files", 8);
    await capFiles(4096);
    await fleet.until("unavailable", 40);
    await capFiles("unlimited");
  }
  await fleet.until("files", 8);
  assert.equal(fleet.tally.unreachable, 0, "Every request is answered");
  return fleet.finish();
}
