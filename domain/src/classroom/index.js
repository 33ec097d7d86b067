export * from "./board.js";
export * from "./resets.js";
export * from "./roster.js";
