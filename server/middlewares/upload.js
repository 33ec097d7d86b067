// Streams a request's one file into the file store, so that memory does not grow with its size.
import { MAX_DOCUMENT_BYTES, problemMessage } from "@cooperative-erp/domain";
import multer from "multer";
import { receiveFile } from "../services/documents.service.js";
import { ApiError } from "../utils/apiError.js";

const LIMITS = { fileSize: MAX_DOCUMENT_BYTES, files: 1, fields: 20, fieldSize: 1024, fieldNestingDepth: 0 };
const MAX_REQUEST_BYTES = MAX_DOCUMENT_BYTES + 64 * 1024;

function tooLarge() {
  const problem = { code: "FILE_OVER_LIMIT", params: { max: MAX_DOCUMENT_BYTES / 1_048_576 } };
  return new ApiError(413, problem.code, { message: problemMessage(problem), details: { problems: [problem] } });
}

const parse = multer({
  limits: LIMITS,
  storage: {
    _handleFile(req, { stream }, done) {
      req.once("close", () => req.complete || stream.destroy(new Error("The upload was cut off.")));
      receiveFile(req.ctx, stream).then((received) => done(null, { received }), done);
    },
    _removeFile: (_req, file, done) => Promise.resolve(file.received?.discard()).then(() => done(null), done),
  },
}).single("file");

function explained(error) {
  if (error.code === "LIMIT_FILE_SIZE") return tooLarge();
  // Only the disk's errors come from a system call; the rest are faults in the form.
  return error.syscall
    ? error
    : new ApiError(400, "BAD_UPLOAD", { message: `The form cannot be read: ${error.message}` });
}

/** Sets `req.body` and `req.file.received`, which the route must discard when it is done. */
export function readUpload(req, res, next) {
  if (Number(req.get("Content-Length")) > MAX_REQUEST_BYTES) return next(tooLarge());
  return parse(req, res, (error) => next(error && explained(error)));
}

export async function discardUpload(error, req, _res, next) {
  await req.file?.received.discard();
  next(error);
}
