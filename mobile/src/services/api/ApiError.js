import { problem, PROBLEM_MESSAGES } from "@cooperative-erp/domain";

/** Any failed call. `offline` means that the server was not reached; a code that has words gives `problems`. */
export class ApiError extends Error {
  constructor({ code, message = PROBLEM_MESSAGES[code], status, details }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details;
    this.offline = code === "OFFLINE";
    this.timeout = code === "TIMEOUT";
    this.problems = details?.problems ?? (code in PROBLEM_MESSAGES ? [problem(code)] : undefined);
  }
}
