import { loadDocument, OWNER_TABLES } from "@cooperative-erp/domain";
import { documentName, ownerName } from "./words";

async function titleOf(document, { view }) {
  const owner = await view.get(OWNER_TABLES[document.owner_type], document.owner_id);
  return `${documentName(document)} · ${ownerName(document.owner_type, owner)}`;
}

export const documentPresenters = {
  documents: { title: titleOf, route: ({ id }, cboId) => ["Document", { cboId, documentId: id }] },
  document_views: {
    async title({ action, document_id }, { view, t }) {
      const document = await loadDocument(view, document_id);
      return `${t(`values.${action}`)}: ${document ? await titleOf(document, { view }) : t("tables.documents")}`;
    },
  },
};
