// The financial year starts in April. A quarter is written "2026-27 Q3", so quarters compare and sort as text.
import { daysAfter, monthsAfter } from "../values/index.js";

export function quarterOf(day) {
  const [year, month] = day.split("-").map(Number);
  const firstYear = month < 4 ? year - 1 : year;
  return `${firstYear}-${String(firstYear + 1).slice(-2)} Q${Math.floor(((month + 8) % 12) / 3) + 1}`;
}

const firstDayOf = (quarter) => monthsAfter(`${quarter.slice(0, 4)}-04-01`, (quarter.at(-1) - 1) * 3);

export const isQuarter = (value) =>
  typeof value === "string" && /^20\d\d-\d\d Q[1-4]$/.test(value) && quarterOf(firstDayOf(value)) === value;

export const quartersAfter = (quarter, count) => quarterOf(monthsAfter(firstDayOf(quarter), count * 3));

const spanOf = (from, months) => ({ from, to: daysAfter(monthsAfter(from, months), -1) });

/** The first and the last day of a quarter. */
export const quarterSpan = (quarter) => spanOf(firstDayOf(quarter), 3);

/** The first and the last day of a month written "2026-04". */
export const monthSpan = (month) => spanOf(`${month}-01`, 1);

export const isInSpan = (day, { from, to }) => Boolean(day) && day >= from && day <= to;
