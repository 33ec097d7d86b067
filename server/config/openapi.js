import path from "node:path";
import swaggerJsdoc from "swagger-jsdoc";

const ROUTES = path.resolve(import.meta.dirname, "../routes").replaceAll("\\", "/");

/** The API's description, gathered from the comments in routes/. */
export const describeApi = () =>
  swaggerJsdoc({
    failOnErrors: true,
    apis: [`${ROUTES}/*.js`, `${ROUTES}/*.yaml`],
    definition: {
      openapi: "3.0.3",
      info: {
        title: "Cooperative Management ERP",
        version: "1",
        description:
          "A success is `{ok: true, data}` and an error `{status, code, message, details?}`. Money is in paise and " +
          "days are `YYYY-MM-DD`. Any route may answer 401 (sign in again), 422 (the request has the wrong shape), " +
          "429 (wait for `Retry-After`) or 503 (try again later).",
      },
      security: [{ bearer: [] }],
    },
  });
