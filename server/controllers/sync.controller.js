import { historyOf } from "../services/history.service.js";
import { noteSync } from "../services/lastSyncs.service.js";
import { pull } from "../services/pull.service.js";
import { push } from "../services/push.service.js";

export async function pushOps(req, res) {
  const data = await push(req.ctx, req, req.body);
  res.status(data.results.some(({ status }) => status === "conflict") ? 409 : 200).json({ ok: true, data });
}

export async function pullChanges(req, res) {
  await noteSync(req.ctx, req);
  res.type("json").send(await pull(req.ctx, req, req.method === "POST" ? req.body : req.query));
}

export async function showHistory(req, res) {
  res.json({ ok: true, data: await historyOf(req.ctx, req, req.params) });
}
