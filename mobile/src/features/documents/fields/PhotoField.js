import { useTranslation } from "react-i18next";
import { asField, Caption, IconButton, Row, Stack } from "../../../components";
import { PictureButtons } from "../../../components/camera/PictureButtons";
import { Labelled } from "../../../components/inputs/Labelled";
import { keepPicture } from "../capture/parts";
import { asPhoto } from "../capture/pictures";
import { Thumbnail } from "../Thumbnail";
import { UploadChip } from "../UploadChip";
import { useFetchedPhoto } from "../useDocumentBytes";
import { useAttachment } from "./useAttachment";

function PhotoBox({ label, value, onChange, error, disabled }) {
  const { t } = useTranslation();
  const { document, file, attach, remove } = useAttachment(value, onChange);
  useFetchedPhoto(document);
  return (
    <Labelled label={label} error={error}>
      {file && (
        <Row gap="md">
          <Thumbnail id={file.id} icon="account-outline" size={88} />
          <Stack grow gap="xs">
            {document ? <UploadChip document={document} /> : <Caption>{t("documents.field.photoReady")}</Caption>}
          </Stack>
          {!disabled && (
            <IconButton icon="trash-can-outline" label={t("documents.field.removePhoto")} onPress={remove} />
          )}
        </Row>
      )}
      {!disabled && (
        <PictureButtons
          label={t(file ? "documents.field.retakePhoto" : "documents.field.takePhoto")}
          onPicture={async (bytes) => attach(await keepPicture(await asPhoto(bytes)))}
        />
      )}
    </Labelled>
  );
}

/** A member's photo, for `photo_doc_id`. Save the form's row through `withAttachments`. */
export const PhotoField = asField(PhotoBox);
