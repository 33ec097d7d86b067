import { PROBLEM_MESSAGES } from "@cooperative-erp/domain";

/** An answer other than success. A code of the shared list brings its own message. */
export class ApiError extends Error {
  constructor(status, code, { message = PROBLEM_MESSAGES[code], details } = {}) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
