import { problem } from "../records/problem.js";
import { isPracticeIdNumber, parseIdNumber } from "../values/index.js";

/** Why a typed ID number cannot be kept, or false if it can. */
export function typedIdProblem(text, { allowRealIds }) {
  const digits = parseIdNumber(text);
  if (!digits) return problem("ID_NUMBER_UNREADABLE", "id_number");
  return !allowRealIds && !isPracticeIdNumber(digits) && problem("ID_NUMBER_IS_REAL", "id_number");
}
