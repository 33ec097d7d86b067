// kill -9, fifty times, while devices push and upload.
import { randomInt } from "node:crypto";
import { createFleet } from "./support/fleet.js";
import { launchApi } from "./support/processes.js";

const KILLS = 50;

export async function drill(dataDir) {
  let api = await launchApi({ dataDir });
  const port = new URL(api.url).port;
  const fleet = await createFleet({ dataDir }, () => [api.url], { size: 8, paceMs: 50 });
  for (let kill = 0; kill < KILLS; kill += 1) {
    await fleet.until("meetings", randomInt(1, 20));
    await api.stop("SIGKILL");
    api = await launchApi({ dataDir, port });
  }
  return `after ${KILLS} kills, ${await fleet.finish()}`;
}
