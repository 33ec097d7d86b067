// A member's photo and a CBO's or meeting's resolution are chosen in the owner's own form, and saved along with it.
import {
  gapTaskId,
  loadDocument,
  loadDocuments,
  newestVersion,
  OWNER_TABLES,
  refusal,
  withTaskStatus,
} from "@cooperative-erp/domain";
import { today, view } from "../records";
import { getSession } from "../session";
import { findPart } from "./capture/parts";

/** By owner type: the field that names its main document, and that document's kind. */
export const POINTERS = {
  member: { field: "photo_doc_id", kind: "photo" },
  cbo: { field: "resolution_doc_id", kind: "resolution" },
  meeting: { field: "resolution_doc_id", kind: "resolution" },
};

/** The document in use that an owner's field leads to, through any replacements. */
export async function loadPointedAt(reader, id) {
  const document = id && (await loadDocument(reader, id));
  if (!document) return undefined;
  const newest = newestVersion(document, await loadDocuments(reader, document.cbo_id));
  return newest.deleted_on ? undefined : newest;
}

/** The writes that add a document: its row, and the end of the task that asked for it. */
export async function newDocumentWrites(part, details) {
  const row = { ...details, ...part, added_at: Date.now() };
  const task = await view.get("tasks", gapTaskId(getSession().user.id, row));
  const finishes = task && task.status !== "done";
  return [
    { table: "documents", row },
    ...(finishes ? [{ table: "tasks", row: withTaskStatus(task, "done", today()) }] : []),
  ];
}

/** What to hand `saveRecords` for a row of `members`, `cbos` or `meetings` that has a photo or resolution field. */
export async function withAttachments(table, row) {
  const owner_type = Object.keys(OWNER_TABLES).find((type) => OWNER_TABLES[type] === table);
  const { field, kind } = POINTERS[owner_type];
  const [id, storedId] = [row[field] ?? null, (await view.get(table, row.id))?.[field] ?? null];
  const owner = { table, row };
  if (id === storedId || (id && (await loadDocument(view, id)))) return [owner];

  const earlier = await loadPointedAt(view, storedId);
  if (!id) return earlier ? [owner, { table: "documents", row: { ...earlier, deleted_on: today() } }] : [owner];
  const part = await findPart(id);
  if (!part) throw refusal("FILE_LOST", field);
  const details = { owner_type, owner_id: row.id, cbo_id: row.cbo_id ?? row.id, kind, replaces_id: earlier?.id };
  return [owner, ...(await newDocumentWrites(part, details))];
}
