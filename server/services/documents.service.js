// Storing and serving the bytes of documents. A file's key is its document's id; its path is its checksum.
import { createHash } from "node:crypto";
import {
  awaitsConsent,
  cboIdOfOwner,
  changedFields,
  detectMime,
  DOCUMENT_KINDS,
  FILE_HEAD_BYTES,
  fileProblem,
  isProof,
  isSupervising,
  loadDocument,
  loadDocuments,
  newestVersion,
  newId,
  OWNER_TABLES,
  problem,
  problemMessage,
  refusal,
} from "@cooperative-erp/domain";
import { locateRecords } from "../repos/records.repo.js";
import { ApiError } from "../utils/apiError.js";
import { enterBlock } from "./auth.service.js";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

const FILE_STATUSES = { FILE_EMPTY: 422, FILE_TOO_LARGE: 413 };

/** Takes in a stream, noting its size, checksum and type as it passes. */
export async function receiveFile(ctx, stream) {
  const hash = createHash("sha256");
  let [size_bytes, head] = [0, Buffer.alloc(0)];
  // The stream may fail before it is read; the loop below then throws the same error.
  stream.on("error", () => {});
  async function* measured() {
    for await (const chunk of stream) {
      if (head.length < FILE_HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, FILE_HEAD_BYTES)]);
      size_bytes += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  }
  const held = await ctx.files.receive(measured());
  return { ...held, facts: { size_bytes, sha256: hash.digest("hex"), mime: detectMime(head) } };
}

/** The block in which to look for a row: the caller's own, or for an admin whichever holds it. */
async function enterBlockOf(ctx, { actor, block }, table, id) {
  const holders = actor.role === "admin" ? await locateRecords(ctx.db, table, [id]) : [];
  const isElsewhere = holders.length > 0 && holders.every(({ block_id }) => block_id !== block.id);
  return isElsewhere ? enterBlock(ctx, actor, holders[0].block_id) : { actor, block };
}

function assertFitFile(claimed, facts) {
  const fault =
    fileProblem({ ...claimed, ...facts }) || (claimed.mime !== facts.mime && problem("FILE_NOT_AS_CLAIMED"));
  if (!fault) return;
  const answer = { message: problemMessage(fault), details: { problems: [fault] } };
  throw new ApiError(FILE_STATUSES[fault.code] ?? 415, fault.code, answer);
}

async function assertMayStore(view, file) {
  if (!file.cbo_id) throw refusal("MISSING_OWNER", "owner_id");
  if (!(await view.reaches(file.cbo_id))) throw refusal("OUT_OF_SCOPE");
  if (!DOCUMENT_KINDS[file.kind].owners.includes(file.owner_type)) throw refusal("DOCUMENT_WRONG_OWNER", "kind");
  const [row, receipt] = [await view.get("documents", file.id), await view.get("document_files", file.id)];
  const isOther = (stored, names) => stored && changedFields(stored, file, names).length > 0;
  const subject = ["owner_type", "owner_id", "kind", "mime"];
  if (isOther(row, subject) || isOther(receipt, [...subject, "sha256"])) throw new ApiError(409, "FILE_ID_TAKEN");
  if (row?.sha256 && row.sha256 !== file.sha256) throw refusal("FILE_CHECKSUM");
  if (row?.deleted_on && !receipt) throw refusal("DOCUMENT_DELETED");
  const owner = await view.get(OWNER_TABLES[file.owner_type], file.owner_id);
  if (awaitsConsent(row ?? file, owner)) throw refusal("STORAGE_CONSENT_MISSING");
}

export async function storeDocument(ctx, caller, claimed, received) {
  assertFitFile(claimed, received.facts);
  const { actor, block } = await enterBlockOf(ctx, caller, OWNER_TABLES[claimed.owner_type], claimed.owner_id);
  await writeRecords(ctx, { blockId: block.id, actor }, async (tx) => {
    const file = {
      ...claimed,
      ...received.facts,
      cbo_id: await cboIdOfOwner(claimed, tx.view),
      remote_key: claimed.id,
    };
    await assertMayStore(tx.view, file);
    // Under the block's lock, which the sweep of unused files takes too. A repeat puts back a file that was lost.
    await received.keepAs([block.id, tx.block.epoch, file.sha256]);
    if (!(await tx.view.get("document_files", file.id))) await tx.put("document_files", file);
  });
  return { remote_key: claimed.id };
}

async function isInBin(view, { id, cbo_id }) {
  return Boolean(newestVersion(await loadDocument(view, id), await loadDocuments(view, cbo_id)).deleted_on);
}

/** A stream of the file with its `receipt`, for someone who may see its owner. */
export async function openDocument(ctx, caller, remoteKey) {
  const { actor, block } = await enterBlockOf(ctx, caller, "document_files", remoteKey);
  const scope = { blockId: block.id, actor };
  const view = readView(ctx, scope);
  const receipt = await view.get("document_files", remoteKey);
  if (!receipt) throw new ApiError(404, "NOT_FOUND");
  if (!(await view.reaches(receipt.cbo_id))) throw refusal("OUT_OF_SCOPE");
  if (!isSupervising(actor) && (await isInBin(view, receipt))) throw new ApiError(404, "DOCUMENT_DELETED");
  if (isProof(receipt)) {
    const entry = { id: newId(), cbo_id: receipt.cbo_id, document_id: receipt.id, user_id: actor.id };
    await writeRecords(ctx, scope, (tx) =>
      tx.put("document_views", { ...entry, action: "downloaded", at: ctx.config.now() }),
    );
  }
  const stream = await ctx.files.read([block.id, block.epoch, receipt.sha256]);
  if (!stream) throw new ApiError(404, "NOT_FOUND");
  return { receipt, stream };
}
