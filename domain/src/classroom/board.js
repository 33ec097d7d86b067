// How a batch is getting on, from the server's marks.
import { courseOf, exerciseTaskId, loadProgress } from "../training/progress.js";
import { loadExercises } from "../training/exercises/catalogue.js";
import { foldName, groupBy, sortBy } from "../values/index.js";

/** Her practice set is issued, and her tasks are those of the batch's course as it is now. */
async function isSetUp(view, userId, batch, progress) {
  if (progress?.enrolment.batch_id !== batch.id) return false;
  const { exercise_ids, due } = progress.course;
  const tasks = await view.getMany(
    "tasks",
    exercise_ids.map((id) => exerciseTaskId(userId, id)),
  );
  return tasks.length === exercise_ids.length && tasks.every((task) => (task.due ?? null) === (due ?? null));
}

function stageOf({ progress, standings }) {
  if (progress?.complete) return "complete";
  if (standings.some((standing) => standing?.stuck)) return "stuck";
  return standings.some((standing) => standing?.attempts.length > 0) ? "working" : "not_started";
}

async function loadTrainee(view, user, batch, exercises) {
  const loaded = await loadProgress(view, user.id);
  const progress = loaded?.enrolment.batch_id === batch.id ? loaded : null;
  const standings = exercises.map(({ id }) => progress?.standings.find(({ exercise }) => exercise.id === id));
  return {
    id: user.id,
    name: user.name,
    standings,
    passed: progress?.passed ?? 0,
    score: progress?.score ?? null,
    stage: stageOf({ progress, standings }),
    isSetUp: await isSetUp(view, user.id, batch, progress),
  };
}

/** Ranked by how many trainees made each, so that one who checks ten times does not speak for the class. */
function commonestMistakes(trainees) {
  const made = trainees.flatMap(({ id, standings }) =>
    standings.flatMap(
      (standing) => standing?.mistakes.map((kind) => ({ kind, id, exercise: standing.exercise })) ?? [],
    ),
  );
  const headCount = (slips) => new Set(slips.map(({ id }) => id)).size;
  const kinds = [...groupBy(made, ({ kind }) => kind)].map(([kind, slips]) => {
    const [worst] = sortBy(groupBy(slips, ({ exercise }) => exercise.id).values(), (some) => -headCount(some));
    return { kind, trainees: headCount(slips), times: slips.length, exercise: worst[0].exercise };
  });
  return sortBy(
    kinds,
    ({ trainees: count }) => -count,
    ({ times }) => -times,
    ({ kind }) => kind,
  );
}

/**
 * `{ batch, course, exercises, trainees, mistakes }`, or null if there is no such batch.
 * A trainee's `standings` follow `exercises`, and are undefined until she is set up.
 */
export async function loadClassBoard(view, batchId) {
  const batch = await view.get("batches", batchId);
  if (!batch) return null;
  const course = courseOf(batch);
  const exercises = (await loadExercises(view)).filter(({ id }) => course.exercise_ids.includes(id));
  const seats = (await view.list("seats")).filter((seat) => seat.batch_id === batchId);
  const users = sortBy(
    await view.getMany(
      "users",
      seats.map((seat) => seat.user_id),
    ),
    ({ name }) => foldName(name),
    ({ id }) => id,
  );
  const trainees = await Promise.all(users.map((user) => loadTrainee(view, user, batch, exercises)));
  return { batch, course, exercises, trainees, mistakes: commonestMistakes(trainees) };
}
