import { EkycScreen } from "../../screens/identity/EkycScreen";

export const identityRoutes = [
  { name: "Ekyc", component: EkycScreen, titleKey: "ekyc.title", path: "cbos/:cboId/ekyc/:memberId" },
];
