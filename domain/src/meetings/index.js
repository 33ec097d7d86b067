export { mayReopenMeeting, reopenedMeeting } from "./corrections.js";
export * from "./outcome.js";
export * from "./sheet.js";
