// Reads `documents` and `document_files` rows together, as the documents that people see.
import { indexById } from "../values/index.js";
import { isPastRestoring } from "./bin.js";
import { cboIdOfOwner } from "./documents.tables.js";
import { showsMemberFace } from "./kinds.js";

/** A file that another program uploaded without a row is a document all the same, until someone saves one for it. */
export const documentOfFile = ({ version: _, ...file }) => ({ ...file, status: "unchecked" });

export function withLooseFiles(documents, files) {
  const ids = new Set(documents.map((document) => document.id));
  return [...documents, ...files.filter((file) => !ids.has(file.id)).map(documentOfFile)];
}

/** Those that nothing has replaced, deleted ones included: a deleted document takes its earlier versions with it. */
export function latestVersions(documents) {
  const replaced = new Set(documents.map((document) => document.replaces_id));
  return documents.filter((document) => !replaced.has(document.id));
}

export const documentsInUse = (documents) => latestVersions(documents).filter((document) => !document.deleted_on);

/** The versions before `document`, newest first. `byId` is a Map of the documents of its CBO. */
export function earlierVersions(document, byId) {
  const chain = new Set([document]);
  // A Set visits what is added to it while it is walked, and ends a circle.
  for (const version of chain) if (byId.has(version.replaces_id)) chain.add(byId.get(version.replaces_id));
  return [...chain].slice(1);
}

/** The version that has taken the place of `document`, or itself. */
export function newestVersion(document, documents) {
  const byId = indexById(documents);
  const descends = (other) => earlierVersions(other, byId).some(({ id }) => id === document.id);
  return latestVersions(documents).find(descends) ?? document;
}

/** Every document of a CBO, or of all that `view` knows, in every version. */
export const loadDocuments = async (view, cboId) =>
  withLooseFiles(...(await Promise.all([view.list("documents", cboId), view.list("document_files", cboId)])));

export async function loadDocument(view, id) {
  const [row, file] = await Promise.all([view.get("documents", id), view.get("document_files", id)]);
  if (!row) return file && documentOfFile(file);
  // A row from an outside program need not name its CBO.
  return row.cbo_id ? row : { ...row, cbo_id: await cboIdOfOwner(row, view) };
}

export const isExpired = (document, today) => Boolean(document.expires_on) && document.expires_on < today;

/** `owner` is the member, CBO or meeting that the document belongs to. */
export const awaitsConsent = (document, owner) => showsMemberFace(document) && owner?.storage_consent !== true;

/** The ids of the documents whose time in the bin is over, with the earlier versions that no other document has. */
export function purgeableIds(documents, today) {
  const byId = indexById(documents);
  const latest = latestVersions(documents);
  const idsOf = (heads) => heads.flatMap((head) => [head, ...earlierVersions(head, byId)]).map(({ id }) => id);
  const expired = latest.filter((head) => isPastRestoring(head, today));
  if (expired.length === 0) return [];
  const kept = new Set(idsOf(latest.filter((head) => !isPastRestoring(head, today))));
  return [...new Set(idsOf(expired))].filter((id) => !kept.has(id));
}
