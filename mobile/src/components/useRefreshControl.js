import { RefreshControl } from "react-native";
import { colors } from "../theme";
import { usePress } from "./usePress";

/** Pull to refresh, for a scroll view's `refreshControl`. */
export function useRefreshControl(onRefresh) {
  const { press, busy } = usePress(onRefresh);
  return onRefresh && <RefreshControl refreshing={busy} onRefresh={press} colors={[colors.primary]} />;
}
