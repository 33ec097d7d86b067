import Joi from "joi";
import { id, phone } from "./common.validation.js";

export const codeRequest = Joi.object({ phone: phone.required() });

export const codeAnswer = codeRequest.keys({ code: Joi.string().trim().allow("").max(40).required() });

export const slipsRequest = Joi.object({ user_ids: Joi.array().items(id).min(1).max(1000).required() });
