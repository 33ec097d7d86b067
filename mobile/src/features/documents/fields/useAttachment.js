import { loadDocument } from "@cooperative-erp/domain";
import { askToConfirm } from "../../../components";
import { t } from "../../../i18n";
import { useLiveQuery } from "../../records";
import { loadPointedAt } from "../attachments";
import { dropParts, findPart } from "../capture/parts";

/** What a field's value stands for: a saved `document`, or a `part` that will be saved with the form. */
export function useAttachment(id, onChange) {
  const { data } = useLiveQuery(
    async (view) => {
      if (!id) return {};
      return (await loadDocument(view, id))
        ? { document: await loadPointedAt(view, id) }
        : { part: await findPart(id) };
    },
    [id],
  );
  const { document, part } = data ?? {};

  async function attach(newPart) {
    onChange(newPart?.id ?? null);
    if (part) await dropParts([part]);
  }

  async function remove() {
    const question = {
      title: t("documents.field.removeTitle"),
      message: t(document ? "documents.field.removeSaved" : "documents.field.removeUnsaved"),
      confirmLabel: t("documents.field.remove"),
      danger: true,
    };
    if (await askToConfirm(question)) await attach(undefined);
  }

  return { document, file: document ?? part, attach, remove };
}
