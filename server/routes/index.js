import { adminRoutes } from "./admin.routes.js";
import { assignmentRoutes } from "./assignments.routes.js";
import { authRoutes } from "./auth.routes.js";
import { bookRoutes } from "./books.routes.js";
import { capacityRoutes } from "./capacity.routes.js";
import { cboRoutes } from "./cbos.routes.js";
import { documentRoutes } from "./documents.routes.js";
import { classroomRoutes } from "./classroom.routes.js";
import { ekycRoutes } from "./ekyc.routes.js";
import { healthRoutes } from "./health.routes.js";
import { reportRoutes } from "./reports.routes.js";
import { reviewRoutes } from "./reviews.routes.js";
import { resetRoutes } from "./resets.routes.js";
import { staffRoutes } from "./staff.routes.js";
import { syncRoutes } from "./sync.routes.js";
import { userRoutes } from "./users.routes.js";

/** Each router declares its whole paths, and each route its own guards. */
export const API_ROUTERS = [
  syncRoutes,
  cboRoutes,
  documentRoutes,
  authRoutes,
  healthRoutes,
  userRoutes,
  classroomRoutes,
  resetRoutes,
  bookRoutes,
  reportRoutes,
  reviewRoutes,
  assignmentRoutes,
  capacityRoutes,
  staffRoutes,
  adminRoutes,
  ekycRoutes,
  // The busiest come first, since Express tries them in turn.
];
