import { currentQuestionnaire, newId } from "../../src/index.js";

/** An evaluation of an SHG or a member that gives `usual` to every question but the `others`. */
export function evaluationOf(subject, date, usual, others) {
  const subject_type = subject.cbo_id ? "member" : "cbo";
  const { id: questionnaire, items } = currentQuestionnaire(subject_type);
  const answers = { ...Object.fromEntries(items.map((item) => [item, usual])), ...others };
  return { id: newId(), subject_type, subject_id: subject.id, date, questionnaire, answers };
}
