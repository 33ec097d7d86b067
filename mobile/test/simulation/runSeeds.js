import { startTestServer } from "../support/testServer.js";
import { simulate } from "./simulate.js";

// Seeds share a server for a while, each with CBOs of its own, since starting one takes longer than a seed.
const SEEDS_PER_SERVER = 10;

/** Runs `count` seeds from `from`, and gives the events in all. A failure names its seed. */
export async function runSeeds({ from, count, onSeed, ...options }) {
  const events = {};
  for (let first = from; first < from + count; first += SEEDS_PER_SERVER) {
    const server = await startTestServer({ onDisk: true });
    try {
      for (let seed = first; seed < Math.min(first + SEEDS_PER_SERVER, from + count); seed++) {
        const counts = await simulate(server, seed, options).catch((cause) => {
          throw new Error(
            `Seed ${seed} failed: ${cause.message}\nRepeat it: npm run simulate -- --from ${seed} --count 1`,
            { cause },
          );
        });
        for (const [name, times] of Object.entries(counts)) events[name] = (events[name] ?? 0) + times;
        onSeed?.(seed);
      }
    } finally {
      await server.stop();
    }
  }
  return events;
}
