import { Router } from "express";
import { sendDocument, showGaps, takeDocument } from "../controllers/documents.controller.js";
import { requireRole, signedIn } from "../middlewares/auth.js";
import { discardUpload, readUpload } from "../middlewares/upload.js";
import { validate } from "../middlewares/validate.js";
import { downloadParams, uploadBody } from "../validations/documents.validation.js";

export const documentRoutes = Router();

/**
 * @openapi
 * /documents:
 *   post:
 *     tags: [Documents]
 *     summary: Upload a document's file
 *     description: A `documents` row with this id may be pushed before, after or never. A repeat changes nothing.
 *     requestBody:
 *       required: true
 *       content:
 *         multipart/form-data:
 *           schema:
 *             type: object
 *             required: [id, owner_type, owner_id, kind, mime, file]
 *             properties:
 *               id: { type: string, format: uuid }
 *               owner_type: { type: string, enum: [member, cbo, meeting] }
 *               owner_id: { type: string, format: uuid }
 *               kind: { type: string, enum: [resolution, photo, id_proof, address_proof] }
 *               mime: { type: string, enum: [application/pdf, image/jpeg, image/png] }
 *               file: { type: string, format: binary }
 *     responses:
 *       200: { description: "`{remote_key}`, once the file is on disk" }
 *       403: { $ref: "#/components/responses/Error" }
 *       409: { description: Another file is stored under this id. }
 *       413: { description: "Over 5 MB, or for a photo over 1,000,000 bytes." }
 *       415: { description: "The content does not suit the kind, or is not of the stated type." }
 *       422: { description: "An empty file, an unknown owner, or a member's face without her consent." }
 */
documentRoutes.post("/documents", signedIn, readUpload, validate(uploadBody), takeDocument, discardUpload);

/**
 * @openapi
 * /documents/{remote_key}:
 *   get:
 *     tags: [Documents]
 *     summary: Download a document's file
 *     description: Downloading an identity or address proof is logged. Only supervisors get a deleted document.
 *     parameters: [{ in: path, name: remote_key, required: true, schema: { type: string } }]
 *     responses:
 *       200: { description: "The bytes, as an attachment." }
 *       403: { $ref: "#/components/responses/Error" }
 *       404: { $ref: "#/components/responses/Error" }
 */
documentRoutes.get("/documents/:remote_key", signedIn, validate(downloadParams, "params"), sendDocument);

/**
 * @openapi
 * /document-gaps:
 *   get:
 *     tags: [Documents]
 *     summary: How complete each CBO's papers are, most gaps first (supervisors and admins)
 *     parameters: [{ $ref: "#/components/parameters/Block" }]
 *     responses:
 *       200: { description: "`[{id, name, type, village, needed, held, gaps: {kind: count}, unchecked}]`" }
 *       403: { $ref: "#/components/responses/Error" }
 */
documentRoutes.get("/document-gaps", signedIn, requireRole("supervisor", "admin"), showGaps);
