// Where a trainee stands in her course.
import { groupBy, sortBy, stableId, sumBy } from "../values/index.js";
import { DEFAULT_PASS_MARK, enrolmentId, MODES } from "./course.js";
import { EXERCISES, loadExercises } from "./exercises/catalogue.js";

/** She is stuck after this many checks in a row below the pass mark. */
export const STUCK_AFTER_CHECKS = 3;

export const exerciseTaskId = (userId, exerciseId) => stableId("exercise_task", userId, exerciseId);

export const certificateId = (enrolment) => stableId("certificate", enrolment.seed, enrolment.batch_id);

/** A batch's choices, with the defaults for someone in no batch. Only the strictest of its modes earns a pass. */
export function courseOf(batch) {
  const modes = batch?.modes?.length ? MODES.filter((mode) => batch.modes.includes(mode)) : MODES;
  return {
    name: batch?.name,
    due: batch?.due,
    exercise_ids: batch?.exercise_ids?.length ? batch.exercise_ids : EXERCISES.map(({ id }) => id),
    pass_mark: batch?.pass_mark ?? DEFAULT_PASS_MARK,
    modes,
    passing_mode: modes.at(-1),
  };
}

export const loadCourse = async (view, { batch_id }) => courseOf(batch_id && (await view.get("batches", batch_id)));

const inTurn = (rows) =>
  sortBy(
    rows,
    ({ number }) => number,
    ({ id }) => id,
  );

/** The ids of the attempts that their owner has since started afresh. */
export function supersededAttemptIds(attempts) {
  const runs = groupBy(inTurn(attempts), ({ user_id, exercise_id }) => `${user_id}/${exercise_id}`);
  return new Set([...runs.values()].flatMap((run) => run.slice(0, -1).map(({ id }) => id)));
}

function standing(course, exercise, { attempts: all, handIns, marks, comments }) {
  const attempts = inTurn(all.filter((attempt) => attempt.exercise_id === exercise.id)).map((attempt) => {
    const ofIt = (rows) => rows.get(attempt.id) ?? [];
    return { ...attempt, hand_ins: inTurn(ofIt(handIns)), marks: inTurn(ofIt(marks)), comments: ofIt(comments) };
  });
  const given = attempts.flatMap((attempt) => attempt.marks);
  const counted = given.filter(({ mode }) => MODES.indexOf(mode) >= MODES.indexOf(course.passing_mode));
  const bestOf = (rows) => (rows.length > 0 ? Math.max(...rows.map(({ score }) => score)) : null);
  const checks = sumBy(attempts, (attempt) => attempt.hand_ins.length);
  const returned = attempts.flatMap((attempt) => attempt.comments).find((comment) => comment.after_checks >= checks);
  const passed = bestOf(counted) >= course.pass_mark;
  const failingRun = given.length - 1 - given.map(({ score }) => score >= course.pass_mark).lastIndexOf(true);
  return {
    exercise,
    attempts,
    checks,
    best: bestOf(given),
    counted: bestOf(counted),
    mistakes: given.flatMap(({ mistakes }) => mistakes ?? []),
    returned,
    passed,
    stuck: !passed && failingRun >= STUCK_AFTER_CHECKS,
    status: returned ? "returned" : passed ? "done" : attempts.length > 0 ? "in_progress" : "pending",
  };
}

/**
 * `{ enrolment, course, standings, passed, complete, score }`, or null if she is on no course. It goes by the server's
 * marks, and by `provisional` ones from this phone for hand-ins that the server has not marked yet.
 *
 * A standing has the `exercise`, its `attempts` (oldest first, each with `hand_ins`, `marks` and `comments`), `checks`,
 * the `best` score, the best that is `counted` for a pass, all `mistakes`, the comment with which it is `returned`,
 * `passed`, `stuck` and a task `status`. Those set for her outside her batch's course are `extra`.
 */
export async function loadProgress(view, userId, provisional = []) {
  const enrolment = await view.get("enrolments", enrolmentId(userId));
  if (!enrolment) return null;
  const course = await loadCourse(view, enrolment);
  const [attempts, handIns, marks, comments, tasks] = await Promise.all(
    ["exercise_attempts", "hand_ins", "attempt_marks", "attempt_comments", "tasks"].map((table) =>
      view.list(table, userId),
    ),
  );
  const markedIds = new Set(marks.map(({ id }) => id));
  const byAttempt = (rows) => groupBy(rows, (row) => row.attempt_id);
  const records = {
    attempts,
    handIns: byAttempt(handIns),
    marks: byAttempt([...marks, ...provisional.filter(({ id }) => !markedIds.has(id))]),
    comments: byAttempt(comments),
  };
  const isInCourse = ({ id }) => course.exercise_ids.includes(id);
  const standings = (await loadExercises(view))
    .filter((exercise) => isInCourse(exercise) || tasks.some((task) => task.target_id === exercise.id))
    .map((exercise) => ({ ...standing(course, exercise, records), extra: !isInCourse(exercise) }));
  const required = standings.filter(({ extra }) => !extra);
  const passed = required.filter((each) => each.passed).length;
  const complete = required.length > 0 && passed === required.length;
  const score = complete ? Math.round(sumBy(required, ({ counted }) => counted) / required.length) : null;
  return { enrolment, course, standings, passed, required: required.length, complete, score };
}

export const certificateFor = ({ enrolment, course, standings, score }, { name, today }) => ({
  id: certificateId(enrolment),
  user_id: enrolment.user_id,
  batch_id: enrolment.batch_id,
  name,
  course_name: course.name,
  issued_on: today,
  score,
  pass_mark: course.pass_mark,
  results: standings
    .filter(({ extra }) => !extra)
    .map(({ exercise, counted }) => ({ exercise_id: exercise.id, title: exercise.title, score: counted })),
});

/** The `attempt_comments` row that returns an attempt to her, until she next hands that exercise in. */
export const returningComment = ({ checks }, attempt, { id, comment }) => ({
  id,
  user_id: attempt.user_id,
  attempt_id: attempt.id,
  comment,
  after_checks: checks,
});
