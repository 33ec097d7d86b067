import { AccountScreen } from "../../screens/account/AccountScreen";
import { SignInCodesScreen } from "../../screens/account/SignInCodesScreen";

export const accountRoutes = [
  { name: "Account", component: AccountScreen, titleKey: "account.title", path: "account" },
  {
    name: "SignInCodes",
    component: SignInCodesScreen,
    titleKey: "signIn.codes.title",
    path: "sign-in-codes",
    roles: ["supervisor", "admin"],
    menu: { icon: "key-outline", order: 25 },
  },
];
