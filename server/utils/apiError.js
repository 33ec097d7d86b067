import { PROBLEM_MESSAGES } from "@cooperative-erp/domain";

const MESSAGES = {
  ...PROBLEM_MESSAGES,
  ACCOUNT_INACTIVE: "This account has been switched off. Ask your supervisor.",
  BAD_REQUEST: "The request could not be read.",
  HISTORY_CHANGED: "The server was restored from a backup. Pull before sending more.",
  INTERNAL: "Something went wrong on the server.",
  LAST_ADMIN: "At least one admin must stay active.",
  NOT_FOUND: "This was not found.",
  PHONE_TAKEN: "Another account has this mobile number.",
  RANGE_NOT_SATISFIABLE: "That range lies outside the content.",
  TOO_LARGE: "The request is too large.",
  TOO_MANY_REQUESTS: "Too many requests. Wait a minute and try again.",
  TOO_MANY_TRIES: "Too many tries for this number. Wait 10 minutes and try again.",
  TRAINING_RESET: "This block's training data has been reset.",
  UNAUTHENTICATED: "Sign in to continue.",
  UNAVAILABLE: "The server cannot reach its storage. Try again shortly.",
  WRONG_CODE: "That code is wrong or no longer valid. Check it, or ask for a new one.",
};

/** An answer other than success. A code of the list above or of the shared rules brings its own message. */
export class ApiError extends Error {
  constructor(status, code, { message = MESSAGES[code], details } = {}) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
