import { isDay } from "./days.js";
import { tidyTyped } from "./typedText.js";

const MONTH_NAMES = [
  "january जनवरी",
  "february फरवरी",
  "march मार्च",
  "april अप्रैल",
  "may मई",
  "june जून",
  "july जुलाई",
  "august अगस्त",
  "september सितंबर सितम्बर",
  "october अक्टूबर अक्तूबर",
  "november नवंबर नवम्बर",
  "december दिसंबर दिसम्बर",
].map((names) => names.split(" "));
const NUKTA = /\u093C/g;

/** A month's number from its name or an abbreviation that fits one month only; else 0. */
function namedMonth(word) {
  const fits = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(word)));
  return fits.length === 1 ? MONTH_NAMES.indexOf(fits[0]) + 1 : 0;
}

function splitIntoParts(text) {
  const tidy = tidyTyped(text)
    .toLowerCase()
    .replace(NUKTA, "")
    .replace(/[ t]\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?$/, "")
    .replace(/(\d)(?:st|nd|rd|th)\b/g, "$1");
  // A number pad has no slash, so 05042026 must do.
  const unseparated = /^(\d\d)(\d\d)(\d{4})$/.exec(tidy);
  return unseparated ? unseparated.slice(1) : (tidy.match(/\d+|[^\d\s/.,'॰-]+/g) ?? []);
}

const isNumber = (part) => /^\d+$/.test(part);

function inDayMonthYearOrder([first, second, third]) {
  if (/^\d{4}$/.test(first)) return [third, second, first];
  return isNumber(first) ? [first, second, third] : [second, first, third];
}

/**
 * "YYYY-MM-DD" for a date typed day first, or null.
 * A two-digit year is the latest one that is not after `latestYear`; pass this year for a birth date.
 */
export function parseDate(text, { latestYear = 2049 } = {}) {
  const parts = splitIntoParts(text);
  if (parts.length !== 3) return null;
  const [day, month, year] = inDayMonthYearOrder(parts);
  const fullYear = /^\d\d$/.test(year) ? latestYear - ((latestYear - year) % 100) : year;
  const monthNumber = isNumber(month) ? month : String(namedMonth(month));
  const candidate = `${fullYear}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isDay(candidate) ? candidate : null;
}
