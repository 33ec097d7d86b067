import { readReport } from "../services/reports.service.js";

export async function showReport(req, res) {
  res.json({ ok: true, data: await readReport(req.ctx, { actor: req.actor, block: req.block }, req.query) });
}
