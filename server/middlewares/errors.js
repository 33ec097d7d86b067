import { problemMessage, Refusal } from "@cooperative-erp/domain";
import { ApiError } from "../utils/apiError.js";
import { describeFault } from "../utils/describeFault.js";
import { isStorageFault } from "../utils/isStorageFault.js";

const ACCESS_CODES = new Set(["FORBIDDEN", "OUT_OF_SCOPE"]);

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) {
    const { code, problems } = error;
    return new ApiError(ACCESS_CODES.has(code) ? 403 : 422, code, {
      message: problemMessage(problems[0]),
      details: { problems },
    });
  }
  if (isStorageFault(error)) return new ApiError(503, "UNAVAILABLE");
  // Express and its body parser mark what they could not read with a status.
  if (error.status === 404) return new ApiError(404, "NOT_FOUND");
  if (error.status === 413) return new ApiError(413, "TOO_LARGE");
  if (error.type === "entity.parse.failed") {
    return new ApiError(400, "BAD_JSON", { message: "The body is not a JSON object." });
  }
  return error.status < 500 ? new ApiError(error.status, "BAD_REQUEST") : new ApiError(500, "INTERNAL");
}

export function notFound() {
  throw new ApiError(404, "NOT_FOUND");
}

export function answerError(error, req, res, _next) {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) req.ctx.config.log(`Request ${req.id} failed: ${describeFault(error)}`);
  if (res.headersSent) res.destroy();
  else res.status(status).type("json").json({ status, code, message, details });
}
