import { checkHealth } from "../services/health.service.js";

export async function showHealth(req, res) {
  res.json({ ok: true, data: await checkHealth(req.ctx) });
}
