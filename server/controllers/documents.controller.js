import { pipeline } from "node:stream/promises";
import { listGaps } from "../services/documentGaps.service.js";
import { openDocument, storeDocument } from "../services/documents.service.js";
import { ApiError } from "../utils/apiError.js";

export async function takeDocument(req, res) {
  if (!req.file) throw new ApiError(422, "VALIDATION_ERROR", { message: "file is required" });
  const data = await storeDocument(req.ctx, req, req.body, req.file.received);
  await req.file.received.discard();
  res.json({ ok: true, data });
}

export async function sendDocument(req, res) {
  const { receipt, stream } = await openDocument(req.ctx, req, req.params.remote_key);
  // A browser must save the file, and never run what is in it as a page of this server.
  res.attachment(`${receipt.kind}.${receipt.mime.split("/")[1]}`).set({
    "Content-Type": receipt.mime,
    "Content-Length": receipt.size_bytes,
    "Content-Security-Policy": "sandbox; default-src 'none'",
  });
  await pipeline(stream, res).catch((error) => {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}

export async function showGaps(req, res) {
  res.json({ ok: true, data: await listGaps(req.ctx, req) });
}
