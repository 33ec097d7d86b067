import { KYC_ANSWERS, parseIdNumber } from "@cooperative-erp/domain";
import Joi from "joi";
import { ApiError } from "../utils/apiError.js";

export const verifyBody = Joi.object({
  consent: Joi.valid(true).required().error(new ApiError(422, "KYC_NEEDS_CONSENT")),
  id_number: Joi.string()
    .max(40)
    .required()
    .custom((text, helpers) => parseIdNumber(text) ?? helpers.error("any.invalid"))
    .error(new ApiError(422, "ID_NUMBER_UNREADABLE")),
  name: Joi.string().max(500).allow(null, ""),
  birth_year: Joi.number().integer().allow(null),
});

export const scriptBody = Joi.object({
  statuses: Joi.array()
    .items(Joi.valid(...KYC_ANSWERS))
    .required(),
});
