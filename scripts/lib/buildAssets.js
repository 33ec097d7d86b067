import { mkdir, readdir } from "node:fs/promises";
import { join } from "node:path";
import { ROOT } from "./run.js";

/** Each file in scripts/assets exports `writeAssets(folder)`, which makes the app's bundled files from packages. */
export async function buildAssets() {
  const folder = join(ROOT, "mobile/generated");
  await mkdir(folder, { recursive: true });
  for (const step of await readdir(join(ROOT, "scripts/assets"))) {
    const { writeAssets } = await import(`../assets/${step}`);
    await writeAssets(folder);
  }
}
