import { askToConfirm } from "../../components";
import { t } from "../../i18n";
import { removeRecord } from "../records";

/** Whether she agreed, and the row is gone. */
export async function removeAfterAsking(table, id) {
  const question = { title: t("books.deleteTitle"), message: t("books.deleteHint"), confirmLabel: t("common.delete") };
  const agreed = await askToConfirm({ ...question, danger: true });
  if (agreed) await removeRecord(table, id);
  return agreed;
}
