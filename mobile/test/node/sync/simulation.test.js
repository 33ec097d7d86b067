import { expect, test } from "vitest";
import { runSeeds } from "../../simulation/runSeeds.js";

const SLOW_MACHINE_MS = 180_000;

test(
  "five phones agree with the server, and nothing saved is lost or doubled",
  { timeout: SLOW_MACHINE_MS },
  async () => {
    const events = await runSeeds({ from: 1, count: 8 });
    expect(Object.keys(events)).toEqual(
      expect.arrayContaining(["save done", "save refused", "killed", "conflict done"]),
    );
  },
);

test("without replay protection the simulation fails, and names its seed", { timeout: SLOW_MACHINE_MS }, async () => {
  await expect(runSeeds({ from: 1, count: 20, replayProtection: false })).rejects.toThrow(
    /^Seed \d+ failed: A phone is in conflict with its own work/,
  );
});
