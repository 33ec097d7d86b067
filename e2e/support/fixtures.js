import { test as base, expect } from "@playwright/test";
import { signInByApi } from "./api.js";
import { openDevice } from "./device.js";
import { launchStandIn } from "./server.js";

export { expect };
export { goOffline, goOnline, LAPTOP_SCREEN, PHONE_SCREEN, signIn } from "./device.js";
export { PHONES } from "./server.js";

export const test = base.extend({
  /** A new stand-in for each test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const server = await launchStandIn();
    await use(server);
    await server.stop();
  },

  /** `await api(phone)`: that user's HTTP client. */
  api: ({ server }, use) => use((phone) => signInByApi(server, phone)),

  /** `await device(phone, options)`: a signed-in page. An uncaught error on any page fails the test. */
  device: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (phone, options) => {
      const page = await openDevice(browser, server, phone, options);
      contexts.push(page.context().on("weberror", (crash) => crashes.push(crash.error().stack)));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
