import { isId, TABLES } from "@cooperative-erp/domain";
import Joi from "joi";
import { CURSOR_PATTERN } from "../services/cursor.service.js";
import { ApiError } from "../utils/apiError.js";
import { idParams } from "./common.validation.js";

const MAX_OPS = 500;
const hasOpId = (op) => typeof op?.id === "string" && /^[!-~]{1,64}$/.test(op.id);

// Only an op's id is checked here. Any other fault in one op is that op's result, and does not stop the rest.
const ops = Joi.array().custom((list, helpers) => {
  if (list.length > MAX_OPS) return helpers.error("ops.tooMany");
  return list.every(hasOpId) ? list : helpers.message("each op needs an id of 1 to 64 ASCII characters");
});
const tooMany = (errors) =>
  errors[0].code === "ops.tooMany"
    ? new ApiError(413, "TOO_LARGE", { message: `A push may hold ${MAX_OPS} ops at most.` })
    : errors;

export const pushBody = Joi.object({
  epoch: Joi.number().integer().required(),
  history: Joi.string().max(36).empty(null),
  ops: ops.required().error(tooMany),
});

const idList = Joi.alternatives(Joi.array(), Joi.string().min(0)).custom((value, helpers) => {
  const ids = Array.isArray(value) ? value : value.split(",").filter(Boolean);
  return ids.every(isId) ? [...new Set(ids)] : helpers.message("cbos must be UUIDs separated by commas");
});

export const pullQuery = Joi.object({
  since: Joi.string()
    .pattern(CURSOR_PATTERN)
    .empty(Joi.valid("", 0, null))
    .default("0")
    .messages({ "string.pattern.base": "since must be 0 or the next_since of an earlier pull" }),
  cbos: idList,
  limit: Joi.number().integer().min(1).max(2000).default(1000),
});

export const recordParams = idParams.keys({
  table: Joi.valid(...TABLES.map(({ table }) => table)).required(),
});
