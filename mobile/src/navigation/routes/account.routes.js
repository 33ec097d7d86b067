import { AccountScreen } from "../../screens/account/AccountScreen";

export const accountRoutes = [
  { name: "Account", component: AccountScreen, titleKey: "account.title", path: "account" },
];
