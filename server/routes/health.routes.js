import { Router } from "express";
import { showHealth } from "../controllers/health.controller.js";

export const healthRoutes = Router();

/**
 * @openapi
 * /health:
 *   get:
 *     tags: [Server]
 *     summary: Whether this process can serve requests
 *     security: []
 *     responses:
 *       200: { description: It and its database are up. }
 *       503: { $ref: "#/components/responses/Error" }
 */
healthRoutes.get("/health", showHealth);
