import { indexById, loadClassBoard } from "@cooperative-erp/domain";
import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useLiveQuery, useRemoteQuery } from "../records";
import { syncNow } from "../sync";
import { fetchTrainees } from "./api";

const REFRESH_MS = 15_000;

/**
 * The board as this device knows it, kept fresh while it is on screen.
 * Each trainee's `phone` and `last_synced_at` are there whenever the server can be asked.
 */
export function useClassBoard(batchId) {
  const local = useLiveQuery((view) => loadClassBoard(view, batchId), [batchId]);
  const accounts = useRemoteQuery(
    ["trainees"],
    async () => {
      await syncNow({ sending: false });
      return fetchTrainees();
    },
    { refetchInterval: REFRESH_MS, enabled: useIsFocused() },
  );

  const data = useMemo(() => {
    if (!local.data) return local.data;
    const byId = indexById(accounts.data ?? []);
    return { ...local.data, trainees: local.data.trainees.map((trainee) => ({ ...byId.get(trainee.id), ...trainee })) };
  }, [local.data, accounts.data]);

  return { ...local, data, refresh: accounts.reload };
}
