import { Router } from "express";
import { showBooks } from "../controllers/books.controller.js";
import { requireCbo, signedIn } from "../middlewares/auth.js";
import { validate } from "../middlewares/validate.js";
import { booksQuery } from "../validations/books.validation.js";
import { idParams } from "../validations/common.validation.js";

export const bookRoutes = Router();

/**
 * @openapi
 * /cbos/{id}/books:
 *   get:
 *     tags: [CBOs]
 *     summary: A CBO's books, computed as the app computes them
 *     parameters:
 *       - $ref: "#/components/parameters/Id"
 *       - $ref: "#/components/parameters/Block"
 *       - { in: query, name: as_of, schema: { type: string, format: date }, description: Today by default. }
 *     responses:
 *       200:
 *         description: >
 *           `{as_of, ledger_entries, loans, repayments, par30, balances}`, with money in paise. `loans` has those it
 *           gives and those it takes. `par30` is a fraction of those it gives, or null when it has none outstanding.
 *       403: { $ref: "#/components/responses/Error" }
 *       404: { $ref: "#/components/responses/Error" }
 */
bookRoutes.get(
  "/cbos/:id/books",
  signedIn,
  validate(idParams, "params"),
  validate(booksQuery, "query"),
  requireCbo,
  showBooks,
);
