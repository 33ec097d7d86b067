import { Router } from "express";
import { showReport } from "../controllers/reports.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { reportQuery } from "../validations/reports.validation.js";

export const reportRoutes = Router();

/**
 * @openapi
 * /reports:
 *   get:
 *     tags: [Reports]
 *     summary: Savings, outstanding, PAR30 and attendance by month and by CBO (supervisors and admins)
 *     description: >-
 *       For one tier of the block, without practice sets, or for the members of the federation `within`.
 *       The period may touch up to 120 months.
 *     parameters:
 *       - $ref: "#/components/parameters/Block"
 *       - { in: query, name: from, required: true, schema: { type: string, format: date } }
 *       - { in: query, name: to, required: true, schema: { type: string, format: date } }
 *       - { in: query, name: tier, schema: { type: string, enum: [SHG, VO, CLF], default: SHG } }
 *       - { in: query, name: within, schema: { type: string, format: uuid } }
 *     responses:
 *       200:
 *         description: >-
 *           `{months: [{month}], cbos: [{id, name, village}], total}`, each with `savings`, `outstanding` and `at_risk`
 *           in paise, `present` and `expected`, and the fractions `par30` and `attendance`, null with nothing to measure
 *       403: { $ref: "#/components/responses/Error" }
 *       404: { $ref: "#/components/responses/Error" }
 *       422: { $ref: "#/components/responses/Error" }
 */
reportRoutes.get("/reports", signedIn, requireRole("supervisor", "admin"), validate(reportQuery, "query"), showReport);
