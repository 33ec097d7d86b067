import { formatDay } from "../../i18n";
import { moduleText } from "./words";

const memberIdOf = (evaluation) => (evaluation.subject_type === "member" ? evaluation.subject_id : undefined);

export const capacityPresenters = {
  evaluations: {
    async title(row, { view, t }) {
      const subject = await view.get(memberIdOf(row) ? "members" : "cbos", row.subject_id);
      return `${t("tables.evaluations")}: ${[subject?.name, formatDay(row.date)].filter(Boolean).join(", ")}`;
    },
    route: (row, cboId) => ["EvaluationForm", { cboId, memberId: memberIdOf(row), evaluationId: row.id }],
  },
  capacity_plan_items: {
    title: (row, { t }) => `${t("tables.capacity_plan_items")}: ${row.module}`,
    route: (row) => ["PlanItem", { cboId: row.cbo_id, itemId: row.id }],
  },
  training_modules: {
    title: (row, { t }) => `${t("tables.training_modules")}: ${moduleText(row, "title")}`,
    route: (row) => ["Module", { moduleId: row.id }],
    formRoute: (row) => ["ModuleForm", { moduleId: row.id }],
  },
};
