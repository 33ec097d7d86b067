// What follows for documents when their owners change. Removing a receipt hides a file; the sweep deletes its bytes.
import { awaitsConsent, loadDocuments } from "@cooperative-erp/domain";

async function withdrawFiles({ tx, ctx }, documents) {
  const receipts = await tx.view.getMany(
    "document_files",
    documents.map(({ id }) => id),
  );
  for (const { id } of receipts) await tx.remove("document_files", id);
  if (receipts.length > 0) tx.transaction.afterCommit(() => void ctx.fileChores.tidy(tx.block.id));
}

const documentsOf = async (tx, owner) =>
  (await loadDocuments(tx.view, owner.cbo_id ?? owner.id)).filter((document) => document.owner_id === owner.id);

export async function followConsent(context) {
  const { row, before, tx } = context;
  if (!before?.storage_consent || row?.storage_consent) return;
  const faces = (await documentsOf(tx, before)).filter((document) => awaitsConsent(document, row));
  await withdrawFiles(context, faces);
}

/** The documents of a deleted member, meeting or CBO go to the bin. */
export async function binWithOwner({ row, before, tx }) {
  if (row) return;
  for (const document of await documentsOf(tx, before)) {
    const binned = { ...document, cbo_id: before.cbo_id ?? before.id, deleted_on: tx.today };
    if (!document.deleted_on) await tx.put("documents", binned);
  }
}

export async function followDocument(context) {
  const { row, before, tx } = context;
  const receipt = await tx.view.get("document_files", (row ?? before).id);
  if (!receipt) return;
  // A row deleted outright leaves its file in the bin, like any other.
  if (!row) await tx.put("document_files", { ...receipt, deleted_on: tx.today });
  // A row that follows its file may be the first word that the file is a card.
  else if (awaitsConsent(row, await tx.view.get("members", row.owner_id))) await withdrawFiles(context, [row]);
}
