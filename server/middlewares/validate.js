import { ApiError } from "../utils/apiError.js";

const OPTIONS = { stripUnknown: true, errors: { wrap: { label: false } } };

/** Replaces `req.body`, `req.query` or `req.params` with what a Joi schema makes of it. */
export const validate =
  (schema, part = "body") =>
  (req, _res, next) => {
    const { value, error } = schema.validate(req[part] ?? {}, OPTIONS);
    if (error instanceof ApiError) throw error;
    if (error) {
      const details = error.details.map(({ path, message }) => ({ field: path.join("."), message }));
      throw new ApiError(422, "VALIDATION_ERROR", { message: error.message, details });
    }
    // Express gives `query` a getter only.
    Object.defineProperty(req, part, { value, writable: true, configurable: true });
    next();
  };
