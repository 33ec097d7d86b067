// The checks on a file that the device runs before keeping it and the server before storing it.
import { filetypemime } from "magic-bytes.js";
import { problem } from "../records/problem.js";
import { DOCUMENT_KINDS, PDF } from "./kinds.js";

/** How much of a file's start `detectMime` needs. */
export const FILE_HEAD_BYTES = 1024;

/** The type that a file's first bytes show, whatever its name says. */
export function detectMime(bytes) {
  const head = bytes.subarray(0, FILE_HEAD_BYTES);
  // Some programs write a byte order mark or blank lines before a PDF's header, which readers accept.
  return /^(\xEF\xBB\xBF)?\s*%PDF-/.test(String.fromCharCode(...head)) ? PDF : filetypemime(head)[0];
}

/** Rounds up, so that a file just over a limit never reads as being at it. */
export const fileTooLarge = (size, maxBytes) =>
  problem("FILE_TOO_LARGE", "file", {
    size: Math.ceil((size / maxBytes) * Math.round(maxBytes / 1_048_576) * 10) / 10,
    max: Math.round(maxBytes / 1_048_576),
  });

const WRONG_TYPE = { resolution: "FILE_NOT_PDF", photo: "FILE_NOT_JPEG" };

/** What stops a file of this type and size from being a document of `kind`, if anything does. */
export function fileProblem({ kind, mime, size_bytes }) {
  const { mimes, maxBytes } = DOCUMENT_KINDS[kind];
  if (size_bytes === 0) return problem("FILE_EMPTY", "file");
  if (size_bytes > maxBytes) return fileTooLarge(size_bytes, maxBytes);
  return !mimes.includes(mime) && problem(WRONG_TYPE[kind] ?? "FILE_NOT_PROOF", "file");
}
