// One subject's evaluations over time.
import { sortBy, sumBy } from "../values/index.js";
import { MAX_ANSWER, questionnaireOf, subjectKindOf, totalOfAnswers } from "./questionnaires.js";

/** Evaluations are alike, and so comparable, when they asked the same questions. */
const likenessOf = (evaluation) => evaluation.questionnaire ?? Object.keys(evaluation.answers).sort().join();

/** `domains` maps each domain to the average of its answers, from 0 to 4. */
export function scoreEvaluation(evaluation) {
  const { answers } = evaluation;
  const domains = {};
  for (const { domain, items } of questionnaireOf(evaluation)?.domains ?? []) {
    domains[domain] = sumBy(items, (item) => answers[item]) / items.length;
  }
  return { total: totalOfAnswers(answers), most: Object.keys(answers).length * MAX_ANSWER, domains };
}

/**
 * A subject's evaluations, scored, oldest first. The earliest is the baseline. Each later one is measured against
 * `reference`: the baseline, or after a change of questionnaire the first with the new questions.
 */
export function evaluationHistory(evaluations) {
  const inOrder = sortBy(
    evaluations,
    (evaluation) => evaluation.date,
    (evaluation) => evaluation.recorded_at ?? evaluation.updated_at ?? 0,
    (evaluation) => evaluation.id,
  );
  const firstOfKind = new Map();
  return inOrder.map((evaluation, index) => {
    const likeness = likenessOf(evaluation);
    const reference = firstOfKind.get(likeness) ?? null;
    const score = scoreEvaluation(evaluation);
    const improvement = reference && score.total - reference.total;
    const scored = { ...evaluation, ...score, likeness, is_baseline: index === 0, reference, improvement };
    if (!reference) firstOfKind.set(likeness, scored);
    return scored;
  });
}

export const evaluationsOfSubject = (evaluations, kind, subjectId) =>
  evaluations.filter((evaluation) => evaluation.subject_id === subjectId && subjectKindOf(evaluation) === kind);
