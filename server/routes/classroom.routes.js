import { Router } from "express";
import {
  addTrainees,
  issuePracticeSet,
  removeSeat,
  sendAuthority,
  showJoinPage,
  showRoom,
  showTrainees,
  startAfresh,
} from "../controllers/classroom.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { confirmation, rosterRequest } from "../validations/classroom.validation.js";
import { idParams } from "../validations/common.validation.js";

export const classroomRoutes = Router();

const trainer = [signedIn, requireRole("supervisor", "admin")];
const withId = validate(idParams, "params");

/**
 * @openapi
 * /batches/{id}/trainees:
 *   post:
 *     tags: [Classroom]
 *     summary: Add trainees to a batch, making accounts for new numbers
 *     description: With `preview`, nothing is saved. An outcome is `created`, `joined`, `moved` or `stayed`.
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *       - { $ref: "#/components/parameters/Block" }
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [trainees]
 *             properties:
 *               preview: { type: boolean }
 *               trainees:
 *                 type: array
 *                 maxItems: 500
 *                 items: { type: object, properties: { name: { type: string }, phone: { type: string } } }
 *     responses:
 *       200: { description: "For each, in order: `{outcome, user_id, known_as}` or `{problem}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
classroomRoutes.post("/batches/:id/trainees", trainer, withId, validate(rosterRequest), addTrainees);

/**
 * @openapi
 * /trainees:
 *   get:
 *     tags: [Classroom]
 *     summary: When each of the block's trainees last synced
 *     parameters:
 *       - { $ref: "#/components/parameters/Block" }
 *     responses:
 *       200: { description: "`[{id, phone, last_synced_at}]`, in milliseconds or null" }
 *       403: { $ref: "#/components/responses/Error" }
 */
classroomRoutes.get("/trainees", trainer, showTrainees);

/**
 * @openapi
 * /trainees/{id}/seat:
 *   delete:
 *     tags: [Classroom]
 *     summary: Take a trainee off her batch's roster
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *       - { $ref: "#/components/parameters/Block" }
 *     responses:
 *       200: { description: "`{}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
classroomRoutes.delete("/trainees/:id/seat", trainer, withId, removeSeat);

/**
 * @openapi
 * /trainees/{id}/practice-set:
 *   post:
 *     tags: [Classroom]
 *     summary: Issue a trainee's practice set and her batch's exercises
 *     description: Calling it again updates her tasks and keeps her work.
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *       - { $ref: "#/components/parameters/Block" }
 *     responses:
 *       200: { description: "`{}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
classroomRoutes.post("/trainees/:id/practice-set", trainer, withId, issuePracticeSet);

/**
 * @openapi
 * /trainees/{id}/reset:
 *   post:
 *     tags: [Classroom]
 *     summary: Remove a trainee's practice CBOs, attempts and marks, and issue a new set
 *     parameters:
 *       - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
 *       - { $ref: "#/components/parameters/Block" }
 *     requestBody:
 *       content:
 *         application/json:
 *           schema: { type: object, required: [confirm], properties: { confirm: { type: boolean, enum: [true] } } }
 *     responses:
 *       200: { description: "`{}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
classroomRoutes.post("/trainees/:id/reset", trainer, withId, validate(confirmation), startAfresh);

/**
 * @openapi
 * /classroom:
 *   get:
 *     tags: [Classroom]
 *     summary: The addresses by which phones reach this server
 *     responses:
 *       200: { description: "`{server_url, join_url, qr_code, this_machine_only}`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
classroomRoutes.get("/classroom", trainer, showRoom);

/**
 * @openapi
 * /join:
 *   get:
 *     tags: [Classroom]
 *     summary: The page that a classroom's QR code opens
 *     security: []
 *     responses:
 *       200: { description: "The steps to trust the laptop; or a redirect to the app" }
 */
classroomRoutes.get("/join", showJoinPage);

/**
 * @openapi
 * /join/classroom.crt:
 *   get:
 *     tags: [Classroom]
 *     summary: The certificate of the classroom's own authority
 *     security: []
 *     responses:
 *       200: { description: "PEM" }
 */
classroomRoutes.get("/join/classroom.crt", sendAuthority);
