import { useNetworkState } from "expo-network";
import { useSession } from "../session";
import { useSyncStatus } from "../sync";

/** By her choice, for want of a network, or because the last sync did not reach the server. */
export function useIsOffline() {
  const workOffline = useSession((session) => session.workOffline);
  const { isConnected } = useNetworkState();
  const { error } = useSyncStatus();
  return Boolean(workOffline || isConnected === false || error?.offline);
}
