import { copyFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";

const require = createRequire(import.meta.url);

/** Skia's browser build, served with the app and not from a CDN. */
export const writeAssets = (folder) =>
  copyFile(require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"), join(folder, "canvaskit.wasm"));
