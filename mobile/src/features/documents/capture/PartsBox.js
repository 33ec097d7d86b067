import { PDF } from "@cooperative-erp/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { PictureButtons } from "../../../components/camera/PictureButtons";
import { Labelled } from "../../../components/inputs/Labelled";
import { AttachPdfButton } from "./AttachPdfButton";
import { PartRow } from "./PartRow";
import { dropParts, keepPicture, readPart } from "./parts";
import { PictureEditor } from "./PictureEditor";
import { asPage, asPhoto } from "./pictures";

const MOST_PARTS = { photo: 1, card: 2, pages: 30 };

/**
 * Gathers the parts of one document. `shape` is `photo`, `card` (a front and a back, each masked before it is kept)
 * or `pages`. The value is the list of parts, which are on disk already, so a draft that holds it loses no page.
 */
export function PartsBox({ label, hideLabel, shape, value, onChange, error, noPdf }) {
  const { t } = useTranslation();
  const parts = value ?? [];
  // Pages can be moved or removed while a new one is still being compressed.
  const latest = useRef();
  latest.current = parts;
  /** Pictures waiting for the editor: `{ bytes, replaces }`. An unmasked card is only ever here, in memory. */
  const [toEdit, setToEdit] = useState([]);
  const isPdf = parts[0]?.mime === PDF;
  const nameAt = (index) => t(`documents.capture.${shape}.name`, { context: String(index), number: index + 1 });

  async function keep({ bytes, replaces }, edits) {
    const part = await keepPicture(await (shape === "photo" ? asPhoto : asPage)(bytes, edits));
    const { current } = latest;
    onChange(replaces ? current.map((other) => (other.id === replaces.id ? part : other)) : [...current, part]);
    if (replaces) await dropParts([replaces]);
  }

  function swap(first) {
    onChange([...parts.slice(0, first), parts[first + 1], parts[first], ...parts.slice(first + 2)]);
  }

  function remove(part) {
    onChange(parts.filter((other) => other !== part));
    return dropParts([part]);
  }

  const editNext = () => setToEdit((waiting) => waiting.slice(1));
  const maskFirst = (pictures) => setToEdit(pictures.map((bytes) => ({ bytes })));
  const takesPdf = !noPdf && shape !== "photo" && parts.length === 0;

  return (
    <Labelled label={label} hideLabel={hideLabel} error={error} hint={t(`documents.capture.${shape}.hint`)}>
      {parts.map((part, index) => (
        <PartRow
          key={part.id}
          part={part}
          name={isPdf ? t("documents.capture.pdf") : nameAt(index)}
          onEdit={isPdf ? undefined : async () => setToEdit([{ bytes: await readPart(part), replaces: part }])}
          onEarlier={index > 0 ? () => swap(index - 1) : undefined}
          onLater={index === 0 && parts.length > 1 ? () => swap(0) : undefined}
          onRemove={() => remove(part)}
        />
      ))}
      {!isPdf && parts.length < MOST_PARTS[shape] && (
        <PictureButtons
          label={t(`documents.capture.${shape}.take`, { context: String(parts.length), number: parts.length + 1 })}
          onPicture={(bytes) => (shape === "card" ? maskFirst([bytes]) : keep({ bytes }))}
        >
          {(showFailure) =>
            takesPdf && (
              <AttachPdfButton
                onPart={(part) => onChange([part])}
                onSides={shape === "card" ? maskFirst : undefined}
                onFailure={showFailure}
              />
            )
          }
        </PictureButtons>
      )}
      {toEdit[0] && (
        <PictureEditor
          key={toEdit.length}
          bytes={toEdit[0].bytes}
          isNewCard={shape === "card" && !toEdit[0].replaces}
          onDone={(edits) => keep(toEdit[0], edits).then(editNext)}
          onClose={editNext}
        />
      )}
    </Labelled>
  );
}
