export { assignmentId, TASK_KINDS, TASK_STATUSES } from "./tasks.tables.js";
export * from "./progress.js";
