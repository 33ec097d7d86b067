import express from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { ApiError } from "../utils/apiError.js";

const MAX_NESTING = 16;

/** Counts by user where there is one, since a whole class shares one address. */
export const createRateLimiter = (limit) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    keyGenerator: (req) => req.user?.id ?? ipKeyGenerator(req.ip),
    handler: (_req, _res, next) => next(new ApiError(429, "TOO_MANY_REQUESTS")),
  });

export const limitRate = (req, res, next) => req.app.locals.rateLimiter(req, res, next);

function isDeeperThan(value, levels) {
  if (typeof value !== "object" || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(inner, levels - 1));
}

function limitNesting(req, _res, next) {
  const message = `JSON may be nested ${MAX_NESTING} levels deep at most.`;
  next(isDeeperThan(req.body, MAX_NESTING) ? new ApiError(400, "TOO_DEEP", { message }) : undefined);
}

/** The limit applies to the body as it is once unzipped. */
export const readJson = (limit) => [express.json({ limit }), limitNesting];
