import { assign, listAssignable, withdraw } from "../services/assignments.service.js";

export async function showAssignable(req, res) {
  res.json({ ok: true, data: await listAssignable(req.ctx, req) });
}

export async function makeAssignments(req, res) {
  res.json({ ok: true, data: await assign(req.ctx, req, req.body) });
}

export async function withdrawAssignment(req, res) {
  res.json({ ok: true, data: await withdraw(req.ctx, req, req.body) });
}
