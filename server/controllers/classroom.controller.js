import { joinPage } from "../classroom/joinPage.js";
import { listTrainees } from "../services/lastSyncs.service.js";
import { enrolTrainee, resetTrainee } from "../services/practiceSets.service.js";
import { describeRoom } from "../services/room.service.js";
import { seatTrainees, unseatTrainee } from "../services/roster.service.js";

const scopeOf = ({ block, actor }) => ({ blockId: block.id, actor });

const actOnTrainee = (action) => async (req, res) => {
  await action(req.ctx, scopeOf(req), req.params.id);
  res.json({ ok: true, data: {} });
};

export const removeSeat = actOnTrainee(unseatTrainee);
export const issuePracticeSet = actOnTrainee(enrolTrainee);
export const startAfresh = actOnTrainee(resetTrainee);

export async function addTrainees(req, res) {
  res.json({ ok: true, data: await seatTrainees(req.ctx, scopeOf(req), req.params.id, req.body) });
}

export async function showTrainees(req, res) {
  res.json({ ok: true, data: await listTrainees(req.ctx, req.block.id) });
}

export async function showRoom(req, res) {
  res.json({ ok: true, data: await describeRoom(req.ctx, `${req.protocol}://${req.host}`) });
}

export function showJoinPage({ ctx: { room } }, res) {
  if (room?.authority) res.type("html").send(joinPage(room.appUrl));
  else res.redirect(room?.appUrl ?? "/app/");
}

export function sendAuthority({ ctx: { room } }, res, next) {
  if (room?.authority) res.type("application/x-x509-ca-cert").send(Buffer.from(room.authority));
  else next();
}
