import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { nobody, supervisors } from "../records/roles.js";
import { courseFields } from "../training/course.js";
import { foldName } from "../values/index.js";

const { required } = field;

/** A class, and the course that its trainer chose for it. */
const batches = defineRecord({
  table: "batches",
  scope: "block",
  fields: { name: required(field.text()), ...courseFields },
  mayWrite: supervisors,
  mayDelete: supervisors,
  async check({ row, view }) {
    const isNamesake = (other) => other.id !== row.id && foldName(other.name) === foldName(row.name);
    return [
      (await view.list("batches")).some(isNamesake) && problem("NAME_TAKEN", "name"),
      row.exercise_ids?.length === 0 && problem("COURSE_WITHOUT_EXERCISES", "exercise_ids"),
      row.modes.length === 0 && problem("COURSE_WITHOUT_MODES", "modes"),
    ];
  },
  checkDelete: async ({ row, view }) => [
    (await view.list("seats")).some((seat) => seat.batch_id === row.id) && problem("BATCH_HAS_TRAINEES"),
  ],
});

/** A trainee's place on a batch's roster. She has one at most. */
const seats = defineRecord({
  table: "seats",
  scope: "user",
  fields: { user_id: required(field.id()), batch_id: required(field.id()) },
  mayWrite: nobody,
});

export const classroomTables = [batches, seats];
