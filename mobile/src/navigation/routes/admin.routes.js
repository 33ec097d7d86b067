import { BlockSettingsScreen } from "../../screens/admin/BlockSettingsScreen";
import { LoanProductsScreen } from "../../screens/admin/LoanProductsScreen";
import { PlaceImportScreen } from "../../screens/admin/PlaceImportScreen";
import { PlacesScreen } from "../../screens/admin/PlacesScreen";
import { UsersScreen } from "../../screens/admin/UsersScreen";

export const adminRoutes = [
  {
    name: "Users",
    component: UsersScreen,
    titleKey: "admin.users.title",
    path: "users",
    menu: { icon: "account-cog-outline", order: 50 },
  },
  {
    name: "Places",
    component: PlacesScreen,
    titleKey: "admin.places.title",
    path: "places",
    menu: { icon: "map-marker-outline", order: 51 },
  },
  { name: "PlaceImport", component: PlaceImportScreen, titleKey: "admin.import.title", path: "place-import" },
  {
    name: "LoanProducts",
    component: LoanProductsScreen,
    titleKey: "admin.products.title",
    path: "loan-products",
    menu: { icon: "hand-coin-outline", order: 52 },
  },
  {
    name: "BlockSettings",
    component: BlockSettingsScreen,
    titleKey: "tables.block_settings",
    path: "block-settings",
    menu: { icon: "cog-outline", order: 53 },
  },
].map((route) => ({ roles: ["admin"], ...route }));
