// A day is a "YYYY-MM-DD" string, so days compare and sort as text, whatever the time zone.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { parseISO } from "date-fns/parseISO";

export const INDIA_UTC_OFFSET_MINUTES = 330;

const toDay = (date) => formatISO(date, { representation: "date" });

export function isDay(value) {
  const parts = typeof value === "string" && /^((?:19|20)\d\d)-(\d\d)-(\d\d)$/.exec(value);
  return Boolean(parts) && isExists(Number(parts[1]), parts[2] - 1, Number(parts[3]));
}

/** The calendar day at an instant, in India unless another offset is given. */
export const dayAt = (milliseconds, utcOffsetMinutes = INDIA_UTC_OFFSET_MINUTES) =>
  new Date(milliseconds + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);

export const daysAfter = (day, count) => toDay(addDays(parseISO(day), count));

/** Stops at the month's end: one month after 31 January is 28 February. */
export const monthsAfter = (day, count) => toDay(addMonths(parseISO(day), count));

export const daysBetween = (earlier, later) => differenceInCalendarDays(parseISO(later), parseISO(earlier));

/** "2026-04-05" -> "05/04/2026" */
export const dayAsTyped = (day) => day.split("-").reverse().join("/");
