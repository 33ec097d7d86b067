export * from "./blockViews.js";
export * from "./catalogue.js";
export * from "./impact.js";
export * from "./plan.js";
export * from "./progress.js";
export * from "./questionnaires.js";
export * from "./suggestions.js";
