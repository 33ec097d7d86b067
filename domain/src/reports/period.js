import { monthSpan } from "../hr/quarters.js";
import { monthsAfter } from "../values/index.js";

export const MAX_REPORT_MONTHS = 120;

const monthNumber = (day) => day.slice(0, 4) * 12 + Number(day.slice(5, 7));

/** How many calendar months a period touches. */
export const monthsTouched = ({ from, to }) => monthNumber(to) - monthNumber(from) + 1;

/** Each calendar month of a period as `{ month, from, to }`, the first and the last cut to fit. */
export const reportMonths = (period) =>
  Array.from({ length: monthsTouched(period) }, (_, index) => {
    const month = monthsAfter(period.from, index).slice(0, 7);
    const { from, to } = monthSpan(month);
    return { month, from: from < period.from ? period.from : from, to: to > period.to ? period.to : to };
  });
