// Makes the mistakes that people make, on purpose.
import { amountAsTyped, parseAmount } from "../../values/index.js";

const amounts = (entries) => entries.filter(({ type }) => type === "amount");
const filled = (entries) => amounts(entries).filter(({ right }) => right > 0);

const retyped = (variantsOf) => (entries) =>
  filled(entries).flatMap(({ key, right }) =>
    variantsOf(amountAsTyped(right))
      .map(parseAmount)
      .filter((typed) => typed > 0 && typed !== right)
      .map((typed) => ({ [key]: typed })),
  );

const withNeighboursSwapped = (text) =>
  [...text.slice(1)]
    .map((_, at) => text.slice(0, at) + text[at + 1] + text[at] + text.slice(at + 2))
    .filter((swapped) => !swapped.startsWith("0"));

const moved = (fromColumn, toColumn) => (entries) =>
  filled(entries)
    .filter(({ column }) => column === fromColumn)
    .flatMap((from) =>
      entries
        .filter((to) => to.line === from.line && to.column === toColumn)
        .map((to) => ({ [from.key]: 0, [to.key]: (to.right ?? 0) + from.right })),
    );

const exchangedBetweenMembers = (entries) =>
  filled(entries).flatMap((from) =>
    amounts(entries)
      .filter((to) => to.column === from.column && (to.right || 0) !== from.right)
      .map((to) => ({ [from.key]: to.right, [to.key]: from.right })),
  );

/** For each kind, all the ways of making it in these entries. */
const WAYS = {
  wrong_member: exchangedBetweenMembers,
  swapped_digits: retyped(withNeighboursSwapped),
  extra_zero: retyped((text) => [`${text}0`]),
  missing_zero: retyped((text) => [text.replace(/0$/, "")]),
  repayment_as_savings: moved("repayment", "savings"),
  deposit_as_expense: moved("bank_deposit", "expense"),
  missed_entry: (entries) => filled(entries).map(({ key }) => ({ [key]: 0 })),
};

/** The answers that one slip of this kind changes, or undefined if these entries leave no room for it. */
export function plantSlip(kind, entries, random) {
  const ways = WAYS[kind](entries);
  return ways.length > 0 ? random.pick(ways) : undefined;
}
