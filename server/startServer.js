import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6 } from "node:net";
import { createApp } from "./app.js";
import { openContext } from "./context.js";
import { seedFirstStart } from "./seeders/firstStart.seeder.js";
import { assertOwnSecret } from "./services/secretCheck.service.js";
import { startFileChores } from "./services/fileChores.service.js";
import { keepPurgingResets } from "./services/resets.service.js";

// Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
const KEEP_ALIVE_MS = 75_000;
const SHUTDOWN_GRACE_MS = 10_000;

/** Migrates, seeds an empty database and listens. See DEFAULTS in config/config.js for the options. */
export async function startServer(options) {
  const ctx = await openContext(options);
  const { host, port } = ctx.config;
  const app = createApp(ctx);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  try {
    await seedFirstStart(ctx);
    await assertOwnSecret(ctx);
    await once(server.listen(port, host), "listening");
  } catch (error) {
    await ctx.db.close();
    throw error;
  }

  ctx.fileChores = startFileChores(ctx);

  const stopPurging = keepPurgingResets(ctx);

  /** Lets requests under way finish, then closes the database. */
  async function close() {
    const idleSweep = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await once(server.close(), "close");
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await stopPurging();
    await ctx.fileChores.stop();
    await ctx.db.close();
  }

  let closing;
  return {
    app,
    ctx,
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
    close: () => (closing ??= close()),
  };
}
