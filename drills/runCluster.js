// A cluster to try by hand, on loopback, until Ctrl+C. Nothing is kept.
import { startCluster } from "./support/cluster.js";
import { inScratchFolder } from "./support/processes.js";

await inScratchFolder(async (folder) => {
  console.log("Starting three MariaDB nodes and two API processes...");
  const { galera, apis } = await startCluster(folder);
  for (const { port, program } of galera.nodes) console.log(`Database node on port ${port}: process ${program.pid}`);
  for (const { url, pid } of apis) console.log(`API at ${url}/app/: process ${pid}`);
  for (const api of apis) api.follow();
  await new Promise((resolve) => ["SIGINT", "SIGTERM"].forEach((signal) => process.once(signal, resolve)));
});
