import { DocumentFormScreen } from "../../screens/documents/DocumentFormScreen";
import { DocumentGapsScreen } from "../../screens/documents/DocumentGapsScreen";
import { DocumentScreen } from "../../screens/documents/DocumentScreen";
import { DocumentsScreen } from "../../screens/documents/DocumentsScreen";

export const documentsRoutes = [
  {
    name: "Documents",
    component: DocumentsScreen,
    titleKey: "documents.title",
    path: "documents",
    menu: { icon: "folder-outline", order: 15 },
  },
  {
    name: "DocumentGaps",
    component: DocumentGapsScreen,
    titleKey: "documents.block.title",
    path: "document-gaps",
    roles: ["supervisor", "admin"],
    menu: { icon: "folder-alert-outline", order: 16 },
  },
  { name: "DocumentForm", component: DocumentFormScreen, titleKey: "documents.add", path: "documents/new" },
  {
    name: "Document",
    component: DocumentScreen,
    titleKey: "tables.documents",
    path: "cbos/:cboId/documents/:documentId",
  },
];
