// The training that a weak KPI leads to.
import {
  exerciseAssignment,
  inWorkingOrder,
  isLearningTask,
  loadExercises,
  loadModuleCatalogue,
  newId,
} from "@cooperative-erp/domain";
import { t } from "../../i18n";
import { moduleText } from "../capacity/words";
import { saveRecords, today, useLiveQuery, view as deviceView } from "../records";

export const useLearningChoices = () =>
  useLiveQuery(
    async (view) => ({ exercises: await loadExercises(view), catalogue: await loadModuleCatalogue(view) }),
    [],
  );

export const useLearningTasks = (userId) =>
  useLiveQuery(
    async (view) =>
      inWorkingOrder(
        (await view.list("tasks", userId)).filter((task) => isLearningTask(task) && task.status !== "done"),
      ),
    [userId],
  );

export const assignExercise = async (userId, exerciseId, due) =>
  saveRecords(await exerciseAssignment(deviceView, { userId, exerciseId, due, today: today() }));

export function assignModuleToStudy(userId, module, due) {
  const title = t("hr.followUp.study", { title: moduleText(module, "title") });
  const row = { id: newId(), assignee_id: userId, title, target_type: "training_module", target_id: module.id, due };
  return saveRecords([{ table: "tasks", row }]);
}
