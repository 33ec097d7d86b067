import { listUsers } from "../services/users.service.js";

export async function showUsers(req, res) {
  res.json({ ok: true, data: await listUsers(req.ctx, { block_id: req.block.id }) });
}
