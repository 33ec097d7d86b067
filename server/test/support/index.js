import { startServer } from "../../startServer.js";
import { testDatabaseUrl } from "./database.js";
import { call, signIn } from "./client.js";

export * from "./client.js";

/** The stand-in, unless `options` say otherwise, with `signIn(phone)`, `newTrainee()`, `call` and what it `logged`. */
export async function startTestServer(options) {
  const logged = [];
  const databaseUrl = await testDatabaseUrl(options?.dataDir);
  const server = await startServer({ standIn: true, databaseUrl, log: (line) => logged.push(line), ...options });
  let trainees = 0;
  return {
    ...server,
    logged,
    call: (method, path, request) => call(server.url, method, path, request),
    signIn: (phone, code) => signIn(server.url, phone, code),
    newTrainee: () => signIn(server.url, String(9_100_000_000 + ++trainees)),
  };
}
