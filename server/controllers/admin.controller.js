import { addPlace, changePlace, importPlaces } from "../services/places.service.js";
import { writeRecords } from "../services/records.service.js";
import { changeUser, createUser } from "../services/users.service.js";

const write = (req, work) => writeRecords(req.ctx, { blockId: req.block.id, actor: req.actor }, work);

export async function postUser(req, res) {
  res.status(201).json({ ok: true, data: await write(req, (tx) => createUser(req.ctx, req.body, tx)) });
}

export async function patchUser(req, res) {
  res.json({ ok: true, data: await changeUser(req.ctx, { actor: req.actor, id: req.params.id, changes: req.body }) });
}

export async function postPlace(req, res) {
  res.status(201).json({ ok: true, data: await write(req, (tx) => addPlace(tx, req.body)) });
}

export async function patchPlace(req, res) {
  res.json({ ok: true, data: await write(req, (tx) => changePlace(req.ctx, tx, req.params.id, req.body)) });
}

export async function postPlaces(req, res) {
  res.json({ ok: true, data: await write(req, (tx) => importPlaces(tx, req.body.paths)) });
}
