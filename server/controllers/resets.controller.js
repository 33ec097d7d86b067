import { previewReset, resetBlock, undoReset } from "../services/resets.service.js";

const answering = (action) => async (req, res) => {
  res.json({ ok: true, data: await action(req.ctx, req.params.id, req.user) });
};

export const showReset = answering(previewReset);
export const makeReset = answering(resetBlock);
export const takeBackReset = answering(undoReset);
