import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { ROOT } from "../../scripts/lib/run.js";

// Debian keeps mariadbd in /usr/sbin.
const PATH = [process.env.PATH, "/usr/sbin"].join(delimiter);
const running = new Set();

/** Starts a program, and keeps what it prints. */
export function launch(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, { cwd: ROOT, ...options, env: { ...process.env, PATH, ...env } });
  const program = {
    pid: child.pid,
    output: "",
    hasEnded: false,
    /** Shows what it has printed, and prints from now on. */
    follow() {
      process.stdout.write(program.output);
      child.stdout.on("data", (text) => process.stdout.write(text));
    },
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await program.ended;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (program.output += text));
  program.ended = once(child, "exit")
    .catch((error) => void (program.output += `${command} could not be run. Is it installed? (${error.code})`))
    .then((exit) => {
      program.hasEnded = true;
      running.delete(program);
      return exit?.[0];
    });
  running.add(program);
  return program;
}

/** Runs a program to its end, and gives what it printed. */
export async function complete(command, args, options) {
  const program = launch(command, args, options);
  if ((await program.ended) !== 0) throw new Error(`${command} failed:\n${program.output.slice(-4000)}`);
  return program.output;
}

/** Waits up to two minutes for `check` to give something, for as long as `program` runs. */
export async function waitFor(program, check) {
  for (const deadline = Date.now() + 120_000; Date.now() < deadline && !program.hasEnded; await pause(50)) {
    const found = await check();
    if (found) return found;
  }
  throw new Error(`Gave up waiting. The program printed:\n${program.output.slice(-4000)}`);
}

export async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Runs `work(folder)` in a temporary folder, then ends every program that was launched and removes the folder. */
export async function inScratchFolder(work) {
  const folder = await mkdtemp(join(tmpdir(), "coop-erp-"));
  try {
    return await work(folder);
  } finally {
    await Promise.all([...running].map((program) => program.stop("SIGKILL")));
    await rm(folder, { recursive: true, force: true });
  }
}

/** The real server in a process of its own, on loopback. */
export async function launchApi({ dataDir, databaseUrl = "", port = 0, command = "server/cli.js", cwd = ROOT, env }) {
  const settings = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, HOST: "127.0.0.1", PORT: port, ...env };
  const program = launch(process.execPath, [command, "start"], { cwd, env: settings });
  const [, url] = await waitFor(program, () => /Listening on (\S+)\n/.exec(program.output));
  return Object.assign(program, { url });
}
