// Rules that every record of money shares.
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { isSupervising } from "../records/roles.js";
import { dayAsTyped } from "../values/index.js";
import { cutOffId } from "./cutOff.js";

export const MONEY_MODES = ["cash", "bank"];

/** Money moves in cash unless this says `bank`. */
export const modeField = () => field.oneOf(MONEY_MODES);

export const authorOrSupervisors = ({ actor, before }) =>
  !before || before.created_by === actor.id || isSupervising(actor);

export function lifetimeProblem({ cbo, day, today }, fieldName = "date") {
  if (day > today) return problem("DATE_IN_FUTURE", fieldName);
  return (
    day < cbo.formation_date &&
    problem("BOOK_DATE_BEFORE_FORMATION", fieldName, { date: dayAsTyped(cbo.formation_date) })
  );
}

/** A CBO's books run from its formation or its cut-off to today. */
export async function bookDateProblem({ cbo, day, today, view }, fieldName = "date") {
  const cutOff = await view.get("cut_offs", cutOffId(cbo.id));
  return (
    lifetimeProblem({ cbo, day, today }, fieldName) ||
    (day < cutOff?.date && problem("BOOK_DATE_BEFORE_CUT_OFF", fieldName, { date: dayAsTyped(cutOff.date) }))
  );
}
