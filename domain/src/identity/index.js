export * from "./idHash.js";
export * from "./practiceIds.js";
export * from "./typedId.js";
