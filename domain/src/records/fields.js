// The yup fields that record schemas are made of. Each is optional until wrapped in `required`.
// Schemas run in strict mode, so a form hands over unreadable text as it was typed and gets the type's message.
import { array, boolean, mixed, number, object, string } from "yup";
import { isDay, isId, MAX_PAISE, parsePhone } from "../values/index.js";

/** A yup message that carries a problem code in place of words. */
export const coded = (code, params) => () => ({ code, params });

const satisfying = (code, accepts, params) =>
  mixed()
    .nullable()
    .test({ name: code, message: coded(code, params), skipAbsent: true, test: accepts });

// Control characters break bulk inserts and spreadsheets; a lone surrogate cannot be stored as UTF-8.
const UNSTORABLE = /[^\t\n\r\u0020-\uD7FF\uE000-\u{10FFFF}]/u;

const required = (schema) =>
  schema
    .required(coded("REQUIRED"))
    .test("blank", coded("REQUIRED"), (value) => typeof value !== "string" || value.trim() !== "");

const text = (max = 120) =>
  string()
    .nullable()
    .typeError(coded("INVALID_VALUE"))
    .max(max, coded("TOO_LONG", { max }))
    .test("storable", coded("UNSTORABLE_TEXT"), (value) => !UNSTORABLE.test(value ?? ""));

const decimal = (min, max) =>
  number()
    .nullable()
    .typeError(coded("NUMBER_UNREADABLE"))
    .min(min, coded("OUT_OF_RANGE", { min, max }))
    .max(max, coded("OUT_OF_RANGE", { min, max }));

export const isPaise = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_PAISE;

export const field = {
  required,
  text,
  decimal,
  integer: (min, max) => decimal(min, max).integer(coded("NOT_WHOLE")),
  id: () => satisfying("INVALID_VALUE", isId),
  day: () => satisfying("DATE_UNREADABLE", isDay),
  /** Milliseconds since 1970. */
  instant: () => satisfying("INVALID_VALUE", (value) => Number.isSafeInteger(value) && value >= 0),
  paise: () => satisfying("AMOUNT_UNREADABLE", isPaise),
  positivePaise: () => field.paise().test("positive", coded("AMOUNT_ZERO"), (value) => value !== 0),
  phone: () => satisfying("PHONE_UNREADABLE", (value) => parsePhone(value) === value),
  flag: () => boolean().nullable().typeError(coded("INVALID_VALUE")),
  oneOf: (choices) => satisfying("NOT_A_CHOICE", (value) => choices.includes(value), { choices: choices.join(", ") }),
  group: (shape) => object(shape).nullable().default(undefined).noUnknown(coded("INVALID_VALUE")),
  list: (item, max) =>
    array(item.required(coded("REQUIRED")))
      .nullable()
      .max(max, coded("TOO_MANY", { max })),
};
