import { useTranslation } from "react-i18next";
import { exportSheet } from "../services/output/exportSheet";
import { printDocument, shareDocument } from "../services/output/printer";
import { Button } from "./Button";

/** Prints what `content()` gives (see `documentHtml`). On a phone a second button shares it as a PDF. */
export function PrintButton({ content, label, ...props }) {
  const { t, i18n } = useTranslation();
  const send = (to) => async () => to({ language: i18n.language, ...(await content()) });
  const name = label ?? t("common.print");
  return (
    <>
      <Button variant="secondary" icon="printer-outline" label={name} onPress={send(printDocument)} {...props} />
      {shareDocument && (
        <Button
          variant="secondary"
          icon="share-variant-outline"
          {...props}
          label={t("output.sharePdf")}
          accessibilityLabel={`${t("output.sharePdf")}: ${name}`}
          onPress={send(shareDocument)}
        />
      )}
    </>
  );
}

/** Saves the `{ columns, rows, total? }` that `table()` gives as a spreadsheet named after `title`. */
export function ExportButton({ title, table, ...props }) {
  const { t } = useTranslation();
  async function save() {
    const { columns, rows, total } = await table();
    await exportSheet(title, [columns, ...rows, ...(total ? [total] : [])]);
  }
  return <Button variant="secondary" icon="table-arrow-down" label={t("common.export")} onPress={save} {...props} />;
}
