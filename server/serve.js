// Runs the server as a process: says how to sign in, and stops cleanly when told to.
import { ConnectionError } from "sequelize";
import { STAND_IN_CODE } from "./services/standIn.service.js";
import { listUsers } from "./services/users.service.js";
import { startServer } from "./startServer.js";
import { SetupError } from "./utils/setupError.js";

async function printWelcome({ ctx, url }) {
  const samples = await listUsers(ctx, { sample: true, active: true });
  const codeAdvice = ctx.config.standIn
    ? `Any other number is a new trainee. The code is always ${STAND_IN_CODE}, and nothing is kept.`
    : "Ask for a code on the sign-in screen. Those of admins and sample accounts appear here.";
  console.log(
    [
      ...(ctx.config.dataDir ? [`Data is kept in ${ctx.config.dataDir}`] : []),
      `Open ${url}/app/ and sign in with a mobile number:`,
      ...samples.map(({ phone, name }) => `  ${phone}  ${name}`),
      codeAdvice,
      `Listening on ${url}`,
    ].join("\n"),
  );
}

export async function serve(options, start = startServer) {
  const server = await start(options);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.close);
  await printWelcome(server);
  return server;
}

function adviceFor(error) {
  if (error instanceof SetupError) return error.message;
  if (error instanceof ConnectionError) return `Cannot open the database: ${error.message}`;
  if (error.code === "EADDRINUSE") return `Port ${error.port} is in use. Stop what uses it, or set PORT to another.`;
  return error.syscall ? error.message : error.stack;
}

/** Runs a command, ending with a plain message and a failing exit code if it cannot be done. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(adviceFor(error));
    process.exitCode = 1;
  }
}
