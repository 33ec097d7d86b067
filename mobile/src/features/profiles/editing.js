// What the forms of a profile share: saving only what was changed, and sending an approved profile back for review.
import { changedFields, needsNewReview, REVIEWED_FIELDS } from "@cooperative-erp/domain";
import { object } from "yup";
import { saveRecords, view } from "../records";

/** The schema of a form whose values become a row, and are checked as one, only when it is saved. */
export const CHECKED_ON_SAVE = object();

export const tidyName = (text) => text?.replace(/\s+/g, " ").trim() || null;

/**
 * The stored row with the changes that a form made to `opened`, the row as it was when the form was first shown.
 * If someone else has since changed one of the same fields, it keeps the old version, so that sync raises a conflict.
 */
export async function withEdits(table, opened, edited) {
  const stored = await view.get(table, opened.id);
  if (!stored) return { ...opened, ...edited };
  const changed = changedFields(opened, edited, Object.keys(edited));
  const contested = changedFields(stored, edited, changedFields(opened, stored, changed));
  const edits = Object.fromEntries(changed.map((name) => [name, edited[name]]));
  return { ...stored, ...edits, version: contested.length > 0 ? opened.version : stored.version };
}

/** The CBOs whose approved details these writes change. */
async function reviewedCboIds(writes) {
  const ids = new Set();
  for (const { table, row, remove } of writes.filter((write) => write.table in REVIEWED_FIELDS)) {
    const before = await view.get(table, remove ?? row.id);
    if (needsNewReview(table, before, row)) ids.add(table === "cbos" ? row.id : (row ?? before).cbo_id);
  }
  return [...ids];
}

/** Saves writes as one step. Each approved profile that they change is submitted again with them. */
export async function saveProfileWrites(writes) {
  const approved = (await view.getMany("cbos", await reviewedCboIds(writes))).filter(
    (cbo) => cbo.status === "approved",
  );
  const isWriteOf = (cbo) => (write) => write.table === "cbos" && write.row?.id === cbo.id;
  const resubmitted = approved.map((cbo) => ({
    table: "cbos",
    row: { ...(writes.find(isWriteOf(cbo))?.row ?? cbo), status: "submitted" },
  }));
  await saveRecords([...resubmitted, ...writes.filter((write) => !approved.some((cbo) => isWriteOf(cbo)(write)))]);
}

/** Gives `saveThen(next)`, a handler that saves and then, once the draft is gone, calls `next` with what was saved. */
export const savingWith = (form, save) => (next) => async () => {
  let saved;
  if (await form.submitWith(async (values) => (saved = await save(values)))()) next(saved);
};
