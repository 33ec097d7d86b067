import {
  buildScene,
  enrolmentId,
  formatAmount,
  guideFor,
  keptIdFields,
  loadProgress,
  loansToApplyFor,
  markScene,
  newId,
  openingWrites,
  readAnswers,
  refusal,
  sortBy,
} from "@cooperative-erp/domain";
import { localValues, saveRecord, saveRecords, today, useLiveQuery, view as deviceView } from "../records";
import { getSession, useUser } from "../session";

// This phone's own marks, which stand in until the server's arrive.
const PROVISIONAL = "provisional-marks";
const KEPT_PROVISIONAL = 100;

const readProvisional = async () => (await localValues.get(PROVISIONAL)) ?? [];

export const loadOwnProgress = async (view, userId) => loadProgress(view, userId, await readProvisional());

export const isClosed = ({ mode, hand_ins }) => mode === "test" && hand_ins.length > 0;

async function workOn(view, standing) {
  const attempt = standing.attempts.at(-1);
  if (!attempt) return {};
  const scene = buildScene(standing.exercise, attempt);
  const answers = await readAnswers(scene, view, today());
  return { attempt, scene, answers, guide: guideFor(scene, answers) };
}

/** Her `course`, her `standing` in one exercise, and her latest `attempt` at it with its `scene`; or null. */
export function useExercise(exerciseId) {
  const { id } = useUser();
  return useLiveQuery(
    async (view) => {
      const progress = await loadOwnProgress(view, id);
      const standing = progress?.standings.find(({ exercise }) => exercise.id === exerciseId);
      return standing ? { course: progress.course, standing, ...(await workOn(view, standing)) } : null;
    },
    [id, exerciseId],
  );
}

/**
 * The attempt that a screen's `place` belongs to, or else the one that she started last, until it is handed in as a
 * test or is all right.
 */
export async function loadOpenWork(view, userId, place) {
  const standings =
    (await loadOwnProgress(view, userId))?.standings.filter(({ attempts }) => attempts.length > 0) ?? [];
  const attemptId = place.cboId ? (await view.get("cbos", place.cboId))?.attempt_id : place.attemptId;
  const standing =
    standings.find(({ exercise, attempts }) => exercise.id === place.exerciseId || attempts.at(-1).id === attemptId) ??
    sortBy(standings, ({ attempts }) => attempts.at(-1).updated_at).at(-1);
  const attempt = standing?.attempts.at(-1);
  return attempt && !isClosed(attempt) && attempt.marks.at(-1)?.score !== 100 ? workOn(view, standing) : null;
}

async function assertProductsAllow(scene) {
  const products = (await deviceView.list("loan_products")).filter(({ retired }) => !retired);
  for (const { amount, term_months } of loansToApplyFor(scene)) {
    if (products.some((product) => amount <= product.max_amount && term_months <= product.max_term_months)) continue;
    throw refusal("EXERCISE_NEEDS_PRODUCT", undefined, { amount: formatAmount(amount), months: term_months });
  }
}

export async function startAttempt({ exercise, attempts }, mode) {
  const { user, idSalt } = getSession();
  const number = (attempts.at(-1)?.number ?? 0) + 1;
  const attempt = { id: newId(), user_id: user.id, exercise_id: exercise.id, number, mode, started_on: today() };
  const scene = buildScene(exercise, attempt);
  await assertProductsAllow(scene);
  const enrolment = await deviceView.get("enrolments", enrolmentId(user.id));
  await saveRecords([
    { table: "exercise_attempts", row: { ...attempt, enrolment_seed: enrolment?.seed } },
    ...openingWrites(scene, (digits) => keptIdFields(digits, idSalt)),
  ]);
}

export async function handIn(scene) {
  const { id, user_id, exercise_id, mode, hand_ins } = scene.attempt;
  const row = { id: newId(), user_id, attempt_id: id, number: hand_ins.length + 1 };
  const marks = { ...row, exercise_id, mode, marked_on: today(), ...(await markScene(scene, deviceView, today())) };
  const earlier = await readProvisional();
  await localValues.set(PROVISIONAL, [...earlier.slice(-KEPT_PROVISIONAL), marks]);
  await saveRecord("hand_ins", row).catch(async (error) => {
    await localValues.set(PROVISIONAL, earlier);
    throw error;
  });
}
