// A loan's months run from one due date to the next, and interest accrues by days within each.
import { daysBetween, divideHalfUp, monthsAfter } from "../values/index.js";
import { RATE_SCALE, rateUnits } from "./schedule.js";

const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

function remembering(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key);
}

export function loanMonths(loan) {
  // Each date is counted from the anchor, not from the date before, so that 31 January leads to 31 March.
  const [anchor, anchorNumber] = loan.running ? [loan.running.oldest_due, 1] : [loan.disbursed_on, 0];
  const dueOn = remembering((number) => monthsAfter(anchor, number - anchorNumber));

  /** How many due dates have come by `day`. */
  function fallenBy(day) {
    const number = monthNumber(day) - monthNumber(anchor) + anchorNumber;
    return dueOn(number) <= day ? number : number - 1;
  }

  /** Where `day` lies, in months, as an exact fraction. */
  const placeOf = remembering((day) => {
    const number = fallenBy(day);
    const length = daysBetween(dueOn(number), dueOn(number + 1));
    return [BigInt(number * length + daysBetween(dueOn(number), day)), BigInt(length)];
  });

  const rate = rateUnits(loan.rate_pct);
  function interestOn(principal, from, to) {
    if (principal === 0 || to <= from) return 0;
    const [[start, startUnit], [end, endUnit]] = [placeOf(from), placeOf(to)];
    const months = end * startUnit - start * endUnit;
    return divideHalfUp(BigInt(principal) * rate * months, RATE_SCALE * startUnit * endUnit);
  }

  return { dueOn, fallenBy, interestOn };
}
