export { mayReopenMeeting, reopenedMeeting } from "./corrections.js";
