import { useTranslation } from "react-i18next";
import { askToConfirm, Body, Button, Dialog, IconButton, QueryState, Row, Segmented } from "../../../components";
import { EditSurface } from "./EditSurface";
import { NudgeButtons } from "./NudgeButtons";
import { usePictureEdits } from "./usePictureEdits";

/** Rotates, crops and masks. A card starts with a mask, and is not kept without one unless the user says so. */
export function PictureEditor({ bytes, isNewCard, onDone, onClose }) {
  const { t } = useTranslation();
  const { preview, boxes, selected, edits, ...editor } = usePictureEdits(bytes, isNewCard);
  const names = boxes.map((_, value) => ({
    value,
    label: value === 0 ? t("documents.editor.crop") : t("documents.editor.mask", { number: value }),
  }));

  async function finish() {
    const question = {
      title: t("documents.editor.unmaskedTitle"),
      message: t("documents.editor.unmasked"),
      confirmLabel: t("documents.editor.noNumber"),
    };
    if (!isNewCard || edits.masks.length > 0 || (await askToConfirm(question))) await onDone(edits);
  }

  return (
    <Dialog
      wide
      title={t(isNewCard ? "documents.editor.maskTitle" : "documents.editor.title")}
      onClose={onClose}
      actions={preview.data && <Button grow icon="check" label={t("documents.editor.use")} onPress={finish} />}
    >
      <QueryState query={preview}>
        {(picture) => (
          <>
            <Body tone="neutral">{t(isNewCard ? "documents.editor.maskHint" : "documents.editor.hint")}</Body>
            <EditSurface preview={picture} boxes={boxes} selected={selected} onChange={editor.change} />
            <Row wrap gap="none">
              <Tool icon="rotate-right" label={t("documents.editor.rotate")} onPress={editor.turn} />
              <Tool icon="eye-off-outline" label={t("documents.editor.addMask")} onPress={editor.addMask} />
            </Row>
            {names.length > 1 && (
              <Row wrap>
                <Segmented
                  label={t("documents.editor.adjust")}
                  options={names}
                  value={selected}
                  onChange={editor.select}
                />
                {selected > 0 && (
                  <IconButton
                    icon="trash-can-outline"
                    label={t("documents.editor.removeMask")}
                    onPress={editor.removeMask}
                  />
                )}
              </Row>
            )}
            <NudgeButtons box={boxes[selected]} onChange={(box) => editor.change(selected, box)} />
          </>
        )}
      </QueryState>
    </Dialog>
  );
}

const Tool = (props) => <Button compact variant="ghost" {...props} />;
