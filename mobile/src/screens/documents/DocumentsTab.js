import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Segmented, Stack } from "../../components";
import { Checklist } from "./Checklist";
import { DocumentBrowser } from "./DocumentBrowser";

/** One CBO's files and its checklist. */
export function DocumentsTab({ cbo, startWith = "files" }) {
  const { t } = useTranslation();
  const [part, setPart] = useState(startWith);
  const options = ["files", "checklist"].map((value) => ({ value, label: t(`documents.browse.${value}`) }));
  return (
    <Stack>
      <Segmented label={t("documents.browse.parts")} options={options} value={part} onChange={setPart} />
      {part === "checklist" ? <Checklist cbo={cbo} /> : <DocumentBrowser cboId={cbo.id} />}
    </Stack>
  );
}
