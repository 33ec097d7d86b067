export * from "./questionnaires.js";
