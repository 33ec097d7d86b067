export * from "./roster.js";
