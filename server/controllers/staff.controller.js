import { handOver, measuresOf, workloadsOf } from "../services/staff.service.js";

export async function showWorkloads(req, res) {
  res.json({ ok: true, data: await workloadsOf(req.ctx, req) });
}

export async function showMeasures(req, res) {
  res.json({ ok: true, data: await measuresOf(req.ctx, req, req.params.id, req.query.quarter) });
}

export async function handOverWork(req, res) {
  res.json({ ok: true, data: await handOver(req.ctx, req, req.params.id, req.body) });
}
