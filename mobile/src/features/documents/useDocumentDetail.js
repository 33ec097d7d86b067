import { earlierVersions, indexById, loadDocuments, newestVersion, sortBy } from "@cooperative-erp/domain";
import { useLiveQuery } from "../records";
import { toEntries } from "./library";

/** A document's entry with its `newest` and `earlier` versions, or null if this device has no such document. */
export const useDocumentDetail = (cboId, documentId) =>
  useLiveQuery(
    async (view) => {
      const documents = await loadDocuments(view, cboId);
      const byId = indexById(documents);
      const document = byId.get(documentId);
      if (!document) return null;
      return {
        ...(await toEntries(view, [document]))[0],
        author: await view.get("users", document.created_by),
        newest: newestVersion(document, documents),
        earlier: earlierVersions(document, byId),
      };
    },
    [cboId, documentId],
  );

/** Who has opened, downloaded or exported a document, latest first. */
export const useAccessLog = ({ id, cbo_id }) =>
  useLiveQuery(
    async (view) => {
      const people = indexById(await view.list("users"));
      const entries = (await view.list("document_views", cbo_id)).filter((entry) => entry.document_id === id);
      return sortBy(entries, (entry) => -entry.at).map((entry) => ({ ...entry, user: people.get(entry.user_id) }));
    },
    [id, cbo_id],
  );
