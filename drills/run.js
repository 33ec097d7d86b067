// Runs the drills that are named. Each exports `drill(folder)`, which throws if a promise was broken.
import { readdirSync } from "node:fs";
import { inScratchFolder } from "./support/processes.js";

const SUFFIX = ".drill.js";
const known = readdirSync(import.meta.dirname)
  .filter((file) => file.endsWith(SUFFIX))
  .map((file) => file.slice(0, -SUFFIX.length));
const names = process.argv.slice(2);

if (names.length === 0 || !names.every((name) => known.includes(name))) {
  console.error(`Usage: npm run drill -- ${known.join(" | ")}`);
  process.exitCode = 1;
} else {
  for (const name of names) {
    console.log(`Running the ${name} drill...`);
    const { drill } = await import(`./${name}${SUFFIX}`);
    console.log(`Passed: ${await inScratchFolder(drill)}`);
  }
}
