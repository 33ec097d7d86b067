import { MemberFormScreen } from "../../screens/members/MemberFormScreen";
import { MemberImportScreen } from "../../screens/members/MemberImportScreen";
import { BearerFormScreen } from "../../screens/profiles/BearerFormScreen";
import { CboDownloadScreen } from "../../screens/profiles/CboDownloadScreen";
import { CboFormScreen } from "../../screens/profiles/CboFormScreen";
import { CboProfileScreen } from "../../screens/profiles/CboProfileScreen";
import { CbosScreen } from "../../screens/profiles/CbosScreen";
import { HistoryScreen } from "../../screens/review/HistoryScreen";
import { ReviewScreen } from "../../screens/review/ReviewScreen";
import { ReviewsScreen } from "../../screens/review/ReviewsScreen";

const roles = ["supervisor", "admin"];

export const profilesRoutes = [
  {
    name: "Cbos",
    component: CbosScreen,
    titleKey: "profiles.list.title",
    path: "cbos",
    tab: { icon: "account-group-outline", order: 2 },
  },
  {
    name: "CboDownload",
    component: CboDownloadScreen,
    titleKey: "download.title",
    path: "download",
    menu: { icon: "cloud-download-outline", order: 10 },
  },
  { name: "CboForm", component: CboFormScreen, titleKey: "tables.cbos", path: "cbo-form" },
  { name: "CboProfile", component: CboProfileScreen, titleKey: "tables.cbos", path: "cbos/:cboId" },
  { name: "MemberForm", component: MemberFormScreen, titleKey: "tables.members", path: "cbos/:cboId/member" },
  { name: "BearerForm", component: BearerFormScreen, titleKey: "tables.office_bearers", path: "cbos/:cboId/bearer" },
  { name: "MemberImport", component: MemberImportScreen, titleKey: "import.title", path: "import-members" },
  {
    name: "ProfileReviews",
    component: ReviewsScreen,
    titleKey: "review.title",
    path: "profile-reviews",
    roles,
    menu: { icon: "clipboard-check-outline", order: 11 },
  },
  { name: "ProfileReview", component: ReviewScreen, titleKey: "review.open", path: "profile-reviews/:cboId", roles },
  { name: "History", component: HistoryScreen, titleKey: "history.title", path: "history/:table/:id" },
];
