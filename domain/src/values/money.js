// Money is whole paise. Nothing here passes through a fraction of one.
import { tidyTyped } from "./typedText.js";

/** ₹100 crore: above any CBO's dealings, and far enough below 2^53 that sums stay exact. */
export const MAX_PAISE = 100_000_000_000;

const LEADING_UNIT = /^(?:₹|rs\.?|inr|re\.?|रु[.॰]?|रू[.॰]?) ?/i;
const TRAILING_UNIT = / ?(?:\/ ?[-=])? ?(?:₹|rs\.?|inr|rupees?|रुपये|रुपए|रु[.॰]?|रू[.॰]?)?$/i;
// Commas must group as in India or the West: "12,50" could mean 12.50 or 1,250.
const FIGURE = /^(\d*|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Paise for an amount as people type it, or null. */
export function parseAmount(text) {
  const figure = FIGURE.exec(tidyTyped(text).replace(LEADING_UNIT, "").replace(TRAILING_UNIT, ""));
  if (!figure) return null;
  const [, rupees, fraction = ""] = figure;
  if (!rupees && !fraction) return null;
  const paise = Number(rupees.replaceAll(",", "") + fraction.padEnd(2, "0"));
  return paise <= MAX_PAISE ? paise : null;
}

/** Throws on anything but whole paise, so that a stray fraction cannot reach the books. */
export function wholePaise(value) {
  if (!Number.isSafeInteger(value)) throw new TypeError(`Not whole paise: ${value}`);
  return value;
}

const indianGrouping = new Intl.NumberFormat("en-IN");

function splitPaise(paise) {
  const digits = String(Math.abs(wholePaise(paise))).padStart(3, "0");
  return { sign: paise < 0 ? "-" : "", rupees: digits.slice(0, -2), fraction: digits.slice(-2) };
}

/** 12345650 -> "₹1,23,456.50" */
export function formatAmount(paise) {
  const { sign, rupees, fraction } = splitPaise(paise);
  return `${sign}₹${indianGrouping.format(Number(rupees))}.${fraction}`;
}

/** The text for an input box: 10000 -> "100", 2050 -> "20.50". */
export function amountAsTyped(paise) {
  const { sign, rupees, fraction } = splitPaise(paise);
  return fraction === "00" ? sign + rupees : `${sign}${rupees}.${fraction}`;
}

/** Divides non-negative BigInts, rounding half up, to a plain number. */
export const divideHalfUp = (numerator, denominator) => Number((2n * numerator + denominator) / (2n * denominator));

export const roundUpToRupee = (paise) => Math.ceil(wholePaise(paise) / 100) * 100;

export const sumBy = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
