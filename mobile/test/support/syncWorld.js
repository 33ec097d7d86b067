// A real server for each test, and phones that talk to it.
import { afterEach, beforeEach } from "vitest";
import { signInByApi } from "../../../e2e/support/api.js";
import { PHONES } from "../../../e2e/support/server.js";
import { createPhone } from "./phone.js";
import { saveGroup } from "./scenes.js";
import { startTestServer } from "./testServer.js";

export { PHONES };

export function worldForEachTest(options) {
  const world = {
    phone: async (number = PHONES.trainee) => (await createPhone(world.server)).signIn(number),
    api: (number = PHONES.supervisor) => signInByApi(world.server, number),
    rows: async (table) => (await world.api()).rows(table),

    /** A trainee's phone and her supervisor's, both holding one synced SHG. */
    async sharedGroup() {
      const [hers, theirs] = [await world.phone(), await world.phone(PHONES.supervisor)];
      const group = await saveGroup(hers);
      await hers.sync();
      await theirs.device.download([group.cbo.id]);
      return { hers, theirs, group, ...group };
    },
  };
  beforeEach(async () => void (world.server = await startTestServer(options)));
  afterEach(() => world.server.stop());
  return world;
}

export const statesOf = async (phone) => (await phone.ops()).map((op) => (op.refused ? "refused" : op.state));

/** A network that lets the server handle the next request to `path`, and then does `after` in place of replying. */
export function afterServer(path, after) {
  let isUsed = false;
  return async (config, send) => {
    const reply = await send();
    if (isUsed || !config.url.endsWith(path)) return reply;
    isUsed = true;
    await after(config);
    return reply;
  };
}
