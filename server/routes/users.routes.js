import { Router } from "express";
import { showUsers } from "../controllers/users.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";

export const userRoutes = Router();

/**
 * @openapi
 * /users:
 *   get:
 *     tags: [Users]
 *     summary: The accounts of a block
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: "`[{id, phone, name, role, block_id, active, sample}]`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
userRoutes.get("/users", signedIn, requireRole("supervisor", "admin"), showUsers);
