// Issues a trainee's course: her enrolment, her tasks and a federation of her own.
import { setImmediate as letOthersRun } from "node:timers/promises";
import {
  assignmentOf,
  courseOf,
  enrolmentId,
  exerciseTask,
  finalWrites,
  groupBy,
  keepingIds,
  keptIdFields,
  loadExercises,
  newEnrolment,
  practiceSetOf,
  seatId,
  TABLES,
} from "@cooperative-erp/domain";
import { LRUCache } from "lru-cache";
import { ApiError } from "../utils/apiError.js";
import { idSaltOf } from "./auth.service.js";
import { followCourse } from "./marking.service.js";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

const CBO_TABLES = TABLES.filter(({ scope }) => scope === "cbo").map(({ table }) => table);
const ATTEMPT_TABLES = ["exercise_attempts", "hand_ins", "attempt_marks", "attempt_comments"];

// A class shares its practice numbers, so each is hashed once.
const hashed = new LRUCache({ max: 5000 });

async function hashedIds(ctx, blockId, writes) {
  const salt = idSaltOf(ctx, blockId);
  const kept = new Map();
  for (const digits of new Set(writes.map(({ row }) => row.id_number).filter(Boolean))) {
    const key = salt + digits;
    if (!hashed.has(key)) {
      hashed.set(key, keptIdFields(digits, salt));
      await letOthersRun();
    }
    kept.set(digits, hashed.get(key));
  }
  return keepingIds(writes, (digits) => kept.get(digits));
}

/** The slow part, done before the block is locked. */
async function inventSet(ctx, blockId, enrolment, view) {
  const writes = finalWrites(practiceSetOf(enrolment, await view.list("loan_products")));
  return hashedIds(ctx, blockId, writes);
}

async function storeSet(tx, writes) {
  const cbos = writes.filter(({ table }) => table === "cbos").map(({ row }) => row);
  for (const [table, ofTable] of groupBy(writes, (write) => write.table)) {
    await tx.putMany(
      table,
      ofTable.map(({ row }) => row),
      { by: null },
    );
  }
  await tx.putMany("assignments", cbos.map(assignmentOf));
}

/** Gives her the batch's exercises, and takes back any that the batch dropped before she passed them. */
async function setTasks(tx, userId, batch) {
  const { exercise_ids, due } = courseOf(batch);
  const tasks = (await tx.view.list("tasks", userId)).filter((task) => task.target_type === "exercise");
  for (const task of tasks) {
    if (!exercise_ids.includes(task.target_id) && task.status !== "done") await tx.remove("tasks", task.id);
  }
  for (const exercise of (await loadExercises(tx.view)).filter(({ id }) => exercise_ids.includes(id))) {
    const task = tasks.find(({ target_id }) => target_id === exercise.id);
    if (!task) await tx.put("tasks", exerciseTask(userId, exercise, due));
    else if (task.due !== due) await tx.put("tasks", { ...task, due }, { keepVersion: true });
  }
}

/** Her practice CBOs: those that were issued to her, and those of her attempts. */
const practiceCbos = async (view, userId) =>
  (await view.list("cbos")).filter((cbo) => cbo.practice_owner_id === userId);

async function clearTraining(tx, userId) {
  const cboIds = new Set((await practiceCbos(tx.view, userId)).map(({ id }) => id));
  const doomed = [];
  const doom = (table, rows) => doomed.push(...rows.map(({ id }) => ({ table, id })));
  for (const cboId of cboIds) for (const table of CBO_TABLES) doom(table, await tx.view.list(table, cboId));
  for (const table of ATTEMPT_TABLES) doom(table, await tx.view.list(table, userId));
  doom(
    "assignments",
    (await tx.view.list("assignments")).filter((row) => cboIds.has(row.cbo_id)),
  );
  const targets = new Set(doomed.map(({ id }) => id));
  const tasks = await tx.view.list("tasks", userId);
  doom(
    "tasks",
    tasks.filter((task) => task.target_type === "exercise" || targets.has(task.target_id)),
  );
  for (const { table, id } of doomed) await tx.remove(table, id);
}

async function requireTrainee(view, userId) {
  if ((await view.get("users", userId))?.role !== "trainee") throw new ApiError(404, "NOT_FOUND");
}

async function issue(ctx, scope, userId, { afresh }) {
  const view = readView(ctx, scope);
  await requireTrainee(view, userId);
  const fresh = newEnrolment(userId, ctx.today());
  const planned = (!afresh && (await view.get("enrolments", fresh.id))) || fresh;
  const writes = await inventSet(ctx, scope.blockId, planned, view);

  await writeRecords(ctx, scope, async (tx) => {
    const stored = await tx.view.get("enrolments", enrolmentId(userId));
    const seat = await tx.view.get("seats", seatId(userId));
    // Two trainers may set her up at the same moment; the first one's set stands.
    const enrolment = afresh ? planned : (stored ?? planned);
    if (afresh) {
      await clearTraining(tx, userId);
      tx.transaction.afterCommit(() => void ctx.fileChores.tidy(scope.blockId));
    }
    if (afresh || !stored || stored.batch_id !== seat?.batch_id)
      await tx.put("enrolments", { ...enrolment, batch_id: seat?.batch_id });
    if (enrolment.seed === planned.seed && !(await tx.view.get(writes[0].table, writes[0].row.id)))
      await storeSet(tx, writes);
    await setTasks(tx, userId, seat && (await tx.view.get("batches", seat.batch_id)));
    // A shorter course or a lower pass mark may be one that she has already passed.
    await followCourse({ row: enrolment, tx });
  });
}

/** Doing it again brings her tasks in line with her batch, and leaves her work alone. */
export const enrolTrainee = (ctx, scope, userId) => issue(ctx, scope, userId, { afresh: false });

/** Removes her practice CBOs, attempts and marks, and issues a new set. Her certificates stay. */
export const resetTrainee = (ctx, scope, userId) => issue(ctx, scope, userId, { afresh: true });
