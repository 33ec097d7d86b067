import { MAX_BATCH_TRAINEES, MAX_TRAINEE_NAME_LENGTH } from "@cooperative-erp/domain";
import Joi from "joi";
import { phone } from "./common.validation.js";

const trainee = Joi.object({
  name: Joi.string().trim().max(MAX_TRAINEE_NAME_LENGTH).required(),
  phone: phone.required(),
});

export const rosterRequest = Joi.object({
  trainees: Joi.array().min(1).max(MAX_BATCH_TRAINEES).items(trainee).unique("phone").required(),
  preview: Joi.boolean().default(false),
});

export const confirmation = Joi.object({ confirm: Joi.valid(true).required() });
