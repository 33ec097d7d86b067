export { unpackRows } from "./packRows.js";
export * from "./pages.js";
