// What can be done to a document that has been saved.
import { isProof, JPEG, newId, OWNER_TABLES, PDF, PNG } from "@cooperative-erp/domain";
import { askForText, askToConfirm, toast } from "../../components";
import { t } from "../../i18n";
import { fileNameFor } from "../../services/output/fileName";
import { shareFile } from "../../services/output/shareFile";
import { saveRecord, saveRecords, today, view } from "../records";
import { getSession } from "../session";
import { loadPointedAt, POINTERS } from "./attachments";
import { deviceFiles } from "./files/deviceFiles";
import { fetchFile } from "./files/transfers";
import { documentName, ownerName } from "./words";

export const EXTENSIONS = { [PDF]: "pdf", [JPEG]: "jpg", [PNG]: "png" };

/** Logs that the user has seen these, if they are identity documents. */
export async function logAccess(documents, action) {
  const entry = { user_id: getSession().user.id, action, at: Date.now() };
  const rows = documents.filter(isProof).map(({ id, cbo_id }) => ({ ...entry, id: newId(), cbo_id, document_id: id }));
  if (rows.length > 0) await saveRecords(rows.map((row) => ({ table: "document_views", row })));
}

/**
 * Keeps the owner's photo or resolution field naming `document`, or nothing once it is deleted. A profile or meeting
 * that has been submitted is left alone: a change would send it for review again, or be refused.
 */
export async function pointerWrites(document) {
  const { field, kind } = POINTERS[document.owner_type];
  const table = OWNER_TABLES[document.owner_type];
  const owner = await view.get(table, document.owner_id);
  if (!owner || document.kind !== kind || ["submitted", "approved"].includes(owner.status)) return [];
  const current = await loadPointedAt(view, owner[field]);
  const isTheOne = document.deleted_on ? current?.id === document.id : !current || current.id === document.replaces_id;
  return isTheOne ? [{ table, row: { ...owner, [field]: document.deleted_on ? null : document.id } }] : [];
}

async function saveWithPointer(row) {
  await saveRecords([{ table: "documents", row }, ...(await pointerWrites(row))]);
}

/** Gives whether the user went through with it. */
export async function deleteDocument(document) {
  const agreed = await askToConfirm({
    title: t("documents.detail.deleteTitle"),
    message: t("documents.detail.deleteMessage"),
    confirmLabel: t("common.delete"),
    danger: true,
  });
  if (!agreed) return false;
  await saveWithPointer({ ...document, deleted_on: today() });
  toast.success(t("documents.detail.deleted"));
  return true;
}

export const restoreDocument = (document) => saveWithPointer({ ...document, deleted_on: null });

export const verifyDocument = (document) =>
  saveRecord("documents", { ...document, status: "verified", return_reason: null });

export async function returnDocument(document) {
  const return_reason = await askForText({
    title: t("documents.detail.returnTitle"),
    label: t("documents.detail.returnReason"),
    confirmLabel: t("documents.detail.return"),
  });
  if (return_reason) await saveRecord("documents", { ...document, status: "returned", return_reason });
}

export const fileTitleOf = ({ document, owner }) =>
  `${ownerName(document.owner_type, owner)} ${documentName(document)}`;

export async function shareDocument(entry) {
  const { document } = entry;
  const bytes = await fetchFile(await deviceFiles(), document.id);
  await logAccess([document], "exported");
  await shareFile(fileNameFor(fileTitleOf(entry), EXTENSIONS[document.mime]), bytes, document.mime);
}

export const retryUploads = async (ids) => (await deviceFiles()).queue.retry(ids);
