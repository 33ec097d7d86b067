import { calendarOf, coverageOf, needsOf, scheduleForMany } from "../services/capacity.service.js";

export async function showNeeds(req, res) {
  res.json({ ok: true, data: await needsOf(req.ctx, req) });
}

export async function showCalendar(req, res) {
  res.json({ ok: true, data: await calendarOf(req.ctx, req, req.query.month) });
}

export async function showCoverage(req, res) {
  res.json({ ok: true, data: await coverageOf(req.ctx, req) });
}

export async function scheduleModule(req, res) {
  res.json({ ok: true, data: await scheduleForMany(req.ctx, req, req.body) });
}
