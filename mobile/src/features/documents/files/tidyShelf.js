// Brings the shelf in line with the records, after a sync.
import { daysAfter, indexById, isPastRestoring, RESTORE_DAYS } from "@cooperative-erp/domain";

/**
 * An own file that the server lacks is kept for 30 days after its document has gone: it may belong to a draft, to a
 * CBO that was taken away by mistake or to a reset that will be undone.
 */
function tidyOwn(shelf, id, { document, receipt, today }) {
  const entry = shelf.entry(id);
  if (document ? isPastRestoring(document, today) : !entry) return shelf.drop(id);
  if (receipt) return entry && shelf.markSent(id);
  const idleSince = document ? (document.deleted_on ?? undefined) : (entry.idleSince ?? today);
  if (!document && daysAfter(idleSince, RESTORE_DAYS) < today) return shelf.drop(id);
  return (!entry || entry.idleSince !== idleSince) && shelf.note(id, { idleSince });
}

export async function tidyShelf({ shelf, view, today }) {
  const ids = shelf.ids();
  const documents = indexById(await view.getMany("documents", ids));
  const receipts = indexById(await view.getMany("document_files", ids));
  for (const id of ids) {
    const facts = { document: documents.get(id), receipt: receipts.get(id), today };
    if (shelf.entry(id) || shelf.has(id, "own")) await tidyOwn(shelf, id, facts);
    // A copy lasts only as long as the server's: that is how withdrawn consent reaches other people's devices.
    else if (!facts.receipt && !shelf.has(id, "entry")) await shelf.drop(id);
  }
}

/** The receipts of the files on this device that the server also holds. Nothing else may be freed. */
export const loadFreeable = ({ shelf, view }) => view.getMany("document_files", shelf.ids().filter(shelf.holds));

/** The documents whose only file is on this device. */
export async function loadUnsent({ shelf, view }) {
  const ids = shelf.unsentIds();
  const onServer = indexById(await view.getMany("document_files", ids));
  return (await view.getMany("documents", ids)).filter(({ id, deleted_on }) => !deleted_on && !onServer.has(id));
}
