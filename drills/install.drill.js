// Installs the committed project elsewhere, from a git URL and from its tarball, and starts each. It takes minutes.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { ROOT } from "../scripts/lib/run.js";
import { call } from "../server/test/support/client.js";
import { complete, launchApi } from "./support/processes.js";

async function tryInstalled(home, source) {
  await mkdir(home);
  await writeFile(join(home, "package.json"), JSON.stringify({ private: true }));
  await complete("npm", ["install", source], { cwd: home, env: { JOBS: "max" } });
  const command = join(home, "node_modules/.bin/coop-erp");
  const api = await launchApi({ command, cwd: home, dataDir: "", env: { HOME: home } });
  const page = (await call(api.url, "GET", "/app/")).body.toString();
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
  for (const path of ["/health", "/docs/openapi.json", script]) {
    assert.equal((await call(api.url, "GET", path)).status, 200, path);
  }
  assert.ok(existsSync(join(home, ".coop-erp/erp.sqlite")), "Data is kept outside the package");
  await complete(command, ["backup", "first.backup"], {
    cwd: home,
    env: { HOME: home, DATA_DIR: "", DATABASE_URL: "" },
  });
  await api.stop();
  console.log(`Installed from ${source}`);
}

async function fromTarball(folder) {
  await complete("npm", ["pack", "--pack-destination", folder]);
  const tarball = (await readdir(folder)).find((name) => name.endsWith(".tgz"));
  await tryInstalled(join(folder, "from-tarball"), join(folder, tarball));
}

export async function drill(folder) {
  await fromTarball(folder);
  await tryInstalled(join(folder, "from-git"), `git+${pathToFileURL(ROOT)}`);
  return "both installs serve the API and the app, and keep their data in the home folder.";
}
