// A class list as an office keeps it, read into names and mobile numbers.
import { problem, refusal } from "../records/problem.js";
import { readTable } from "../sheets/readTable.js";
import { foldName, parsePhone, stableId } from "../values/index.js";

export const MAX_BATCH_TRAINEES = 500;
export const MAX_TRAINEE_NAME_LENGTH = 120;

export const seatId = (userId) => stableId("seat", userId);

const PEOPLE = ["trainee", "participant", "candidate", "student", "CRP", "staff", "employee", "member"];
const PEOPLE_IN_HINDI = ["प्रशिक्षु", "प्रशिक्षणार्थी", "प्रतिभागी", "सदस्य"];
const PHONES = ["Mobile", "Mob", "Phone", "Ph", "Contact", "Cell", "Telephone", "WhatsApp"];
const PHONES_IN_HINDI = ["मोबाइल", "मोबाईल", "मो", "फोन", "फ़ोन", "संपर्क"];

const COLUMNS = {
  name: {
    required: true,
    headings: [
      "Name",
      "Full name",
      "नाम",
      ...PEOPLE.flatMap((who) => [`${who} name`, `Name of ${who}`, `Name of the ${who}`, who]),
      ...PEOPLE_IN_HINDI.flatMap((who) => [`${who} का नाम`, who]),
    ],
  },
  phone: {
    required: true,
    headings: [
      ...PHONES.flatMap((word) => [word, `${word} number`, `${word} no`]),
      ...PHONES_IN_HINDI.flatMap((word) => [word, `${word} नंबर`, `${word} नम्बर`, `${word} नं`, `${word} संख्या`]),
    ],
  },
};

// A spreadsheet that takes the column for figures adds an apostrophe, separators, decimals or an exponent.
const readPhone = (text) => parsePhone(text.replace(/^(\d)\.(\d{9})e\+?0?9$/i, "$1$2").replace(/^'|[.,]00?$|,/g, ""));

function faultOf({ name, phone: typed }, phone) {
  if (!name) return problem("ROSTER_NAME_MISSING");
  if (name.length > MAX_TRAINEE_NAME_LENGTH) return problem("TOO_LONG", "name", { max: MAX_TRAINEE_NAME_LENGTH });
  if (!typed) return problem("ROSTER_PHONE_MISSING");
  if (phone) return undefined;
  if (/\de\+?\d/i.test(typed)) return problem("ROSTER_PHONE_SHORTENED", "phone", { typed });
  return problem("PHONE_UNREADABLE", "phone");
}

/** A `{ line, name, phone, problem? }` for each person in a sheet's grid. A row given twice counts once. */
export function readRoster(grid) {
  const people = [];
  const byPhone = new Map();
  for (const { line, cells } of readTable(grid, COLUMNS).rows) {
    const phone = readPhone(cells.phone);
    const earlier = byPhone.get(phone);
    if (earlier && foldName(earlier.name) === foldName(cells.name)) continue;
    const fault = faultOf(cells, phone) ?? (earlier && problem("ROSTER_PHONE_SHARED", "phone", { line: earlier.line }));
    const person = { line, name: cells.name, phone: phone ?? cells.phone, ...(fault && { problem: fault }) };
    if (!fault) byPhone.set(phone, person);
    people.push(person);
  }
  if (byPhone.size > MAX_BATCH_TRAINEES) throw refusal("BATCH_FULL", undefined, { max: MAX_BATCH_TRAINEES });
  return people;
}
