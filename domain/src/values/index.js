export * from "./collections.js";
export * from "./days.js";
export * from "./idNumber.js";
export * from "./ids.js";
export * from "./money.js";
export * from "./parseDate.js";
export * from "./phone.js";
export * from "./typedText.js";
