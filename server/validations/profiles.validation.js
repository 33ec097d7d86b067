import { MAX_ASSIGNED_AT_ONCE, RETURNABLE_PARTS } from "@cooperative-erp/domain";
import Joi from "joi";
import { day, id } from "./common.validation.js";

const ids = Joi.array().items(id).max(MAX_ASSIGNED_AT_ONCE).unique();

export const decisionBody = Joi.object({
  status: Joi.valid("approved", "returned").required(),
  seen: id.required(),
  reason: Joi.string().trim().allow("").max(500),
  fields: Joi.array()
    .items(Joi.valid(...RETURNABLE_PARTS))
    .unique()
    .default([]),
});

export const assignBody = Joi.object({
  user_ids: ids.required(),
  cbo_ids: ids.default([]),
  task: Joi.object({
    kind: Joi.valid("profile", "meeting", "other").default("other"),
    title: Joi.string().allow("").max(120).required(),
    due: day.allow(null),
  }),
});

export const withdrawBody = Joi.object({ user_id: id.required(), cbo_id: id.required() });
