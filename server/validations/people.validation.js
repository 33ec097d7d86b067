import { isDay, isQuarter, MAX_SHGS_AT_ONCE } from "@cooperative-erp/domain";
import Joi from "joi";
import { day, id } from "./common.validation.js";

const shaped = (accepts, expected) =>
  Joi.string()
    .custom((value, helpers) => (accepts(value) ? value : helpers.message(`{{#label}} must be like ${expected}`)))
    .required();

export const monthQuery = Joi.object({ month: shaped((month) => isDay(`${month}-01`), "2026-04") });

export const quarterQuery = Joi.object({ quarter: shaped(isQuarter, "2026-27 Q3") });

export const scheduleBody = Joi.object({
  module_id: id.required(),
  due: day.required(),
  led_by: Joi.valid("field_staff", "me").default("field_staff"),
  cbo_ids: Joi.array().items(id).min(1).max(MAX_SHGS_AT_ONCE).required(),
});

export const handoverBody = Joi.object({ successor_id: id.required(), left_on: day.allow(null) });
