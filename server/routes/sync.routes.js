import { Router } from "express";
import { pullChanges, pushOps, showHistory } from "../controllers/sync.controller.js";
import { signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { pullQuery, pushBody, recordParams } from "../validations/sync.validation.js";

export const syncRoutes = Router();

/**
 * @openapi
 * /sync/push:
 *   post:
 *     tags: [Sync]
 *     summary: Send queued changes
 *     description: >
 *       Ops apply in order. Each result is `{id, status: "ok", version}`, `{id, status: "conflict", server}` or
 *       `{id, status: "rejected", code, message, problems}`. A failed op fails the later ops on its row, and no others.
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             required: [epoch, ops]
 *             properties:
 *               epoch: { type: integer }
 *               history: { type: string, description: The history id last seen. }
 *               block: { type: string, format: uuid }
 *               ops: { type: array, maxItems: 500, items: { $ref: "#/components/schemas/Op" } }
 *     responses:
 *       200: { description: "`{results, epoch, history, updated_at}`" }
 *       409: { description: "The same body, when any op conflicts." }
 *       410: { description: "`TRAINING_RESET`: the epoch is not the block's. Nothing was applied." }
 *       412: { description: "`HISTORY_CHANGED`: the server was restored from a backup. Nothing was applied." }
 *       413: { description: More than 500 ops or 5 MB. }
 */
syncRoutes.post("/sync/push", signedIn, validate(pushBody), pushOps);

/**
 * @openapi
 * /sync/pull:
 *   get:
 *     tags: [Sync]
 *     summary: Get what has changed
 *     parameters:
 *       - { in: query, name: since, schema: { type: string }, description: "0, or the last `next_since`." }
 *       - in: query
 *         name: cbos
 *         schema: { type: string }
 *         description: The ids of the downloaded CBOs, with commas. Absent means all that she may see; empty, none.
 *       - { in: query, name: limit, schema: { type: integer, default: 1000, maximum: 2000 } }
 *       - $ref: "#/components/parameters/Block"
 *     responses:
 *       200:
 *         description: A page of changes. Pull again while `more` is true.
 *         content:
 *           application/json:
 *             schema:
 *               type: object
 *               properties:
 *                 data:
 *                   type: object
 *                   properties:
 *                     changes: { type: array, items: { $ref: "#/components/schemas/Change" } }
 *                     next_since: { type: string }
 *                     more: { type: boolean }
 *                     epoch: { type: integer }
 *                     history: { type: string, description: Changes when the server is restored from a backup. }
 *                     server_time: { type: integer }
 *                     full: { type: boolean, description: "`since` was void, so this starts again from 0." }
 *                     withdrawn: { type: array, items: { type: string }, description: Those of `cbos` no longer hers. }
 *   post:
 *     tags: [Sync]
 *     summary: The same pull, for more CBOs than an address can hold
 *     requestBody:
 *       content:
 *         application/json:
 *           schema:
 *             type: object
 *             properties:
 *               since: { type: string }
 *               cbos: { type: array, items: { type: string, format: uuid } }
 *               limit: { type: integer }
 *               block: { type: string, format: uuid }
 *     responses:
 *       200: { description: As for GET. }
 */
syncRoutes.get("/sync/pull", signedIn, validate(pullQuery, "query"), pullChanges);
syncRoutes.post("/sync/pull", signedIn, validate(pullQuery), pullChanges);

/**
 * @openapi
 * /records/{table}/{id}/history:
 *   get:
 *     tags: [Sync]
 *     summary: Every version of a row, oldest first
 *     parameters:
 *       - { in: path, name: table, required: true, schema: { type: string } }
 *       - $ref: "#/components/parameters/Id"
 *       - $ref: "#/components/parameters/Block"
 *     responses:
 *       200: { description: "`[{version, op, payload, updated_by, updated_at}]`" }
 *       404: { $ref: "#/components/responses/Error" }
 */
syncRoutes.get("/records/:table/:id/history", signedIn, validate(recordParams, "params"), showHistory);
