import { serverProblems } from "./server.problems.js";

export const syncProblems = {
  ...serverProblems,
  CONFLICT_OPEN: "Someone else changed this record too. Choose which version to keep on the Sync tab, then edit it.",
  STORAGE_WRITE_FAILED:
    "This was not saved, as the device's storage is full or not working. Free some space and try again.",
  STORAGE_READ_FAILED: "The device's storage could not be read. Nothing was changed. Try again.",
  STORAGE_TOO_NEW: "The data on this device was saved by a newer version of the app. Update the app.",
  UNSENT_WORK: "This CBO has changes that are not sent yet. Sync them, then remove it.",
  OFFLINE: "The server cannot be reached. Check your connection, or switch off Work offline on the Sync tab.",
  OFFLINE_TOO_LONG: "This device has been offline for more than 7 days. Sign in again; your unsent work is kept.",
  TIMEOUT: "The server took too long to answer. Try again.",
  BAD_REPLY: "The server gave an answer that the app cannot use. Check the server's address and try again.",
  SERVER_ADDRESS_UNREADABLE: "Enter the server's address, such as 192.168.1.20:3000.",
};
