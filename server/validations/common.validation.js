import { isDay, isId, parsePhone } from "@cooperative-erp/domain";
import Joi from "joi";

const text = (read, expected) =>
  Joi.string()
    .max(40)
    .custom((value, helpers) => read(value) || helpers.message(`{{#label}} must be ${expected}`));

export const id = text((value) => isId(value) && value, "a UUID in lower case");
export const day = text((value) => isDay(value) && value, "a day as YYYY-MM-DD");
/** Takes a number as people type it, and gives its 10 digits. */
export const phone = text(parsePhone, "a 10-digit mobile number");

export const idParams = Joi.object({ id: id.required() });
