// Puts in place what a command needs: `node scripts/prepare.js [assets] [app] [browser]`. Packages always come first.
import { installBrowser } from "./lib/browser.js";
import { buildApp } from "./lib/buildApp.js";
import { buildAssets } from "./lib/buildAssets.js";
import { installPackages } from "./lib/installPackages.js";

const STEPS = { assets: buildAssets, app: buildApp, browser: installBrowser };

await installPackages();
for (const name of process.argv.slice(2)) await STEPS[name]();
