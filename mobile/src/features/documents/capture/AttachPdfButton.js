import { detectMime, fileProblem, MAX_DOCUMENT_BYTES, PDF, Refusal, refusal } from "@cooperative-erp/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { Button } from "../../../components";
import { pickFile } from "../../../services/files/pickFile";
import { askForStorage, isStorageDenied } from "../../../services/files/storageAccess";
import { keepPart } from "./parts";
import { PAGE_SIZE, THUMBNAIL_SIZE } from "./pictures";
import { usePdfReader } from "./usePdfReader";

/** Asks again whenever the app returns to the front, which it does from the phone's settings. */
function useStorageDenied() {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const check = () => isStorageDenied().then(setDenied);
    check();
    const listener = AppState.addEventListener("change", (state) => state === "active" && check());
    return () => listener.remove();
  }, []);
  return [denied, setDenied];
}

async function pickPdf() {
  const file = await pickFile({ types: [PDF], maxBytes: MAX_DOCUMENT_BYTES });
  if (!file) return undefined;
  const problem = fileProblem({
    kind: "resolution",
    size_bytes: file.size,
    mime: file.bytes && detectMime(file.bytes),
  });
  if (problem) throw new Refusal([problem]);
  return file.bytes;
}

const readFacts = async (pdf) => ({ page_count: pdf.pageCount, thumbnail: await pdf.pageAsJpeg(1, THUMBNAIL_SIZE) });

// A phone too old to run the viewer can still attach the file.
const withoutFacts = (error) => (error.code === "PDF_NOT_SHOWN" ? {} : Promise.reject(error));

async function readSides(pdf) {
  if (pdf.pageCount > 2) throw refusal("CARD_TOO_MANY_PAGES", undefined, { pages: pdf.pageCount });
  const front = await pdf.pageAsJpeg(1, PAGE_SIZE);
  return pdf.pageCount === 1 ? [front] : [front, await pdf.pageAsJpeg(2, PAGE_SIZE)];
}

/**
 * Picks a PDF, checks that it opens and gives `onPart` the kept file. With `onSides` instead, its pages are handed
 * over as pictures and nothing is kept, because a card has to be masked first. `onFailure` also clears with undefined.
 */
export function AttachPdfButton({ onPart, onSides, onFailure }) {
  const { t } = useTranslation();
  const [denied, setDenied] = useStorageDenied();
  const { readPdf, reader } = usePdfReader();

  async function attach() {
    onFailure(undefined);
    if (!(await askForStorage())) return setDenied(true);
    const bytes = await pickPdf();
    if (!bytes) return undefined;
    if (onSides) return onSides(await readPdf(bytes, readSides));
    return onPart(await keepPart({ bytes, mime: PDF, ...(await readPdf(bytes, readFacts).catch(withoutFacts)) }));
  }

  return (
    <>
      <Button
        compact
        grow
        variant="secondary"
        icon="file-pdf-box"
        label={t("documents.capture.attachPdf")}
        disabledReason={denied ? t("documents.capture.storageDenied") : undefined}
        onPress={() => attach().catch(onFailure)}
      />
      {reader}
    </>
  );
}
