import { fileTooLarge, problem, Refusal } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../i18n";
import { haptics } from "../../services/haptics";
import { MAX_PICTURE_BYTES, pickFromGallery } from "../../services/pictures/pickPicture";
import { Button } from "../Button";
import { Row, Stack } from "../Layout";
import { Notice } from "../Notice";
import { Camera } from "./Camera";

function bytesOf({ size, bytes }) {
  if (size === 0) throw new Refusal([problem("FILE_EMPTY")]);
  if (!bytes) throw new Refusal([fileTooLarge(size, MAX_PICTURE_BYTES)]);
  return bytes;
}

/**
 * A camera button and the file picker beside it. `onPicture` gets the bytes as they came, and what it throws is
 * shown. With `live`, the picker is offered only once the camera has proved unusable. Nothing is kept.
 * `children(showFailure)` adds buttons to the row, whose failures show in the same place.
 */
export function PictureButtons({ label, pickLabel, facing = "back", live, onPicture, children }) {
  const { t } = useTranslation();
  const [cameraOpen, setCameraOpen] = useState(false);
  const [working, setWorking] = useState(false);
  const [obstacle, setObstacle] = useState();
  const [failure, setFailure] = useState();

  async function receive(picking) {
    setFailure(undefined);
    try {
      const picked = await picking;
      setWorking(true);
      if (picked) await onPicture(bytesOf(picked));
    } catch (error) {
      haptics.error();
      setFailure(error);
    } finally {
      setWorking(false);
    }
  }

  function closeCamera(outcome) {
    setCameraOpen(false);
    setObstacle(outcome.obstacle);
    return receive(outcome.picked);
  }

  return (
    <Stack gap="sm">
      {obstacle && (
        <Notice
          role="alert"
          tone="warning"
          icon="camera-off-outline"
          title={t(`documents.camera.${obstacle}Title`)}
          message={t(`documents.camera.${obstacle}`)}
        />
      )}
      <Row wrap top>
        <Button
          compact
          grow
          variant="secondary"
          icon="camera-outline"
          label={label}
          busy={cameraOpen || working}
          onPress={() => setCameraOpen(true)}
        />
        {(obstacle || !live) && (
          <Button
            compact
            grow
            variant={obstacle ? "primary" : "secondary"}
            icon="image-outline"
            label={pickLabel ?? t("documents.camera.pick")}
            onPress={() => void receive(pickFromGallery())}
          />
        )}
        {children?.(setFailure)}
      </Row>
      {failure && <Notice tone="danger" message={errorText(failure)} />}
      {cameraOpen && <Camera facing={facing} onDone={closeCamera} />}
    </Stack>
  );
}
