import { problem, PROBLEM_MESSAGES } from "@cooperative-erp/domain";

/** Any failed call. `offline` means that the server was not reached; `problems` can be shown like a Refusal's. */
export class ApiError extends Error {
  constructor({ code, message = PROBLEM_MESSAGES[code], status, details }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details;
    this.offline = code === "OFFLINE";
    this.timeout = code === "TIMEOUT";
    this.problems = details?.problems ?? (Array.isArray(details) && details[0]?.code ? details : [problem(code)]);
  }
}
