import { CBO_TYPES, MAX_REPORT_MONTHS, monthsTouched } from "@cooperative-erp/domain";
import Joi from "joi";
import { day, id } from "./common.validation.js";

export const reportQuery = Joi.object({
  from: day.required(),
  to: day.required(),
  tier: Joi.valid(...CBO_TYPES).default("SHG"),
  within: id,
}).custom((query, helpers) => {
  if (query.from > query.to) return helpers.message("from must not be after to");
  if (monthsTouched(query) > MAX_REPORT_MONTHS)
    return helpers.message(`a report covers at most ${MAX_REPORT_MONTHS} months`);
  return query;
});
