import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { asField, Button, Caption, Dialog, ListRow, Notice, Row } from "../../../components";
import { Labelled } from "../../../components/inputs/Labelled";
import { errorText } from "../../../i18n";
import { useDraft } from "../../records";
import { AttachPdfButton } from "../capture/AttachPdfButton";
import { Thumbnail } from "../Thumbnail";
import { UploadChip } from "../UploadChip";
import { FileViewer } from "../viewer/FileViewer";
import { sizeLine } from "../words";
import { ScanDialog } from "./ScanDialog";
import { useAttachment } from "./useAttachment";

function ResolutionBox({ label, hint, value, onChange, error, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const { document, file, attach, remove } = useAttachment(value, onChange);
  // Android may end the app while the camera is open; the pages so far come back with the screen.
  const scan = useDraft(`scan/${name}/${params?.cboId}/${params?.meetingId}`);
  const [changedPages, setChangedPages] = useState();
  const pages = changedPages ?? scan.draft ?? [];
  const [dialog, setDialog] = useState();
  const [failure, setFailure] = useState();

  function keepPages(next) {
    setChangedPages(next);
    (next.length > 0 ? scan.save(next) : scan.clear()).catch(setFailure);
  }
  const close = () => setDialog(undefined);
  const open = () =>
    document
      ? navigation.navigate("Document", { cboId: document.cbo_id, documentId: document.id })
      : setDialog("preview");

  return (
    <Labelled label={label} error={error} hint={disabled ? undefined : (hint ?? t("documents.field.resolutionHint"))}>
      {file && (
        <ListRow
          leading={<Thumbnail id={file.id} icon="file-pdf-box" />}
          title={t("documents.field.resolutionPdf")}
          subtitle={sizeLine(file)}
          onPress={open}
        >
          {document ? <UploadChip document={document} /> : <Caption>{t("documents.field.savedWithForm")}</Caption>}
        </ListRow>
      )}
      {disabled && !file && <Caption>{t("documents.field.none")}</Caption>}
      {!disabled && (
        <Row wrap top>
          <Button
            compact
            grow
            variant="secondary"
            icon="camera-outline"
            label={
              pages.length > 0 ? t("documents.field.resumeScan", { count: pages.length }) : t("documents.field.scan")
            }
            onPress={() => (setFailure(undefined), setDialog("scan"))}
          />
          <AttachPdfButton onPart={attach} onFailure={setFailure} />
          {file && <Button compact variant="ghost" label={t("documents.field.remove")} onPress={remove} />}
        </Row>
      )}
      {failure && <Notice tone="danger" message={errorText(failure)} />}
      {dialog === "scan" && <ScanDialog pages={pages} onChange={keepPages} onPdf={attach} onClose={close} />}
      {dialog === "preview" && file && (
        <Dialog wide title={t("documents.field.resolutionPdf")} onClose={close}>
          <FileViewer file={file} name={t("documents.field.resolutionPdf")} />
        </Dialog>
      )}
    </Labelled>
  );
}

/** A CBO's or meeting's resolution, for `resolution_doc_id`. Save the form's row through `withAttachments`. */
export const ResolutionField = asField(ResolutionBox);
