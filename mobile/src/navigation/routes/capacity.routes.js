import { CapacityScreen } from "../../screens/capacity/CapacityScreen";
import { EvaluationFormScreen } from "../../screens/capacity/EvaluationFormScreen";
import { MemberProgressScreen } from "../../screens/capacity/MemberProgressScreen";
import { ModuleFormScreen } from "../../screens/capacity/ModuleFormScreen";
import { ModuleScreen } from "../../screens/capacity/ModuleScreen";
import { ModulesScreen } from "../../screens/capacity/ModulesScreen";
import { PlanItemFormScreen } from "../../screens/capacity/PlanItemFormScreen";
import { PlanItemScreen } from "../../screens/capacity/PlanItemScreen";
import { ScheduleModuleScreen } from "../../screens/capacity/ScheduleModuleScreen";

const roles = ["supervisor", "admin"];

export const capacityRoutes = [
  {
    name: "EvaluationForm",
    component: EvaluationFormScreen,
    titleKey: "tables.evaluations",
    path: "cbos/:cboId/evaluation",
  },
  {
    name: "MemberProgress",
    component: MemberProgressScreen,
    titleKey: "capacity.progress",
    path: "cbos/:cboId/progress/:memberId",
  },
  {
    name: "PlanItemForm",
    component: PlanItemFormScreen,
    titleKey: "capacity.plan.formTitle",
    path: "cbos/:cboId/session-form",
  },
  {
    name: "PlanItem",
    component: PlanItemScreen,
    titleKey: "tables.capacity_plan_items",
    path: "cbos/:cboId/sessions/:itemId",
  },
  {
    name: "Capacity",
    component: CapacityScreen,
    titleKey: "capacity.title",
    path: "capacity",
    roles,
    menu: { icon: "sprout-outline", order: 32 },
  },
  {
    name: "ScheduleModule",
    component: ScheduleModuleScreen,
    titleKey: "capacity.block.scheduleMany",
    path: "capacity/schedule",
    roles,
  },
  {
    name: "Modules",
    component: ModulesScreen,
    titleKey: "capacity.modules.title",
    path: "modules",
    menu: { icon: "book-open-outline", order: 33 },
  },
  { name: "Module", component: ModuleScreen, titleKey: "tables.training_modules", path: "modules/:moduleId" },
  {
    name: "ModuleForm",
    component: ModuleFormScreen,
    titleKey: "tables.training_modules",
    path: "module-form",
    roles: ["admin"],
  },
];
