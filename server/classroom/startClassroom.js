import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:https";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { startServer } from "../startServer.js";
import { SetupError } from "../utils/setupError.js";
import { outwardAddresses, roomAddresses } from "./addresses.js";
import { certifyAddresses } from "./certificates.js";

export const EVERY_NETWORK = "0.0.0.0";

/** The usual server, with an HTTPS port beside it. `tls` is `{ certFile, keyFile, name }`, or none to make its own. */
export async function startClassroom({ httpsPort, tls, ...options }) {
  const addresses = roomAddresses(
    options.host === EVERY_NETWORK ? outwardAddresses(networkInterfaces()) : [options.host],
  );
  if (addresses.length === 0) {
    throw new SetupError("This computer has no address on a private network. Join the room's Wi-Fi, then try again.");
  }
  const { key, cert, authority } = tls
    ? { key: await readFile(tls.keyFile), cert: await readFile(tls.certFile) }
    : await certifyAddresses(addresses, path.join(options.dataDir, "classroom", "authority.pem"));
  let secure;
  try {
    secure = createServer({ key, cert });
  } catch (error) {
    throw new SetupError(`TLS_CERT and TLS_KEY must be a matching pair of PEM files: ${error.message}`);
  }

  const server = await startServer(options);
  await once(secure.on("request", server.app).listen(httpsPort, options.host), "listening").catch(async (error) => {
    await server.close();
    throw error;
  });
  const serverUrl = `http://${addresses[0]}:${new URL(server.url).port}`;
  const appUrl = `https://${tls?.name ?? addresses[0]}:${secure.address().port}/app/`;
  server.ctx.room = { serverUrl, appUrl, joinUrl: `${serverUrl}/join`, authority, otherAddresses: addresses.slice(1) };

  async function close() {
    secure.close();
    await server.close();
    secure.closeAllConnections();
  }
  return { ...server, url: serverUrl, close };
}
