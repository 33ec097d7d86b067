import Joi from "joi";
import { day, id } from "./common.validation.js";

export const booksQuery = Joi.object({ as_of: day.empty(""), block: id });
