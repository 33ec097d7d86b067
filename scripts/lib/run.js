// Uses Node's own modules only, since it runs before anything is installed.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "../..");

const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const announce = (step) => console.log(`\n== ${step}`);

/** Runs a command in view of the user, and throws if it fails. */
export async function run(command, args, { cwd = ".", env } = {}) {
  const child = spawn(command, args, {
    cwd: resolve(ROOT, cwd),
    env: { ...QUIET_EXPO, ...process.env, ...env },
    stdio: "inherit",
    // On Windows npm and npx are batch files.
    shell: process.platform === "win32",
  });
  const [status] = await once(child, "exit");
  if (status !== 0) throw new Error(`"${command} ${args.join(" ")}" failed`);
}
