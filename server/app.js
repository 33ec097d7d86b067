import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";
import { answerError, notFound } from "./middlewares/errors.js";
import { createRateLimiter } from "./middlewares/limits.js";
import { beginRequest, logRequests } from "./middlewares/requests.js";
import { API_ROUTERS } from "./routes/index.js";
import { pageRoutes } from "./routes/pages.routes.js";

const PAGE_HEADERS = {
  // The viewer and the face match run as inline pages in frames, which inherit this policy and then tighten it.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'", "blob:", "data:"],
      scriptSrc: ["'self'", "'unsafe-inline'", "'unsafe-eval'", "blob:"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      connectSrc: ["*", "blob:", "data:"],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // A classroom server is reached by plain HTTP; a proxy that adds TLS sets this itself.
  strictTransportSecurity: false,
};

// Data is never a page, so it needs only these; a page's headers would add 450 bytes to every reply.
const DATA_HEADERS = [
  helmet.xPoweredBy(),
  helmet.xContentTypeOptions(),
  helmet.contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: ["'none'"] } }),
];

// Any origin may call: access rests on the bearer token, and there are no cookies.
const CROSS_ORIGIN = { exposedHeaders: ["ETag", "Content-Range", "Retry-After", "X-Request-Id"], maxAge: 7200 };

export function createApp(ctx) {
  const { config } = ctx;
  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);
  app.locals.rateLimiter = createRateLimiter(config.requestsPerMinute);

  app.use(beginRequest(ctx));
  if (config.logRequests) app.use(logRequests(config.log));
  app.use(DATA_HEADERS, cors(CROSS_ORIGIN), compression());
  app.use(API_ROUTERS, helmet(PAGE_HEADERS), pageRoutes(config.appDir));
  app.use(notFound, answerError);
  return app;
}
