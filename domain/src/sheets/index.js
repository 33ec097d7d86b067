export * from "./readTable.js";
