export * from "./bin.js";
export * from "./checkFile.js";
export { cboIdOfOwner } from "./documents.tables.js";
export * from "./gaps.js";
export * from "./kinds.js";
export * from "./library.js";
