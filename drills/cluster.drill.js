// 200 devices on two API processes and three database nodes, of which one of each is killed.
import assert from "node:assert/strict";
import { join } from "node:path";
import { startCluster } from "./support/cluster.js";
import { createFleet } from "./support/fleet.js";

const DEVICES = 200;

export async function drill(folder) {
  const { galera, apis } = await startCluster(folder);
  const installation = { dataDir: join(folder, "data"), databaseUrl: galera.urlFrom(0) };
  let urls = apis.map(({ url }) => url);
  const fleet = await createFleet(installation, () => urls, { size: DEVICES, paceMs: 1500 });
  await fleet.until("meetings", 2 * DEVICES);

  console.log("Killing the first API process");
  await apis[0].stop("SIGKILL");
  await fleet.until("unreachable", 20);
  // As a proxy would, once its health check fails.
  urls = [apis[1].url];
  await fleet.until("meetings", DEVICES);

  console.log("Killing the database node that the second is using");
  await galera.nodes[1].program.stop("SIGKILL");
  await fleet.until("meetings", 2 * DEVICES);
  assert.equal(await galera.sizeAt(galera.nodes[2]), 2);
  return fleet.finish();
}
