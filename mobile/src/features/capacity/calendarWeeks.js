import { daysAfter, daysBetween, monthSpan } from "@cooperative-erp/domain";

const A_MONDAY = "1900-01-01";

/** A month as weeks of seven days from Monday, with null for the days of other months. */
export function calendarWeeks(month) {
  const { from, to } = monthSpan(month);
  const lead = daysBetween(A_MONDAY, from) % 7;
  const weeks = Math.ceil((lead + daysBetween(from, to) + 1) / 7);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = daysAfter(from, week * 7 + weekday - lead);
      return day.startsWith(month) ? day : null;
    }),
  );
}
