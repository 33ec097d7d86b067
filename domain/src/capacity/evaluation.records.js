import { mixed } from "yup";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { isSupervising } from "../records/roles.js";
import { MAX_ANSWER, QUESTIONNAIRES, questionnaireOf, subjectKindOf, totalOfAnswers } from "./questionnaires.js";

const { required } = field;

const MAX_ITEMS = 100;

const isAnswer = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_ANSWER;

function answerProblems(row) {
  const given = typeof row.answers === "object" ? Object.keys(row.answers) : [];
  const form = questionnaireOf(row);
  const items = form?.items ?? given;
  if (given.length > MAX_ITEMS) return [problem("TOO_MANY", "answers", { max: MAX_ITEMS })];
  if (items.length === 0 || given.some((item) => !items.includes(item) || !/^[\w .-]{1,60}$/.test(item))) {
    return [problem("INVALID_VALUE", "answers")];
  }
  if (form && form.subject !== subjectKindOf(row)) return [problem("INVALID_VALUE", "questionnaire")];
  const faults = items
    .filter((item) => !isAnswer(row.answers[item]))
    .map((item) => problem(row.answers[item] == null ? "ANSWER_MISSING" : "ANSWER_OUT_OF_RANGE", `answers.${item}`));
  if (faults.length > 0) return faults;
  return [row.total != null && row.total !== totalOfAnswers(row.answers) && problem("EVALUATION_TOTAL", "total")];
}

export const mayChangeEvaluation = ({ actor, before }) =>
  !before || before.created_by === actor.id || isSupervising(actor);

/** Which evaluation is the baseline is computed, so two phones can never each store one. */
export const evaluations = defineRecord({
  table: "evaluations",
  scope: "cbo",
  home: async (row, view) =>
    row.subject_type === "member"
      ? (await view.get("members", row.subject_id))?.cbo_id
      : (await view.get("cbos", row.subject_id))?.id,
  fields: {
    // The app writes `cbo`; the other two spellings are for other programs.
    subject_type: required(field.oneOf(["member", "cbo", "shg", "SHG"])),
    subject_id: required(field.id()),
    date: required(field.day()),
    questionnaire: field.oneOf(QUESTIONNAIRES.map((form) => form.id)),
    answers: required(mixed()),
    total: field.integer(0, MAX_ITEMS * MAX_ANSWER),
    note: field.text(1000),
    recorded_at: field.instant(),
  },
  mayWrite: mayChangeEvaluation,
  mayDelete: mayChangeEvaluation,
  check: ({ row, today }) => [row.date > today && problem("DATE_IN_FUTURE", "date"), ...answerProblems(row)],
});
