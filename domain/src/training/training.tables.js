import { mixed } from "yup";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { nobody, supervisors } from "../records/roles.js";
import { enrolmentId, MODES } from "./course.js";
import { customExercises } from "./customExercises.table.js";
import { loadCourse } from "./progress.js";

const { required } = field;
const MAX_COUNT = 100_000;

const userId = () => required(field.id());
const score = () => required(field.integer(0, 100));

/** She adds these about herself, and never changes them. */
const ownNewRow = ({ row, before, actor }) => !before && row.user_id === actor.id;

async function attemptOf({ row, view }) {
  const attempt = await view.get("exercise_attempts", row.attempt_id);
  return attempt?.user_id === row.user_id ? attempt : undefined;
}

/** Puts someone on a course. Her practice set grows from `seed`, and ends on `issued_on`. */
const enrolments = defineRecord({
  table: "enrolments",
  scope: "user",
  fields: { user_id: userId(), batch_id: field.id(), seed: required(field.id()), issued_on: required(field.day()) },
  mayWrite: supervisors,
  check: ({ row }) => [row.id !== enrolmentId(row.user_id) && problem("INVALID_VALUE", "id")],
});

/** One go at an exercise. Its figures and its key grow from its id and `started_on`. */
const attempts = defineRecord({
  table: "exercise_attempts",
  scope: "user",
  fields: {
    user_id: userId(),
    exercise_id: required(field.id()),
    number: required(field.integer(1, MAX_COUNT)),
    mode: required(field.oneOf(MODES)),
    started_on: required(field.day()),
    /** A trainer's reset changes the enrolment's seed, which keeps out attempts that were queued before it. */
    enrolment_seed: field.id(),
  },
  mayWrite: ownNewRow,
  async check({ row, today, view }) {
    const enrolment = await view.get("enrolments", enrolmentId(row.user_id));
    if (!enrolment) return [problem("NOT_ENROLLED")];
    if (row.enrolment_seed && row.enrolment_seed !== enrolment.seed) return [problem("STARTED_BEFORE_RESET")];
    const { modes } = await loadCourse(view, enrolment);
    return [
      row.started_on > today && problem("DATE_IN_FUTURE", "started_on"),
      !modes.includes(row.mode) && problem("MODE_NOT_OPEN", "mode"),
    ];
  },
});

/** Asks for an attempt to be marked. It carries no marks: the server works those out from her records. */
const handIns = defineRecord({
  table: "hand_ins",
  scope: "user",
  fields: { user_id: userId(), attempt_id: required(field.id()), number: required(field.integer(1, MAX_COUNT)) },
  mayWrite: ownNewRow,
  async check(context) {
    const attempt = await attemptOf(context);
    if (!attempt) return [problem("ATTEMPT_NOT_FOUND")];
    if (attempt.mode !== "test") return [];
    const earlier = await context.view.list("hand_ins", attempt.user_id);
    return [earlier.some((other) => other.attempt_id === attempt.id) && problem("TEST_ALREADY_HANDED_IN")];
  },
});

/** The server's marks for one hand-in, under that hand-in's id. */
const attemptMarks = defineRecord({
  table: "attempt_marks",
  scope: "user",
  fields: {
    user_id: userId(),
    attempt_id: required(field.id()),
    exercise_id: required(field.id()),
    mode: required(field.oneOf(MODES)),
    number: required(field.integer(1, MAX_COUNT)),
    marked_on: required(field.day()),
    score: score(),
    // As `markScene` gives them.
    mistakes: field.list(field.text(), MAX_COUNT),
    wrong: mixed(),
    stray: mixed(),
  },
  mayWrite: nobody,
});

/** A trainer's comment returns the attempt, until its next hand-in. */
const attemptComments = defineRecord({
  table: "attempt_comments",
  scope: "user",
  fields: {
    user_id: userId(),
    attempt_id: required(field.id()),
    comment: required(field.text(1000)),
    /** How many times she had handed the exercise in. */
    after_checks: required(field.integer(0, MAX_COUNT)),
  },
  mayWrite: supervisors,
  check: async (context) => [!(await attemptOf(context)) && problem("ATTEMPT_NOT_FOUND")],
});

const certificates = defineRecord({
  table: "certificates",
  scope: "user",
  fields: {
    user_id: userId(),
    batch_id: field.id(),
    name: required(field.text()),
    course_name: field.text(),
    issued_on: required(field.day()),
    score: score(),
    pass_mark: score(),
    results: field.list(field.group({ exercise_id: field.id(), title: field.text(), score: score() }), MAX_COUNT),
  },
  mayWrite: nobody,
  survivesReset: true,
});

export const trainingTables = [
  enrolments,
  attempts,
  handIns,
  attemptMarks,
  attemptComments,
  certificates,
  customExercises,
];
