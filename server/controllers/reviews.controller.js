import { decideReview, duplicatesOf, reviewOf, reviewQueueOf } from "../services/reviews.service.js";

export async function showDuplicates(req, res) {
  res.json({ ok: true, data: await duplicatesOf(req.ctx, req, req.params.id) });
}

export async function showQueue(req, res) {
  res.json({ ok: true, data: await reviewQueueOf(req.ctx, req) });
}

export async function showReview(req, res) {
  res.json({ ok: true, data: await reviewOf(req.ctx, req, req.params.id) });
}

export async function takeDecision(req, res) {
  res.json({ ok: true, data: await decideReview(req.ctx, req, req.params.id, req.body) });
}
