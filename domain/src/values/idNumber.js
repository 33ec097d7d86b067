// An ID number is 12 digits, the last a Verhoeff check digit.
import { tidyTyped } from "./typedText.js";

const PERMUTATION = [1, 5, 7, 6, 2, 8, 3, 0, 9, 4];

/** The product in the dihedral group of order 10: 0 to 4 are rotations, 5 to 9 reflections. */
function combine(left, right) {
  const turn = left < 5 ? (left + right) % 5 : (left - right + 10) % 5;
  return left < 5 === right < 5 ? turn : turn + 5;
}

const permute = (digit, times) => (times === 0 ? digit : permute(PERMUTATION[digit], times - 1));

const passesVerhoeff = (digits) =>
  [...digits].reverse().reduce((check, digit, place) => combine(check, permute(Number(digit), place % 8)), 0) === 0;

export const withCheckDigit = (elevenDigits) =>
  [..."0123456789"].map((digit) => elevenDigits + digit).find(passesVerhoeff);

/** The 12 digits, or null if the length or the check digit is wrong. */
export function parseIdNumber(text) {
  const digits = tidyTyped(text).replace(/[ .-]/g, "");
  return /^\d{12}$/.test(digits) && passesVerhoeff(digits) ? digits : null;
}

/** No real number starts with 0 or 1, and 9999 is the public test range. */
export const isPracticeIdNumber = (digits) => /^(?:[01]|9999)/.test(digits);

export const maskIdNumber = (lastFour) => `XXXX XXXX ${lastFour}`;
