import { defineConfig } from "@playwright/test";
import { browserPath } from "./scripts/lib/browser.js";

export const launchOptions = {
  executablePath: browserPath(),
  args: ["--disable-gpu", "--disable-quic", "--use-fake-device-for-media-stream"],
};

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
