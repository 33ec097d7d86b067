export * from "./idHash.js";
export * from "./practiceIds.js";
