import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { generateSW, getManifest } from "workbox-build";

// The chart and face engines. They are fetched after the app, which can then reload offline without waiting for them.
const LARGE_FILES = "assets/**/*.{wasm,bin}";

/** Adds the service worker that lets the browser build start with no network. */
export async function addOfflineShell(folder) {
  const page = join(folder, "index.html");
  const html = await readFile(page, "utf8");
  await writeFile(page, html.replace("</body>", '<script type="module" src="/app/offline.js"></script></body>'));

  const files = { globDirectory: folder, maximumFileSizeToCacheInBytes: 32 * 1024 * 1024 };
  const { manifestEntries } = await getManifest({ ...files, globPatterns: [LARGE_FILES], globIgnores: [] });
  await writeFile(join(folder, "large-files.json"), JSON.stringify(manifestEntries.map((entry) => entry.url)));

  await generateSW({
    ...files,
    globPatterns: ["**/*"],
    globIgnores: [LARGE_FILES, "metadata.json"],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: join(folder, "sw.js"),
    navigateFallback: "index.html",
    runtimeCaching: [
      {
        urlPattern: /\/app\/assets\/.+\.(?:wasm|bin)$/,
        handler: "CacheFirst",
        options: { cacheName: "large-files", expiration: { maxEntries: manifestEntries.length + 1 } },
      },
    ],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
}
