import { awaitsConsent, OWNER_TABLES } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Chip, ProgressBar } from "../../components";
import { useLiveQuery } from "../records";
import { useFileFact } from "./files/deviceFiles";

const LOOKS = {
  uploaded: { tone: "success", icon: "cloud-check-outline" },
  on_server: { tone: "info", icon: "cloud-download-outline" },
  pending: { tone: "warning", icon: "clock-outline" },
  failed: { tone: "danger" },
  local_only: { tone: "neutral", icon: "cellphone-lock" },
  elsewhere: { tone: "neutral", icon: "cellphone-arrow-down" },
};

/** Where a document's file is, for this device: a key of LOOKS. */
export function uploadStateOf({ document, owner, onServer }, { shelf, queue }) {
  const { id } = document;
  if (onServer) return shelf.holds(id) ? "uploaded" : "on_server";
  if (!shelf.entry(id) && !shelf.has(id, "own")) return "elsewhere";
  if (document.deleted_on || awaitsConsent(document, owner)) return "local_only";
  if (queue.wasSent(id)) return "uploaded";
  return shelf.entry(id)?.failure ? "failed" : "pending";
}

export function EntryUploadChip({ entry }) {
  const { t } = useTranslation();
  const state = useFileFact((files) => uploadStateOf(entry, files));
  const progress = useFileFact(({ queue }) => queue.progressOf(entry.document.id));
  if (progress === undefined) return state ? <Chip label={t(`documents.upload.${state}`)} {...LOOKS[state]} /> : null;
  return (
    <ProgressBar value={progress} label={t("documents.upload.sending", { percent: Math.round(progress * 100) })} />
  );
}

export function UploadChip({ document }) {
  const { data: entry } = useLiveQuery(
    async (view) => ({
      document,
      owner: await view.get(OWNER_TABLES[document.owner_type], document.owner_id),
      onServer: Boolean(await view.get("document_files", document.id)),
    }),
    [document],
  );
  return entry ? <EntryUploadChip entry={entry} /> : null;
}
