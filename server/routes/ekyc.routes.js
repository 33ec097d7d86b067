import { Router } from "express";
import { scriptAnswers, verify } from "../controllers/ekyc.controller.js";
import { signedIn, signedOut } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { scriptBody, verifyBody } from "../validations/ekyc.validation.js";

export const ekycRoutes = Router();

const standInOnly = (req, _res, next) => next(req.ctx.config.standIn ? undefined : "route");

/**
 * @openapi
 * /ekyc/verify:
 *   post:
 *     tags: [Identity]
 *     summary: Check an ID number, name and year of birth against the practice registry
 *     requestBody:
 *       required: true
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [id_number, consent]
 *             properties:
 *               id_number: { type: string }
 *               consent: { type: boolean, enum: [true] }
 *               name: { type: string }
 *               birth_year: { type: integer }
 *     responses:
 *       200:
 *         description: "`{status, name, birth_year}`. The status is matched, partial or failed."
 *       422: { $ref: "#/components/responses/Error" }
 */
ekycRoutes.post("/ekyc/verify", signedIn, validate(verifyBody), verify);

/**
 * @openapi
 * /stand-in/ekyc:
 *   post:
 *     tags: [Identity]
 *     summary: Script the next eKYC answers, on the stand-in only
 *     security: []
 *     requestBody:
 *       required: true
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [statuses]
 *             properties:
 *               statuses: { type: array, items: { type: string, enum: [matched, partial, failed] } }
 *     responses:
 *       200: { description: "The script, which replaces any earlier one." }
 *       404: { $ref: "#/components/responses/Error" }
 */
ekycRoutes.post("/stand-in/ekyc", standInOnly, signedOut, validate(scriptBody), scriptAnswers);
