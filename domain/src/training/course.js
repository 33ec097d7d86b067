import { field } from "../records/fields.js";
import { stableId } from "../values/index.js";

const { required } = field;

/** From the most help to the least. */
export const MODES = ["guided", "practice", "test"];

export const DEFAULT_PASS_MARK = 70;
export const LOWEST_PASS_MARK = 50;
export const MAX_COURSE_EXERCISES = 100;

/** What a trainer chooses for a batch. Without `exercise_ids` the course is every built-in exercise. */
export const courseFields = {
  exercise_ids: field.list(field.id(), MAX_COURSE_EXERCISES),
  modes: field.list(field.oneOf(MODES), MODES.length).default(() => [...MODES]),
  pass_mark: required(field.integer(LOWEST_PASS_MARK, 100)).default(DEFAULT_PASS_MARK),
  due: field.day(),
};

export const enrolmentId = (userId) => stableId("enrolment", userId);
