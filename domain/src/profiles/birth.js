import { dayAsTyped, parseDate, tidyTyped } from "../values/index.js";

/** `{ dob, birth_year }`, one of them null, for a date of birth or a year alone. Null if it is neither. */
export function parseBirth(text, today) {
  const typed = tidyTyped(text);
  if (!typed) return { dob: null, birth_year: null };
  const year = /^((?:19|20)\d\d)(?:\.0+)?$/.exec(typed)?.[1];
  if (year) return { dob: null, birth_year: Number(year) };
  const dob = parseDate(typed, { latestYear: Number(today.slice(0, 4)) });
  return dob && { dob, birth_year: null };
}

export const birthAsTyped = (member) => (member.dob ? dayAsTyped(member.dob) : String(member.birth_year ?? ""));
