export { MAX_TERM_MONTHS, PLACE_LEVELS } from "./admin.tables.js";
export * from "./places.js";
export * from "./villages.js";
