// Turns the entries that differ from the key into slips, so that one mistake is charged once however far it reaches.
import { groupBy } from "../../values/index.js";
import { isBlank, isSameAnswer } from "./entries.js";
import { nameSlip } from "./nameSlip.js";

export const MISTAKE_KINDS = [
  "wrong_member",
  "swapped_digits",
  "extra_zero",
  "missing_zero",
  "repayment_as_savings",
  "deposit_as_expense",
  "wrong_column",
  "missed_entry",
  "extra_entry",
  "wrong_amount",
  "wrong_attendance",
  "wrong_date",
  "wrong_detail",
  "step_undone",
  "books_differ",
];

const MISPLACINGS = { "repayment>savings": "repayment_as_savings", "bank_deposit>expense": "deposit_as_expense" };

const figure = (value) => value || 0;

const areExchanged = (from, to) =>
  isSameAnswer(from.entry, from.actual, to.expected) && isSameAnswer(from.entry, to.actual, from.expected);

/** All of one amount was typed into another cell, on top of what belongs there. */
const isMovedInto = (from, to) =>
  from.entry.type === "amount" && isBlank(from.actual) && figure(to.actual) === figure(to.expected) + from.expected;

const isMisplaced = (from, to) =>
  from.entry.type === to.entry.type && !isBlank(from.expected) && (areExchanged(from, to) || isMovedInto(from, to));

const sharesColumn = ({ entry: one }, { entry: other }) => one.column === other.column && one.type !== "record";
const sharesLine = ({ entry: one }, { entry: other }) => one.type === "amount" && one.line === other.line;

/** Takes out of `open` each pair in which one entry's figure landed in the other. */
function takePairs(open, areNeighbours) {
  const pairs = [];
  for (const from of [...open]) {
    const to = [...open].find((other) => other !== from && areNeighbours(from, other) && isMisplaced(from, other));
    if (!open.has(from) || !to) continue;
    open.delete(from);
    open.delete(to);
    pairs.push([from, to]);
  }
  return pairs;
}

/** Two lines of the register taken for each other are one slip, in however many columns. */
const wrongMembers = (open) =>
  [
    ...groupBy(takePairs(open, sharesColumn), (pair) => String(pair.map(({ entry }) => entry.line).sort())).values(),
  ].map((pairs) => ({ kind: "wrong_member", differences: pairs.flat() }));

function wrongColumns(open) {
  const named = (from, to) => MISPLACINGS[`${from.entry.column}>${to.entry.column}`];
  return takePairs(open, sharesLine).map(([from, to]) => {
    const differences = named(to, from) && areExchanged(from, to) ? [to, from] : [from, to];
    return { kind: named(...differences) ?? "wrong_column", differences };
  });
}

/** Marking someone present who was away brings her usual dues with it, and the other way round. */
function wrongAttendances(open) {
  return [...open]
    .filter(({ entry }) => entry.type === "attendance")
    .map((attendance) => {
      const follows = ({ entry, expected, actual }) =>
        entry.line === attendance.entry.line && isBlank(attendance.actual ? expected : actual);
      const differences = [...new Set([attendance, ...[...open].filter(follows)])];
      for (const difference of differences) open.delete(difference);
      return { kind: "wrong_attendance", differences };
    });
}

/** Each slip is `{ kind, differences: [{ entry, expected, actual }] }`, in the order of the entries. */
export function findSlips(entries, answers) {
  const differences = entries
    .map((entry) => ({ entry, expected: entry.right, actual: answers[entry.key] }))
    .filter(({ entry, expected, actual }) => !isSameAnswer(entry, expected, actual));
  const byKey = new Map(entries.map((entry) => [entry.key, entry]));
  const isReached = ({ needs }) => !needs || (!isBlank(answers[needs]) && isReached(byKey.get(needs)));
  const open = new Set(differences.filter(({ entry }) => isReached(entry)));
  const traced = [...wrongMembers(open), ...wrongColumns(open), ...wrongAttendances(open)];
  const single = [...open].map((difference) => ({ kind: nameSlip(difference), differences: [difference] }));
  const placeOf = (slip) => differences.indexOf(slip.differences[0]);
  return [...traced, ...single].sort((one, other) => placeOf(one) - placeOf(other));
}
