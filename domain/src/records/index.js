export * from "./changedFields.js";
export * from "./checkWrite.js";
export * from "./fields.js";
export * from "./memoryView.js";
export * from "./problem.js";
export * from "./readRow.js";
export * from "./roles.js";
