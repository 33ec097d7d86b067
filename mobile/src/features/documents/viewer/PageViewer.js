import { refusal } from "@cooperative-erp/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LoadingState, Notice, Stack, useIsWide } from "../../../components";
import { EmbeddedPage } from "../../../components/embedded/EmbeddedPage";
import { errorText } from "../../../i18n";
import { colors, radii } from "../../../theme";
import { THUMBNAIL_SIZE } from "../capture/pictures";
import { deviceFiles } from "../files/deviceFiles";
import { openInViewer, VIEWER_PAGE } from "../viewerPage";
import { ViewerControls } from "./ViewerControls";

async function keepThumbnail(id, opened) {
  const { shelf } = await deviceFiles();
  if (!shelf.has(id, "thumb")) await shelf.put(id, "thumb", await opened.pageAsJpeg(1, THUMBNAIL_SIZE));
}

export function PageViewer({ file, bytes, name }) {
  const { t } = useTranslation();
  const height = Math.max(280, useWindowDimensions().height * (useIsWide() ? 0.68 : 0.58));
  const [opened, setOpened] = useState();
  const [place, setPlace] = useState({ number: 1, zoom: 1 });
  const [failure, setFailure] = useState();

  useEffect(() => {
    if (!opened) return;
    const label = `${name}, ${t("documents.viewer.page", { number: place.number, pageCount: opened.pageCount })}`;
    opened.show({ ...place, label }).catch(setFailure);
  }, [opened, place, name, t]);

  // A list shows an icon in place of a thumbnail that could not be made.
  useEffect(() => void (opened && keepThumbnail(file.id, opened).catch(() => undefined)), [file.id, opened]);

  if (failure) return <Notice tone="danger" message={errorText(failure)} />;
  return (
    <Stack gap="none">
      <View style={[styles.stage, { height }]}>
        {!opened && <LoadingState />}
        <EmbeddedPage
          source={VIEWER_PAGE}
          title={name}
          onReady={(page) => openInViewer(page, bytes, file.mime).then(setOpened, setFailure)}
          onFail={() => setFailure(refusal("PDF_NOT_SHOWN"))}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {opened && (
        <ViewerControls
          {...place}
          pageCount={opened.pageCount}
          onChange={(change) => setPlace({ ...place, ...change })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: "center", overflow: "hidden", borderRadius: radii.small, backgroundColor: colors.border },
});
