import { Router } from "express";
import { makeReset, showReset, takeBackReset } from "../controllers/resets.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { confirmation } from "../validations/classroom.validation.js";
import { idParams } from "../validations/common.validation.js";

export const resetRoutes = Router();

const admin = [signedIn, requireRole("admin"), validate(idParams, "params")];

/**
 * @openapi
 * /blocks/{id}/reset:
 *   get:
 *     tags: [Resets]
 *     summary: What a reset would remove and keep
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *     responses:
 *       200: { description: "`{name, removed, kept, last_reset}`, with a `{table, count}` for each table" }
 *       403: { $ref: "#/components/responses/Error" }
 */
resetRoutes.get("/blocks/:id/reset", admin, showReset);

/**
 * @openapi
 * /blocks/{id}/reset:
 *   post:
 *     tags: [Resets]
 *     summary: Remove a block's training records and files
 *     description: Pushes from the old epoch then get 410. It can be undone for 7 days.
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *     requestBody:
 *       content:
 *         application/json:
 *           schema: { type: object, required: [confirm], properties: { confirm: { type: boolean, enum: [true] } } }
 *     responses:
 *       200: { description: "`{epoch}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
resetRoutes.post("/blocks/:id/reset", admin, validate(confirmation), makeReset);

/**
 * @openapi
 * /blocks/{id}/reset/undo:
 *   post:
 *     tags: [Resets]
 *     summary: Undo the latest reset, removing the training records made since
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *     requestBody:
 *       content:
 *         application/json:
 *           schema: { type: object, required: [confirm], properties: { confirm: { type: boolean, enum: [true] } } }
 *     responses:
 *       200: { description: "`{epoch}`, which is the one before the reset" }
 *       403: { $ref: "#/components/responses/Error" }
 */
resetRoutes.post("/blocks/:id/reset/undo", admin, validate(confirmation), takeBackReset);
