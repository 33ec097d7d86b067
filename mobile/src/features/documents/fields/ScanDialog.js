import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, ProgressBar } from "../../../components";
import { dropParts, joinParts } from "../capture/parts";
import { PartsBox } from "../capture/PartsBox";

/** Scans a resolution's pages into one PDF. Closing it keeps the pages for when it is opened again. */
export function ScanDialog({ pages, onChange, onPdf, onClose }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState();

  async function finish() {
    try {
      await onPdf(await joinParts(pages, "resolution", setProgress));
    } finally {
      setProgress(undefined);
    }
    onChange([]);
    onClose();
    await dropParts(pages);
  }

  const makePdf = (
    <Button
      grow
      icon="file-pdf-box"
      label={t("documents.field.makePdf")}
      disabledReason={pages.length === 0 ? t("documents.field.noPages") : undefined}
      onPress={finish}
    />
  );
  return (
    <Dialog wide title={t("documents.field.scanTitle")} onClose={onClose} actions={makePdf}>
      <PartsBox hideLabel noPdf shape="pages" value={pages} onChange={onChange} />
      {progress !== undefined && <ProgressBar value={progress} label={t("documents.capture.shrinking")} />}
    </Dialog>
  );
}
