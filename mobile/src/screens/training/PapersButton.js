import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Body, Button, DataTable, Dialog, KeyValues, Section } from "../../components";
import { PrintButton } from "../../components/OutputButtons";
import { paperSections } from "../../features/training/papers";
import { exerciseTitle } from "../../features/training/words";

/** Opens the source papers over whatever she is typing. */
export function PapersButton({ scene, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t("training.papers");
  if (scene.papers.length === 0) return null;
  const content = () => ({ title, subtitle: exerciseTitle(scene.exercise), sections: paperSections(scene) });
  return (
    <>
      <Button variant="secondary" icon="file-document-outline" label={title} onPress={() => setOpen(true)} {...props} />
      {isOpen && (
        <Dialog wide title={title} onClose={() => setOpen(false)} actions={<PrintButton content={content} />}>
          {paperSections(scene).map(({ heading, text, fields, table }, index) => (
            <Section key={index} title={heading}>
              {text ? <Body>{text}</Body> : null}
              <KeyValues items={fields.map(([label, value]) => ({ label, value }))} />
              {table ? (
                <DataTable
                  columns={table.columns.map((name, key) => ({ key, title: name, numeric: key > 0 }))}
                  rows={table.rows}
                  totals={table.total}
                />
              ) : null}
            </Section>
          ))}
        </Dialog>
      )}
    </>
  );
}
