// Every practice ID number stands for an invented woman, worked out from its digits, so no list of them is kept.
import { isPracticeIdNumber, withCheckDigit } from "../values/index.js";

const GIVEN_NAMES = (
  "Asha Babita Basanti Champa Chanda Durga Geeta Guddi Hema Indu Janki Jyoti Kanti Kiran Kusum Lakshmi Leela " +
  "Madhu Malti Meena Munni Neelam Nirmala Parvati Pushpa Radha Rani Renu Rukhsana Salma Sangeeta Sarita Seema " +
  "Shanti Sushila Uma Urmila"
).split(" ");
const FAMILY_NAMES = "Devi Kumari Bai Begum Mahto Munda Oraon Paswan Sahu Soren Yadav".split(" ");
const EARLIEST_BIRTH_YEAR = 1962;
const BIRTH_YEARS = 41;
const SPECIMEN_COUNT = 24;

// Shares no factor with 10, so that serials map one to one onto numbers and neighbours look unrelated.
const SPREAD = 7_919_104_729n;

/** A different practice number for each whole `serial` below ten thousand million. Specimens use the first 25. */
export const practiceIdNumber = (serial) =>
  withCheckDigit(`1${String((BigInt(serial + 1) * SPREAD) % 10n ** 10n).padStart(10, "0")}`);

function inventedWoman(digits) {
  const number = Number(digits.slice(0, 11));
  return {
    name: `${GIVEN_NAMES[number % GIVEN_NAMES.length]} ${FAMILY_NAMES[number % FAMILY_NAMES.length]}`,
    birth_year: EARLIEST_BIRTH_YEAR + (number % BIRTH_YEARS),
  };
}

const UNREGISTERED_NUMBER = practiceIdNumber(SPECIMEN_COUNT);

/** The `{ name, birth_year }` that the practice registry holds for a number, or null if it holds none. */
export const practiceIdentity = (digits) =>
  isPracticeIdNumber(digits) && digits !== UNREGISTERED_NUMBER ? inventedWoman(digits) : null;

/** Cards to practise with. The last is not in the registry, so it fails eKYC whatever the member's record says. */
export const SPECIMEN_CARDS = Array.from({ length: SPECIMEN_COUNT + 1 }, (_, serial) => {
  const number = practiceIdNumber(serial);
  return { id_number: number, ...inventedWoman(number), always_fails: number === UNREGISTERED_NUMBER };
});
