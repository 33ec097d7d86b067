// An entry is one thing that a trainee must get right: a cell, a field or a step.
import { amountAsTyped } from "../../values/index.js";
import { inEitherScript } from "../invent/names.js";

/**
 * - `key`: names it among an attempt's answers. `right` is its value in the key.
 * - `type`: `amount`, `number`, `digits`, `day`, `text`, `choice`, `attendance`, `record` (it exists) or `step`.
 * - `column` and `line`: its place in a grid, by which a figure in the wrong cell is traced. `subject` names the line.
 * - `step`: the step of the guided mode that it belongs to.
 * - `needs`: the key of the record that holds it. While that is missing, only the record is charged.
 * - `cost`: the marks lost, and `slip`: the mistake's name, where the usual ones do not fit.
 * - `opens(answers)`: `[route, params]` of the screen and field where it is typed.
 */
export const entry = (column, type, right, details) => ({
  key: details.line ? `${details.line}/${column}` : column,
  column,
  type,
  right,
  ...details,
});

/** Zero, false and blank all mean that nothing was entered. */
export const isBlank = (value) => !value;

export function isSameAnswer({ type }, one, other) {
  if (isBlank(one) || isBlank(other) || type === "record") return isBlank(one) === isBlank(other);
  return type === "text" ? inEitherScript(one) === inEitherScript(other) : one === other;
}

/** The characters that were typed for a figure. */
export const typedFigure = ({ type }, value) => (type === "amount" ? amountAsTyped(value) : String(value));

export const keyOf = (entries) => Object.fromEntries(entries.map(({ key, right }) => [key, right]));
