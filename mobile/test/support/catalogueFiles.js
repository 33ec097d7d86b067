import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** What the bundler finds for `i18n/catalogues.js`. */
export const readCatalogues = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => path.endsWith(".json"))
    .map((path) => ({ language: path.slice(0, 2), words: JSON.parse(readFileSync(join(folder, path), "utf8")) }));
