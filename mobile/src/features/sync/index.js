export { hasConflict, stageConflict } from "./conflicts";
export * from "./downloads";
export * from "./syncing";
