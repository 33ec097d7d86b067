import { foldName, MAX_SHEET_ROWS, PLACE_LEVELS, ROLES } from "@cooperative-erp/domain";
import Joi from "joi";
import { id, phone } from "./common.validation.js";

const name = Joi.string()
  .trim()
  .max(120)
  .custom((value, helpers) => (foldName(value) ? value : helpers.error("string.empty")));
const account = { name, phone, role: Joi.valid(...ROLES) };

export const newUser = Joi.object(account).prefs({ presence: "required" });
export const userChanges = Joi.object({ ...account, active: Joi.boolean(), block_id: id }).min(1);

export const newPlace = Joi.object({ name: name.required(), parent_id: id });
export const placeChanges = Joi.object({ name, retired: Joi.boolean() }).min(1);

const path = Joi.array().min(1).max(PLACE_LEVELS.length).items(name);
export const placePaths = Joi.object({ paths: Joi.array().min(1).max(MAX_SHEET_ROWS).items(path).required() });
