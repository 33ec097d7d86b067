// npm run simulate -- [--from 1] [--count 1000] [--no-replay-protection]
import { parseArgs } from "node:util";
import { runSeeds } from "./runSeeds.js";

const { values } = parseArgs({
  options: {
    from: { type: "string", default: "1" },
    count: { type: "string", default: "1000" },
    "no-replay-protection": { type: "boolean" },
  },
});
const [from, count] = [Number(values.from), Number(values.count)];
if (![from, count].every((number) => Number.isInteger(number) && number > 0)) {
  console.error("--from and --count take whole numbers above zero.");
  process.exit(2);
}

const events = await runSeeds({
  from,
  count,
  replayProtection: !values["no-replay-protection"],
  onSeed: (seed) => seed % 50 === 0 && console.log(`Seed ${seed} passed.`),
});
console.table(events);
console.log(`All ${count} seeds passed.`);
