export { correctionsOver, KEPT_IN_CONFLICT, mayReopenMeeting, reopenedMeeting } from "./corrections.js";
export * from "./outcome.js";
export * from "./sheet.js";
