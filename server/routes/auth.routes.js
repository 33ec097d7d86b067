import { Router } from "express";
import { askForCode, printSlips, renewSession, showCodes, verifyCode } from "../controllers/auth.controller.js";
import { requireRole, signedIn, signedOut } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { codeAnswer, codeRequest, slipsRequest } from "../validations/auth.validation.js";

export const authRoutes = Router();

/**
 * @openapi
 * /auth/otp/request:
 *   post:
 *     tags: [Sign-in]
 *     summary: Ask for a one-time code
 *     description: The code is good for 10 minutes and 5 tries. Known and unknown phones get the same reply.
 *     security: []
 *     requestBody:
 *       content:
 *         application/json:
 *           schema: { type: object, required: [phone], properties: { phone: { type: string, example: "9000000002" } } }
 *     responses:
 *       200: { description: "`{}`" }
 *       429: { $ref: "#/components/responses/Error" }
 */
authRoutes.post("/auth/otp/request", signedOut, validate(codeRequest), askForCode);

/**
 * @openapi
 * /auth/otp/verify:
 *   post:
 *     tags: [Sign-in]
 *     summary: Sign in with a one-time code or the code on a slip
 *     security: []
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [phone, code]
 *             properties: { phone: { type: string, example: "9000000002" }, code: { type: string } }
 *     responses:
 *       200: { description: "`{token, user, expires_at, epoch, id_salt, history, utc_offset_minutes}`" }
 *       400: { $ref: "#/components/responses/Error" }
 */
authRoutes.post("/auth/otp/verify", signedOut, validate(codeAnswer), verifyCode);

/**
 * @openapi
 * /auth/session:
 *   get:
 *     tags: [Sign-in]
 *     summary: The session as it now stands, with a token good for another 30 days
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: What signing in gives. }
 */
authRoutes.get("/auth/session", signedIn, renewSession);

/**
 * @openapi
 * /auth/codes:
 *   get:
 *     tags: [Sign-in]
 *     summary: The codes that people are waiting for
 *     description: A supervisor sees those of her block's trainees, an admin those of all trainees and supervisors.
 *     responses:
 *       200: { description: "`[{user_id, name, phone, role, block_id, code, expires_at}]`, newest first" }
 *       403: { $ref: "#/components/responses/Error" }
 */
authRoutes.get("/auth/codes", signedIn, requireRole("supervisor", "admin"), showCodes);

/**
 * @openapi
 * /auth/slips:
 *   post:
 *     tags: [Sign-in]
 *     summary: Make codes for printed sign-in slips
 *     description: Each is single-use, good for 3 days, and voids that person's earlier slip.
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [user_ids]
 *             properties: { user_ids: { type: array, maxItems: 1000, items: { type: string, format: uuid } } }
 *     responses:
 *       200: { description: "`[{user_id, name, phone, role, block_id, code, expires_at}]`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
authRoutes.post("/auth/slips", signedIn, requireRole("supervisor", "admin"), validate(slipsRequest), printSlips);
