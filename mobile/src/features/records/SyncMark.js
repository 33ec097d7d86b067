import { useTranslation } from "react-i18next";
import { StatusChip } from "../../components";
import { useSyncState } from "../sync/useOutbox";

/** Shows that a row is unsent, refused or in conflict. Draws nothing once the server has it. */
export function SyncMark({ table, id }) {
  const { t } = useTranslation();
  const state = useSyncState(table, id);
  return state ? <StatusChip status={state === "refused" ? "error" : state} label={t(`sync.mark.${state}`)} /> : null;
}
