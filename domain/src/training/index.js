export * from "./course.js";
export * from "./invent/random.js";
