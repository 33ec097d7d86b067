import { t } from "./language";

const monthName = (month) => t("calendar.months").split(",")[month - 1];

/** "2026-04-05" -> "5 Apr 2026" */
export function formatDay(day) {
  const [year, month, date] = day.split("-").map(Number);
  return `${date} ${monthName(month)} ${year}`;
}

/** "2026-04" -> "Apr 2026" */
export const formatMonth = (month) => `${monthName(Number(month.slice(5, 7)))} ${month.slice(0, 4)}`;

/** "5 Apr 2026, 14:30" on the device's clock, from milliseconds or an ISO timestamp. */
export function formatInstant(instant) {
  const at = new Date(instant);
  return `${at.getDate()} ${monthName(at.getMonth() + 1)} ${at.getFullYear()}, ${at.toTimeString().slice(0, 5)}`;
}

/** 0.125 -> "12.5%"; a dash when there is nothing to measure. */
export const formatPercent = (fraction) => (fraction == null ? "–" : `${Number((fraction * 100).toFixed(1))}%`);

const KILOBYTE = 1024;

export const formatBytes = (bytes) =>
  bytes < KILOBYTE ** 2 ? `${Math.ceil(bytes / KILOBYTE)} KB` : `${(bytes / KILOBYTE ** 2).toFixed(1)} MB`;

/** "123456" -> "123 456", which is easier to read out. */
export const formatCode = (digits) => `${digits.slice(0, 3)} ${digits.slice(3)}`;
