import { Router } from "express";
import { handOverWork, showMeasures, showWorkloads } from "../controllers/staff.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { idParams } from "../validations/common.validation.js";
import { handoverBody, quarterQuery } from "../validations/people.validation.js";

export const staffRoutes = Router();

const employee = validate(idParams, "params");

/**
 * @openapi
 * /staff/workloads:
 *   get:
 *     tags: [Staff]
 *     summary: The CBOs and open tasks of each user of the block; for a trainee, only her own
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: "`[{user_id, cbos: [{id, name, type, village}], open_tasks, overdue_tasks}]`" }
 */
staffRoutes.get("/staff/workloads", signedIn, showWorkloads);

/**
 * @openapi
 * /staff/{id}/measures:
 *   get:
 *     tags: [Staff]
 *     summary: Suggested KPI figures for a quarter, with their records (the employee, supervisors and admins)
 *     parameters:
 *       - $ref: "#/components/parameters/Id"
 *       - $ref: "#/components/parameters/Block"
 *       - { in: query, name: quarter, required: true, schema: { type: string, example: 2026-27 Q3 } }
 *     responses:
 *       200: { description: "`{value, records}` under the name of each measure" }
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
staffRoutes.get("/staff/:id/measures", signedIn, employee, validate(quarterQuery, "query"), showMeasures);

/**
 * @openapi
 * /staff/{id}/handover:
 *   post:
 *     tags: [Staff]
 *     summary: Pass an employee's CBOs, planned sessions and open tasks to another (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Id" }, { $ref: "#/components/parameters/Block" }]
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [successor_id]
 *             properties:
 *               successor_id: { type: string, format: uuid }
 *               left_on: { type: string, format: date, description: Her last working day if she is leaving. }
 *     responses:
 *       200: { description: "`{cbos, sessions, tasks}`, as counts" }
 *       403: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
staffRoutes.post(
  "/staff/:id/handover",
  signedIn,
  requireRole("supervisor", "admin"),
  employee,
  validate(handoverBody),
  handOverWork,
);
