import { useUnsentCount } from "../../features/sync/useChanges";
import { ConflictScreen } from "../../screens/sync/ConflictScreen";
import { SyncScreen } from "../../screens/sync/SyncScreen";

export const syncRoutes = [
  {
    name: "Sync",
    component: SyncScreen,
    titleKey: "sync.title",
    path: "sync",
    tab: { icon: "sync", order: 3, useBadge: useUnsentCount },
  },
  {
    name: "Conflict",
    component: ConflictScreen,
    titleKey: "sync.conflict.title",
    path: "sync/conflicts/:table/:rowId",
  },
];
