import { Router } from "express";
import { sendBundle, showAssigned } from "../controllers/cbos.controller.js";
import { requireCbo, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { idParams } from "../validations/common.validation.js";

export const cboRoutes = Router();

/**
 * @openapi
 * /cbos/assigned:
 *   get:
 *     tags: [CBOs]
 *     summary: The CBOs that the user may download
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200:
 *         description: "`[{id, name, type, status, village, parent_id, practice_owner_id, size_bytes, last_synced_at}]`"
 */
cboRoutes.get("/cbos/assigned", signedIn, showAssigned);

/**
 * @openapi
 * /cbos/{id}/bundle:
 *   get:
 *     tags: [CBOs]
 *     summary: Download a CBO, with the rows that the tiers above and below share with it
 *     parameters:
 *       - $ref: "#/components/parameters/Id"
 *       - { in: header, name: Range, schema: { type: string }, description: Bytes of the uncompressed body. }
 *       - { in: header, name: If-Range, schema: { type: string } }
 *     responses:
 *       200: { description: "`{cbo_id, since, epoch, history, shelves}`, with an `ETag`" }
 *       206: { description: The range that was asked for. }
 *       403: { $ref: "#/components/responses/Error" }
 *       404: { $ref: "#/components/responses/Error" }
 */
cboRoutes.get("/cbos/:id/bundle", signedIn, validate(idParams, "params"), requireCbo, sendBundle);
