// Names the mistake behind one entry that differs from the key.
import { isBlank, typedFigure } from "./entries.js";

const FIGURES = ["amount", "number", "digits"];

function hasTwoDigitsSwapped(right, typed) {
  if (right.length !== typed.length) return false;
  const [first, second, third] = [...right].flatMap((digit, place) => (digit === typed[place] ? [] : [place]));
  return third === undefined && right[first] === typed[second] && right[second] === typed[first];
}

const hasZerosAdded = (shorter, longer) =>
  [...longer].some((_, place) =>
    ["0", "00"].some((zeros) => shorter.slice(0, place) + zeros + shorter.slice(place) === longer),
  );

function nameFigure({ entry, expected, actual }) {
  const [right, typed] = [typedFigure(entry, expected), typedFigure(entry, actual)];
  if (hasZerosAdded(right, typed)) return "extra_zero";
  if (hasZerosAdded(typed, right)) return "missing_zero";
  if (hasTwoDigitsSwapped(right, typed)) return "swapped_digits";
  return entry.type === "amount" ? "wrong_amount" : "wrong_detail";
}

export function nameSlip(difference) {
  const { entry, expected, actual } = difference;
  if (entry.type === "attendance") return "wrong_attendance";
  if (entry.type === "step" && expected) return "step_undone";
  if (isBlank(actual)) return "missed_entry";
  if (isBlank(expected)) return "extra_entry";
  if (entry.slip) return entry.slip;
  if (entry.type === "day") return "wrong_date";
  return FIGURES.includes(entry.type) ? nameFigure(difference) : "wrong_detail";
}
