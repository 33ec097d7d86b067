// A viewfinder of our own: the browser's file input never reports a denial, and on a laptop opens no camera.
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { pickFromCamera } from "../../services/pictures/pickPicture";
import { colors, radii } from "../../theme";
import { Button } from "../Button";
import { Dialog } from "../overlays/Dialog";

const FINDER = { width: "100%", maxHeight: "58vh", borderRadius: radii.small, background: colors.text };

const stop = (stream) => stream?.getTracks().forEach((track) => track.stop());

async function snapshot(video) {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext("2d").drawImage(video, 0, 0);
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", 0.95));
  return { size: jpeg.size, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
}

export function Camera({ facing, onDone }) {
  const { t } = useTranslation();
  const video = useRef(null);
  const done = useRef(onDone);
  const [stream, setStream] = useState();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    // A page from a plain HTTP server gets no viewfinder, but a phone's browser still opens its camera app.
    if (!navigator.mediaDevices) return void pickFromCamera(facing).then((picked) => done.current({ picked }));
    const facingMode = facing === "front" ? "user" : "environment";
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode, width: { ideal: 2560 } } });
    opening.then(setStream, ({ name }) =>
      done.current({ obstacle: name === "NotAllowedError" ? "denied" : "missing" }),
    );
    return () => opening.then(stop, () => undefined);
  }, [facing]);

  if (!stream) return null;
  const shutter = (
    <Button
      grow
      icon="camera"
      label={t("documents.camera.shutter")}
      busy={!isLive}
      disabled={!isLive}
      onPress={async () => onDone({ picked: await snapshot(video.current) })}
    />
  );
  function attach(element) {
    video.current = element;
    if (element && !element.srcObject) element.srcObject = stream;
  }
  return (
    <Dialog wide title={t("documents.camera.title")} onClose={() => onDone({})} actions={shutter}>
      <video ref={attach} aria-hidden autoPlay muted playsInline onPlaying={() => setIsLive(true)} style={FINDER} />
    </Dialog>
  );
}
