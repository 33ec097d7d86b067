import { verifyIdentity } from "../services/ekyc.service.js";

export function verify(req, res) {
  res.json({ ok: true, data: verifyIdentity(req.ctx, req.body) });
}

export function scriptAnswers(req, res) {
  req.ctx.scriptedKycAnswers = [...req.body.statuses];
  res.json({ ok: true, data: req.body });
}
