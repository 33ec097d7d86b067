import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { buildAssets } from "./buildAssets.js";
import { announce, ROOT, run } from "./run.js";

const SOURCES = ["domain/src", "mobile", "scripts"];
const NOT_SOURCES = new Set(["node_modules", "dist", "generated", "test", ".expo", "android", "ios"]);
const OUTPUT = join(ROOT, "mobile/dist");
const STAMP = join(OUTPUT, ".sources");

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCES.has(entry.name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name)));

function hashSources() {
  const hash = createHash("sha256");
  for (const file of [join(ROOT, "package-lock.json"), ...SOURCES.flatMap((folder) => filesIn(join(ROOT, folder)))]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Builds the browser app into mobile/dist, unless it is already built from these sources. */
export async function buildApp() {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === sources) return;
  announce("Building the app. The first time takes about a minute.");
  await buildAssets();
  await run("npx", ["expo", "export", "--platform", "web"], { cwd: "mobile" });
  // Imported late: its packages may have only just been installed.
  const { addOfflineShell } = await import("./offlineShell.js");
  await addOfflineShell(OUTPUT);
  writeFileSync(STAMP, sources);
}
