import { randomUUID } from "node:crypto";
import morgan from "morgan";

export const beginRequest = (ctx) => (req, res, next) => {
  req.ctx = ctx;
  req.id = randomUUID();
  res.setHeader("X-Request-Id", req.id);
  res.setHeader("Cache-Control", "no-store");
  next();
};

/** Logs the route's pattern rather than the address, so nothing that a client sent reaches the log. */
export const logRequests = (log) =>
  morgan(
    (tokens, req, res) =>
      [tokens.date(req, res, "iso"), req.id, req.ip, req.method, req.route?.path ?? "-", res.statusCode]
        .concat(`${tokens["response-time"](req, res, 0)} ms`)
        .join(" "),
    { stream: { write: (line) => log(line.trimEnd()) } },
  );
