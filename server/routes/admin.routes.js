import { Router } from "express";
import { patchPlace, patchUser, postPlace, postPlaces, postUser } from "../controllers/admin.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { newPlace, newUser, placeChanges, placePaths, userChanges } from "../validations/admin.validation.js";
import { idParams } from "../validations/common.validation.js";

export const adminRoutes = Router();

const admins = [signedIn, requireRole("admin")];

/**
 * @openapi
 * /users:
 *   post:
 *     tags: [Administration]
 *     summary: Make an account in the caller's block, or in `block`
 *     requestBody:
 *       content:
 *         application/json:
 *           example: { name: Asha Devi, phone: "7000000001", role: trainee }
 *     responses:
 *       201: { description: "The account" }
 *       default: { $ref: "#/components/responses/Error" }
 */
adminRoutes.post("/users", admins, validate(newUser), postUser);

/**
 * @openapi
 * /users/{id}:
 *   patch:
 *     tags: [Administration]
 *     summary: Change an account's name, phone, role, active or block_id. The last admin stays
 *     parameters: [{ in: path, name: id, required: true, schema: { type: string, format: uuid } }]
 *     requestBody:
 *       content:
 *         application/json:
 *           example: { active: false }
 *     responses:
 *       200: { description: "The account" }
 *       default: { $ref: "#/components/responses/Error" }
 */
adminRoutes.patch("/users/:id", admins, validate(idParams, "params"), validate(userChanges), patchUser);

/**
 * @openapi
 * /places:
 *   post:
 *     tags: [Administration]
 *     summary: Add a place within `parent_id`, or a state
 *     requestBody:
 *       content:
 *         application/json:
 *           example: { name: Sample State }
 *     responses:
 *       201: { description: "The place" }
 *       default: { $ref: "#/components/responses/Error" }
 */
adminRoutes.post("/places", admins, validate(newPlace), postPlace);

/**
 * @openapi
 * /places/{id}:
 *   patch:
 *     tags: [Administration]
 *     summary: Rename, retire or restore a place
 *     parameters: [{ in: path, name: id, required: true, schema: { type: string, format: uuid } }]
 *     requestBody:
 *       content:
 *         application/json:
 *           example: { name: Rampur, retired: false }
 *     responses:
 *       200: { description: "The place" }
 *       default: { $ref: "#/components/responses/Error" }
 */
adminRoutes.patch("/places/:id", admins, validate(idParams, "params"), validate(placeChanges), patchPlace);

/**
 * @openapi
 * /places/import:
 *   post:
 *     tags: [Administration]
 *     summary: Add the places that are missing, all or none
 *     requestBody:
 *       content:
 *         application/json:
 *           example: { paths: [[State, District, Block, Panchayat, Village]] }
 *     responses:
 *       200: { description: "`{added}`" }
 *       default: { $ref: "#/components/responses/Error" }
 */
adminRoutes.post("/places/import", admins, validate(placePaths), postPlaces);
