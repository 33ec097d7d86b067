import { readBooks } from "../services/books.service.js";

export async function showBooks(req, res) {
  res.json({
    ok: true,
    data: await readBooks(req.ctx, { blockId: req.block.id, cboId: req.params.id, asOf: req.query.as_of }),
  });
}
