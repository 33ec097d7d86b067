import { join } from "node:path";
import { startGalera } from "./mariadb.js";
import { launchApi } from "./processes.js";

/** Two API processes that share one data folder, each preferring a different node of a three-node Galera cluster. */
export async function startCluster(folder) {
  const galera = await startGalera(folder);
  const launchOn = (node) => launchApi({ dataDir: join(folder, "data"), databaseUrl: galera.urlFrom(node) });
  // One after the other: the first runs the migrations.
  return { galera, apis: [await launchOn(0), await launchOn(1)] };
}
