import { DOCUMENT_KINDS, OWNER_TABLES } from "@cooperative-erp/domain";
import Joi from "joi";
import { id } from "./common.validation.js";

const oneOf = (choices) => Joi.valid(...Object.keys(choices)).required();

export const uploadBody = Joi.object({
  id: id.required(),
  owner_type: oneOf(OWNER_TABLES),
  owner_id: id.required(),
  kind: oneOf(DOCUMENT_KINDS),
  mime: Joi.string().trim().lowercase().max(120).required(),
});

export const downloadParams = Joi.object({ remote_key: Joi.string().max(200).required() });
