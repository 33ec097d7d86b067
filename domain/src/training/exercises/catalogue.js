import { stableId } from "../../values/index.js";
import { bookkeeping } from "./bookkeeping.js";
import { customExercise } from "./custom.js";
import { profiling } from "./profiling.js";

/**
 * The built-in course, in teaching order. An exercise has:
 *
 * - `slug`, which names its lesson, and an English `title`.
 * - `steps`: the hints of the guided mode. One is done when the entries that belong to it are right.
 * - `slipCost`: the marks that a slip loses. `needsIds`: the members that she starts with have ID numbers on record.
 * - `setUp(world)`: adds the records that she starts with, and gives `{ parts, papers?, secondDevice? }`.
 */
export const EXERCISES = [
  profiling.profileShg,
  profiling.profileVo,
  profiling.profileClf,
  profiling.duplicateBearer,
  profiling.attachDocuments,
  profiling.ekyc,
  bookkeeping.cutOff,
  bookkeeping.ordinaryMeeting,
  bookkeeping.unevenMeeting,
  bookkeeping.memberLoan,
  bookkeeping.voMeeting,
  bookkeeping.clfMeeting,
  profiling.resolveConflict,
  bookkeeping.cashBookError,
].map((exercise) => ({ id: stableId("exercise", exercise.slug), ...exercise }));

/** The built-in exercises, then the block's own. */
export const loadExercises = async (view) => [
  ...EXERCISES,
  ...(await view.list("custom_exercises")).map(customExercise),
];

export async function loadExercise(view, id) {
  const builtIn = EXERCISES.find((exercise) => exercise.id === id);
  const row = !builtIn && (await view.get("custom_exercises", id));
  return row ? customExercise(row) : builtIn;
}
