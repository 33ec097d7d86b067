export * from "./idHash.js";
export * from "./kyc.js";
export * from "./practiceIds.js";
export * from "./typedId.js";
