import Joi from "joi";
import { day } from "./common.validation.js";

export const booksQuery = Joi.object({ as_of: day.empty("") }).unknown();
