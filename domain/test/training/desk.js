// One trainee's records in memory, written through the same gate as on the phone and the server.
import {
  buildScene,
  checkWrite,
  definitionOf,
  EXERCISES,
  markScene,
  memoryView,
  newEnrolment,
  newId,
  nextScriptedMove,
  openingWrites,
  reopenedMeeting,
  stableId,
} from "../../src/index.js";

export const trainee = { id: newId(), role: "trainee" };
export const supervisor = { id: newId(), role: "supervisor" };
export const PRODUCT = { id: newId(), name: "General", rate_pct: 12, max_amount: 5_000_000, max_term_months: 24 };

export const exerciseNamed = (slug) => EXERCISES.find((exercise) => exercise.slug === slug);

/** Stands in for bcrypt, whose cost would be most of these tests' time. */
export const keepId = (digits) => ({ id_number_hash: `hash of ${digits}`, id_last4: digits.slice(-4) });

export function createDesk(today) {
  const rows = { loan_products: [PRODUCT], users: [trainee], enrolments: [newEnrolment(trainee.id, today)] };
  const view = memoryView(rows);
  let clock = 0;

  function put(table, row, actor = trainee) {
    const others = (rows[table] ?? []).filter(({ id }) => id !== row.id);
    rows[table] = [...others, { created_by: actor.id, ...row, updated_by: actor.id, updated_at: clock++ }];
  }

  async function save(table, payload, actor = trainee) {
    const before = await view.get(table, payload.id);
    put(table, (await checkWrite(definitionOf(table), { payload, before, actor, today, view })).row, actor);
  }

  /** `write` is `put` where the records that she starts with need no checking. */
  async function start(exercise, { seed = newId(), mode = "practice", number = 1, write = save } = {}) {
    const id = stableId(exercise.id, seed);
    const attempt = { id, user_id: trainee.id, exercise_id: exercise.id, number, mode, started_on: today };
    await save("exercise_attempts", attempt);
    const scene = buildScene(exercise, attempt);
    for (const { table, row } of openingWrites(scene, keepId)) await write(table, row);
    return {
      scene,
      view,
      today,
      save,
      mark: () => markScene(scene, view, today),
      async letOthersAct() {
        for (const { table, row } of (await nextScriptedMove(scene, view))?.writes ?? []) await save(table, row);
      },
      async reopened(meetingId) {
        const meeting = await view.get("meetings", meetingId);
        return meeting && reopenedMeeting(meeting, { reason: "A slip", actor: trainee, today });
      },
    };
  }

  return { view, put, save, start };
}
