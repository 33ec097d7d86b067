export { assignmentId, TASK_KINDS, TASK_STATUSES } from "./tasks.tables.js";
export * from "./progress.js";
export * from "./assigning.js";
