import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Notice, ProgressBar, QueryState, toast } from "../../../components";
import { errorText } from "../../../i18n";
import { useDocumentBytes } from "../useDocumentBytes";
import { PageViewer } from "./PageViewer";

/** Shows a document or a part, downloading it first if need be. `onOpen` runs once, when there is something to see. */
export function FileViewer({ file, name, onOpen }) {
  const { t } = useTranslation();
  const query = useDocumentBytes(file.id);
  const opened = useRef(onOpen);
  useEffect(() => {
    if (query.data) opened.current?.().catch(toast.error);
  }, [query.data]);

  if (query.progress !== undefined)
    return <ProgressBar value={query.progress} label={t("documents.viewer.downloading")} />;
  if (query.error?.code === "FILE_NOT_SENT") return <Notice message={errorText(query.error)} />;
  if (query.offline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("documents.viewer.notHereTitle")}
        message={t("documents.viewer.notHere")}
        actions={<Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={query.reload} />}
      />
    );
  }
  return <QueryState query={query}>{(bytes) => <PageViewer file={file} bytes={bytes} name={name} />}</QueryState>;
}
