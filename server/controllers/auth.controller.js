import { sessionFor, signIn } from "../services/auth.service.js";
import { issueSlips, listAskedCodes, requestCode } from "../services/codes.service.js";

export async function askForCode(req, res) {
  await requestCode(req.ctx, req.body.phone);
  res.json({ ok: true, data: {} });
}

export async function verifyCode(req, res) {
  res.json({ ok: true, data: await signIn(req.ctx, req.body) });
}

export function renewSession(req, res) {
  res.json({ ok: true, data: sessionFor(req.ctx, req) });
}

export async function showCodes(req, res) {
  res.json({ ok: true, data: await listAskedCodes(req.ctx, req.actor) });
}

export async function printSlips(req, res) {
  res.json({ ok: true, data: await issueSlips(req.ctx, req.actor, req.body.user_ids) });
}
