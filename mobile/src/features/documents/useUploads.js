import { awaitsConsent, sumBy } from "@cooperative-erp/domain";
import { askToConfirm, toast } from "../../components";
import { t } from "../../i18n";
import { useLiveQuery, view } from "../records";
import { deviceFiles, useFileFact } from "./files/deviceFiles";
import { loadFreeable, loadUnsent } from "./files/tidyShelf";
import { toEntries } from "./library";

/** The entries `waiting` to upload, how many are `withheld` for consent, and the bytes that could be freed. */
export function useUploads() {
  const changes = useFileFact(({ shelf }) => shelf.changes());
  return useLiveQuery(
    async (reader) => {
      const { shelf } = await deviceFiles();
      const unsent = await toEntries(reader, await loadUnsent({ shelf, view: reader }));
      const waiting = unsent.filter(({ document, owner }) => !awaitsConsent(document, owner));
      return {
        waiting,
        withheld: unsent.length - waiting.length,
        failedIds: waiting.map(({ document }) => document.id).filter((id) => shelf.entry(id)?.failure),
        freeableBytes: sumBy(await loadFreeable({ shelf, view: reader }), (receipt) => receipt.size_bytes),
      };
    },
    [changes],
    { keepData: true },
  );
}

export async function freeSpace() {
  const agreed = await askToConfirm({
    title: t("documents.panel.freeTitle"),
    message: t("documents.panel.freeMessage"),
    confirmLabel: t("documents.panel.freeConfirm"),
  });
  if (!agreed) return;
  const { shelf } = await deviceFiles();
  for (const { id } of await loadFreeable({ shelf, view })) await shelf.release(id);
  toast.success(t("documents.panel.freed"));
}
