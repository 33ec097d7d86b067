// npm runs this before it packs the project, for a tarball or from a git URL, and also after any install in a checkout.
// Only a package needs the app built.
import { realpathSync } from "node:fs";
import { ROOT, run } from "./lib/run.js";

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isPacking = command === "pack" || command === "publish" || !realpathSync(startedIn).startsWith(ROOT);

if (isPacking) await run("node", ["scripts/prepare.js", "app"]);
