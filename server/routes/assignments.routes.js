import { Router } from "express";
import { makeAssignments, showAssignable, withdrawAssignment } from "../controllers/assignments.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { assignBody, withdrawBody } from "../validations/profiles.validation.js";

export const assignmentRoutes = Router();

const assigners = [signedIn, requireRole("supervisor", "admin")];

/**
 * @openapi
 * /assignments:
 *   get:
 *     tags: [Profiles]
 *     summary: The block's CBOs, with the trainees who work on each (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: "`[{id, name, type, village, parent_id, user_ids}]`" }
 *       403: { $ref: "#/components/responses/Error" }
 *   post:
 *     tags: [Profiles]
 *     summary: Give each person each CBO, and a task for each (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [user_ids]
 *             properties:
 *               user_ids: { type: array, items: { type: string, format: uuid } }
 *               cbo_ids: { type: array, items: { type: string, format: uuid } }
 *               task:
 *                 type: object
 *                 required: [title]
 *                 properties:
 *                   kind: { type: string, enum: [profile, meeting, other] }
 *                   title: { type: string }
 *                   due: { type: string, format: date }
 *     responses:
 *       200: { description: "`{assignments, tasks}`: how many of each were written" }
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
assignmentRoutes.get("/assignments", assigners, showAssignable);
assignmentRoutes.post("/assignments", assigners, validate(assignBody), makeAssignments);

/**
 * @openapi
 * /assignments/withdraw:
 *   post:
 *     tags: [Profiles]
 *     summary: Take a CBO from a trainee, with her open tasks on it (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [user_id, cbo_id]
 *             properties:
 *               user_id: { type: string, format: uuid }
 *               cbo_id: { type: string, format: uuid }
 *     responses:
 *       200: { description: "`{assignments, tasks}`" }
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
assignmentRoutes.post("/assignments/withdraw", assigners, validate(withdrawBody), withdrawAssignment);
