// Every screen of the signed-in app. A route is:
//
//   name, component   as React Navigation takes them
//   titleKey          its words in the top bar and the menu
//   path              its URL under /app/, such as "cbos/:cboId"; other params go in the query
//   roles             who may open it; everyone if left out
//   tab               { icon, order, useBadge? } makes it one of the top tabs
//   menu              { icon, order } lists it in the menu: 10s field work, 20s training, 30s staff, 40s reports,
//                     50s administration
import { accountRoutes } from "./account.routes";
import { adminRoutes } from "./admin.routes";
import { booksRoutes } from "./books.routes";
import { capacityRoutes } from "./capacity.routes";
import { classroomRoutes } from "./classroom.routes";
import { documentsRoutes } from "./documents.routes";
import { hrRoutes } from "./hr.routes";
import { identityRoutes } from "./identity.routes";
import { profilesRoutes } from "./profiles.routes";
import { reportsRoutes } from "./reports.routes";
import { syncRoutes } from "./sync.routes";
import { tasksRoutes } from "./tasks.routes";
import { trainingRoutes } from "./training.routes";

const ROUTES = [
  ...tasksRoutes,
  ...profilesRoutes,
  ...booksRoutes,
  ...documentsRoutes,
  ...syncRoutes,
  ...trainingRoutes,
  ...classroomRoutes,
  ...capacityRoutes,
  ...hrRoutes,
  ...identityRoutes,
  ...reportsRoutes,
  ...adminRoutes,
  ...accountRoutes,
];

export const routesFor = (role) => ROUTES.filter(({ roles }) => !roles || roles.includes(role));
