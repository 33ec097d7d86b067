// Runs the server as users do: in a process of its own.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { ROOT } from "../../scripts/lib/run.js";

export const PHONES = {
  admin: "9000000001",
  supervisor: "9000000002",
  otherSupervisor: "9000000003",
  trainee: "9000000011",
  otherTrainee: "9000000012",
};

async function launch(script, env) {
  const child = spawn(process.execPath, [script], {
    cwd: ROOT,
    env: { ...process.env, DATABASE_URL: "", HOST: "127.0.0.1", PORT: "0", ...env },
  });
  let output = "";
  const closed = once(child, "close");
  const url = await new Promise((resolve, reject) => {
    const read = (text) => {
      output += text;
      const address = /Listening on (http:\/\/[\d.:]+)/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.setEncoding("utf8").on("data", read);
    child.stderr.setEncoding("utf8").on("data", read);
    closed.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop() {
      child.kill();
      await closed;
    },
  };
}

export const launchStandIn = async () => ({ ...(await launch("server/standIn.js")), codeFor: () => "123456" });

/** The real server on a data folder. Its sample accounts' codes are read off its terminal. */
export async function launchServer(dataDir, port = 0) {
  const server = await launch("server/server.js", { DATA_DIR: dataDir, PORT: String(port) });
  const codeFor = (phone) => [...server.output().matchAll(new RegExp(`${phone}.*\\b(\\d{6})\\b`, "g"))].at(-1)?.[1];
  return { ...server, codeFor };
}
