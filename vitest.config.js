import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["domain/test/**/*.test.js", "server/test/**/*.test.js", "mobile/test/node/**/*.test.js"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
