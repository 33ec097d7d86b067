import path from "node:path";
import { INDIA_UTC_OFFSET_MINUTES } from "@cooperative-erp/domain";
import Joi from "joi";
import { SetupError } from "../utils/setupError.js";

export const DEFAULTS = {
  port: 0,
  host: "127.0.0.1",
  /** Without one, everything is kept in memory. */
  dataDir: undefined,
  databaseUrl: undefined,
  appDir: path.resolve(import.meta.dirname, "../../mobile/dist"),
  /** How many proxies stand in front. */
  trustProxy: 0,
  utcOffsetMinutes: INDIA_UTC_OFFSET_MINUTES,
  /** For each signed-in user, and for each address before sign-in. */
  requestsPerMinute: 6000,
  standIn: false,
  logRequests: false,
  log: console.log,
  now: Date.now,
};

const environment = Joi.object({
  PORT: Joi.number().port().empty("").default(4000),
  HOST: Joi.string().hostname().empty("").default(DEFAULTS.host),
  DATA_DIR: Joi.string().empty(""),
  DATABASE_URL: Joi.string()
    .empty("")
    .pattern(/^(mysql|mariadb):\/\//)
    .messages({ "string.pattern.base": "DATABASE_URL must start with mysql:// or mariadb://" }),
  TRUST_PROXY: Joi.number().integer().min(0).empty("").default(DEFAULTS.trustProxy),
  UTC_OFFSET_MINUTES: Joi.number().integer().min(-720).max(840).empty("").default(DEFAULTS.utcOffsetMinutes),
  REQUESTS_PER_MINUTE: Joi.number().integer().min(1).empty("").default(DEFAULTS.requestsPerMinute),
  LOG_REQUESTS: Joi.boolean().empty("").default(DEFAULTS.logRequests),
}).unknown();

/** The options for `startServer` that environment variables ask for. */
export function optionsFrom(env, defaultDataDir) {
  const { value, error } = environment.validate({ ...env }, { errors: { wrap: { label: false } } });
  if (error) throw new SetupError(error.message);
  const dataDir = value.DATA_DIR ?? defaultDataDir;
  return {
    port: value.PORT,
    host: value.HOST,
    dataDir: dataDir && path.resolve(dataDir),
    databaseUrl: value.DATABASE_URL,
    trustProxy: value.TRUST_PROXY,
    utcOffsetMinutes: value.UTC_OFFSET_MINUTES,
    requestsPerMinute: value.REQUESTS_PER_MINUTE,
    logRequests: value.LOG_REQUESTS,
  };
}
