import { findClashes, groupBy, hasEndedBy, loadHoldings, withServerClashes } from "@cooperative-erp/domain";
import { api } from "../../services/api/client";
import { today, useRemoteQuery } from "../records";
import { useSyncStatus } from "../sync";
import { sharedQuery } from "./sharedQuery";

/** The duplicate office bearers that this device can see by itself, by CBO. */
export const useDeviceClashes = sharedQuery(async (view, day) => {
  const holdings = await loadHoldings(view, day);
  return {
    byCbo: groupBy(findClashes(holdings, day), (clash) => clash.cbo_id),
    knownCboIds: new Set(await view.heldCboIds()),
  };
});

/** One CBO's clashes: those on the device and, while the server answers, those with CBOs that are not. */
export function useClashes(cbo, bearers) {
  const device = useDeviceClashes();
  const { lastSyncedAt } = useSyncStatus();
  const current = bearers.filter((bearer) => !hasEndedBy(bearer, today()));
  const server = useRemoteQuery(["duplicates", cbo.id, lastSyncedAt], () => api.get(`/cbos/${cbo.id}/duplicates`), {
    enabled: current.length > 0,
    placeholderData: (previous) => previous,
  });
  if (!device.data) return { ...device, data: undefined };
  const { byCbo, knownCboIds } = device.data;
  const fromServer = server.error ? [] : (server.data ?? []);
  return { data: withServerClashes(byCbo.get(cbo.id) ?? [], fromServer, { bearers: current, knownCboIds }) };
}
