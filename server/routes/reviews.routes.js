import { Router } from "express";
import { showDuplicates, showQueue, showReview, takeDecision } from "../controllers/reviews.controller.js";
import { requireCbo, requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { idParams } from "../validations/common.validation.js";
import { decisionBody } from "../validations/profiles.validation.js";

export const reviewRoutes = Router();

const reviewers = [signedIn, requireRole("supervisor", "admin")];
const ofCbo = [validate(idParams, "params"), requireCbo];

/**
 * @openapi
 * /cbos/{id}/duplicates:
 *   get:
 *     tags: [Profiles]
 *     summary: The clashes of a CBO's office bearers, across the whole block
 *     parameters: [{ $ref: "#/components/parameters/Id" }]
 *     responses:
 *       200: { description: "`[{key, code, params, cbo_id, bearer_id, member_id, other_cbo_id, override}]`" }
 *       403: { $ref: "#/components/responses/Error" }
 *       404: { $ref: "#/components/responses/Error" }
 */
reviewRoutes.get("/cbos/:id/duplicates", signedIn, ofCbo, showDuplicates);

/**
 * @openapi
 * /reviews:
 *   get:
 *     tags: [Profiles]
 *     summary: Submitted profiles, and CBOs with a duplicate bearer (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: "`{profiles, duplicates}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
reviewRoutes.get("/reviews", reviewers, showQueue);

/**
 * @openapi
 * /reviews/{id}:
 *   get:
 *     tags: [Profiles]
 *     summary: A CBO's profile, with what has changed since its last approval (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Id" }]
 *     responses:
 *       200: { description: "`{cbo, seen, profile, approved_at, changes, names, blockers, advice, may_approve}`" }
 *       403: { $ref: "#/components/responses/Error" }
 *   post:
 *     tags: [Profiles]
 *     summary: Approve or return a submitted profile (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Id" }]
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [status, seen]
 *             properties:
 *               status: { type: string, enum: [approved, returned] }
 *               seen: { type: string, description: From the GET. Refused if the profile has changed since. }
 *               reason: { type: string, description: Needed to return it. }
 *               fields: { type: array, items: { type: string } }
 *     responses:
 *       200: { description: The CBO's row. }
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
reviewRoutes.get("/reviews/:id", reviewers, ofCbo, showReview);
reviewRoutes.post("/reviews/:id", reviewers, ofCbo, validate(decisionBody), takeDecision);
