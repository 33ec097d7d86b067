import { bundleOf, listAssigned } from "../services/bundles.service.js";
import { ApiError } from "../utils/apiError.js";

const UNSATISFIABLE = -1;

export async function showAssigned(req, res) {
  res.json({ ok: true, data: await listAssigned(req.ctx, req) });
}

/** Ranges count the bytes of the uncompressed body. */
function sendRange(req, res, body) {
  const ranges = req.range(body.length, { combine: true });
  if (ranges === UNSATISFIABLE) {
    res.set("Content-Range", `bytes */${body.length}`);
    throw new ApiError(416, "RANGE_NOT_SATISFIABLE");
  }
  if (ranges.type !== "bytes" || ranges.length !== 1) return res.send(body);
  const [{ start, end }] = ranges;
  res.status(206).set("Content-Range", `bytes ${start}-${end}/${body.length}`);
  res.set("Cache-Control", "no-store, no-transform").send(body.subarray(start, end + 1));
}

export async function sendBundle(req, res) {
  const { etag, gzipped, plain } = await bundleOf(req.ctx, req, req.params.id);
  res.type("json").vary("Accept-Encoding").set({ ETag: etag, "Accept-Ranges": "bytes" });
  if (req.get("Range") && (req.get("If-Range") ?? etag) === etag) sendRange(req, res, await plain());
  else if (req.acceptsEncodings("gzip")) res.set("Content-Encoding", "gzip").send(gzipped);
  else res.send(await plain());
}
