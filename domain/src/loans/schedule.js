import { divideHalfUp } from "../values/index.js";

/** A month's rate is `rateUnits(rate) / RATE_SCALE`: four decimals, 12 months, 100 percent. */
export const RATE_SCALE = 12_000_000n;
export const rateUnits = (ratePct) => BigInt(Math.round(ratePct * 10_000));

function equalInstalment(amount, rate, months) {
  if (rate === 0n) return divideHalfUp(amount, months);
  const growth = (RATE_SCALE + rate) ** months;
  return divideHalfUp(amount * rate * growth, RATE_SCALE * (growth - RATE_SCALE ** months));
}

/** Equal monthly instalments on the reducing balance. The last one takes what rounding left over. */
export function buildSchedule({ amount, rate_pct, term_months }) {
  const rate = rateUnits(rate_pct);
  const instalment = equalInstalment(BigInt(amount), rate, BigInt(term_months));
  const rows = [];
  let balance = amount;
  for (let month = 1; month <= term_months; month += 1) {
    const interest = divideHalfUp(BigInt(balance) * rate, RATE_SCALE);
    const principal = month === term_months ? balance : Math.min(balance, Math.max(0, instalment - interest));
    rows.push({ principal, interest });
    balance -= principal;
  }
  return { instalment, rows };
}
