import { Router } from "express";
import { scheduleModule, showCalendar, showCoverage, showNeeds } from "../controllers/capacity.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { monthQuery, scheduleBody } from "../validations/people.validation.js";

export const capacityRoutes = Router();

const planners = [signedIn, requireRole("supervisor", "admin")];

/**
 * @openapi
 * /capacity/needs:
 *   get:
 *     tags: [Capacity building]
 *     summary: Each SHG's latest scores by domain, and each domain summed up (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200:
 *         description: >-
 *           `{shgs: [{id, name, village, gaps, scores, changes}], domains: [{domain, evaluated, with_gap, average,
 *           change}]}`
 *       403: { $ref: "#/components/responses/Error" }
 */
capacityRoutes.get("/capacity/needs", planners, showNeeds);

/**
 * @openapi
 * /capacity/calendar:
 *   get:
 *     tags: [Capacity building]
 *     summary: A month's training sessions, and those overdue from any month (supervisors and admins)
 *     parameters:
 *       - $ref: "#/components/parameters/Block"
 *       - { in: query, name: month, required: true, schema: { type: string, example: 2026-04 } }
 *     responses:
 *       200:
 *         description: "`{sessions, overdue}`, each `[{id, cbo_id, cbo_name, module, module_id, assignee_name, day, state}]`"
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
capacityRoutes.get("/capacity/calendar", planners, validate(monthQuery, "query"), showCalendar);

/**
 * @openapi
 * /capacity/coverage:
 *   get:
 *     tags: [Capacity building]
 *     summary: How many SHGs and members have been trained, in all and by module (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: "`{shgs, planned, shgs_trained, members_trained, modules}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
capacityRoutes.get("/capacity/coverage", planners, showCoverage);

/**
 * @openapi
 * /capacity/schedule:
 *   post:
 *     tags: [Capacity building]
 *     summary: Plan one module for up to 2,000 SHGs, skipping those that have it planned (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [module_id, due, cbo_ids]
 *             properties:
 *               module_id: { type: string, format: uuid }
 *               due: { type: string, format: date }
 *               led_by: { type: string, enum: [field_staff, me], default: field_staff }
 *               cbo_ids: { type: array, items: { type: string, format: uuid } }
 *     responses:
 *       200: { description: "`{scheduled, skipped}`" }
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
capacityRoutes.post("/capacity/schedule", planners, validate(scheduleBody), scheduleModule);
