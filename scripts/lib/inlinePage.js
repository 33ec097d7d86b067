// Builds a page that the app runs in a WebView or a sandboxed frame: one file, cut off from the network.
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  "img-src data: blob:",
  "font-src data:",
].join("; ");

/** The path of a file in `mobile/pages`. */
export const pageSource = (name) => fileURLToPath(new URL(`../../mobile/pages/${name}`, import.meta.url));

/** The path of a file in one of the app's dependencies. */
export const packageFile = (name) => createRequire(pageSource("bridge.js")).resolve(name);

// Either sequence would change where the HTML parser ends the script.
const asModule = async (path) =>
  `<script type="module">${(await readFile(path, "utf8")).replace(/<(?=\/script|!--)/gi, "\\x3C")}</script>`;

const asData = async (path) =>
  `<script type="text/plain" id="${basename(path)}">${await readFile(path, "base64")}</script>`;

/** `scripts` run in order as modules, after the bridge. Each of `files` is base64 in an element with its name as id. */
export async function inlinePage({ title, body = "", scripts, files = [] }) {
  const parts = await Promise.all([...files.map(asData), ...[pageSource("bridge.js"), ...scripts].map(asModule)]);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
</head>
<body>${body}${parts.join("\n")}</body>
</html>
`;
}
