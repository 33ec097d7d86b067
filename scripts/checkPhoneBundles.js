// Bundles the app for each phone and starts it in Node, to catch imports that only the browser or jest accepts.
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { announce, run } from "./lib/run.js";
import { startBundle } from "./lib/startBundle.js";

const READABLE_RELEASE = ["--entry-file", "index.js", "--dev", "false", "--minify", "false"];

const folder = await mkdtemp(join(tmpdir(), "phone-bundles-"));
try {
  for (const platform of ["android", "ios"]) {
    announce(`Checking the ${platform} bundle`);
    const file = join(folder, `${platform}.js`);
    await run("npx", ["expo", "export:embed", ...READABLE_RELEASE, "--platform", platform, "--bundle-output", file], {
      cwd: "mobile",
    });
    const { lazyImports } = startBundle(await readFile(file, "utf8"), platform);
    console.log(`It registers the app, and its ${lazyImports} lazy imports load.`);
  }
} finally {
  await rm(folder, { recursive: true, force: true });
}
