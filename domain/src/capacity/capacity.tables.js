import { evaluations } from "./evaluation.records.js";
import { capacityPlanItems, trainingModules } from "./plan.records.js";

export const capacityTables = [evaluations, trainingModules, capacityPlanItems];
