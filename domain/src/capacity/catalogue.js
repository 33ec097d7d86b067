import { indexById, sortBy, stableId } from "../values/index.js";
import { habitModules } from "./modules/habits.js";
import { householdModules } from "./modules/household.js";
import { institutionModules } from "./modules/institution.js";

const SHIPPED_MODULES = Object.entries({ ...habitModules, ...institutionModules, ...householdModules }).map(
  ([key, content]) => ({ id: stableId("training module", key), ...content, retired: false }),
);

/** The shipped modules in teaching order, as admins have edited them, and then admins' own. */
export async function loadModuleCatalogue(view) {
  const stored = sortBy(await view.list("training_modules"), (module) => module.title);
  return [...indexById([...SHIPPED_MODULES, ...stored]).values()];
}
