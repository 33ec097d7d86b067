// Reads a block office's list of members into rows of values, each with its own problems.
import { problem } from "../records/problem.js";
import { readTable } from "../sheets/readTable.js";
import { foldName, parseDate, parsePhone } from "../values/index.js";
import { parseBirth } from "./birth.js";

const headed = (list) => ({ headings: list.split("|") });

const COLUMNS = {
  name: {
    ...headed(
      "Member Name|Name of Member|Name of the Member|SHG Member Name|Member|Full Name|Name|सदस्य का नाम|सदस्य|नाम",
    ),
    required: true,
  },
  relative_name: headed(
    "Husband/Father|Father/Husband|Husband/Father Name|Father/Husband Name|Father or Husband Name|" +
      "Husband or Father Name|Name of Father/Husband|Name of Husband/Father|Husband Name|Father Name|Husband|Father|" +
      "Spouse Name|Guardian Name|Guardian|W/o|पति/पिता|पिता/पति|पति/पिता का नाम|पिता/पति का नाम|पति का नाम|पिता का नाम",
  ),
  gender: headed("Gender|Sex|लिंग"),
  dob: headed("DOB|Date of Birth|Birth Date|Year of Birth|Birth Year|YOB|जन्म तिथि|जन्म की तारीख|जन्म वर्ष"),
  phone: headed(
    "Mobile|Mobile No|Mobile Number|Mob No|Phone|Phone No|Phone Number|Contact|Contact No|Contact Number|" +
      "मोबाइल|मोबाइल नंबर|मोबाइल नं|फोन",
  ),
  id_number: headed(
    "ID Number|ID No|Aadhaar|Aadhaar No|Aadhaar Number|Aadhar|Aadhar No|Aadhar Number|UID|आधार|आधार संख्या|आधार नंबर",
  ),
  post: headed("Post|Designation|Position|Role|पद"),
  joined_on: headed("Date of Joining|Joining Date|Joined On|Joined|DOJ|जुड़ने की तिथि|सदस्यता तिथि"),
  shg: headed("SHG Name|Name of SHG|Name of the SHG|SHG|Group Name|Group|समूह का नाम|समूह"),
  village: headed("Village|Village Name|गाँव|गांव|ग्राम"),
  formation_date: headed("Formation Date|Date of Formation|SHG Formation Date|गठन तिथि|गठन की तिथि"),
};

const meanings = (wordsByValue) =>
  new Map(Object.entries(wordsByValue).flatMap(([value, words]) => words.split("|").map((word) => [word, value])));

const GENDER_WORDS = meanings({
  female: "f|female|woman|महिला|स्त्री",
  male: "m|male|man|पुरुष",
  other: "o|other|t|transgender|अन्य",
});
const POST_WORDS = meanings({
  president: "president|chairperson|adhyaksh|अध्यक्ष|अध्यक्षा",
  secretary: "secretary|sachiv|सचिव",
  treasurer: "treasurer|koshadhyaksh|कोषाध्यक्ष|कोषाध्यक्षा",
  "": "|member|sadasya|सदस्य|सदस्या",
});

const DATE_COLUMNS = ["dob", "joined_on", "formation_date"];
const BLANK = /^(?:-+|#?n\.?\/?a\.?|nil|none|null)$/i;
const FIGURES_ONLY_DATE = /^(\d\d?)[/.-](\d\d?)[/.-]\d{2,4}\b/;

/** The first date that can only be month first, in a sheet where none can only be day first. */
function monthFirstDate(rows) {
  const dates = rows
    .flatMap(({ cells }) => DATE_COLUMNS.map((name) => FIGURES_ONLY_DATE.exec(cells[name])))
    .filter(Boolean);
  return dates.some(([, first]) => first > 12) ? undefined : dates.find(([, , second]) => second > 12)?.[0];
}

function readMember({ line, cells }, { today, doubtfulDate }) {
  const [problems, notes] = [[], []];
  const textOf = (name) => (BLANK.test(cells[name]) ? "" : cells[name]);
  const read = (name, code, parse) => {
    const value = textOf(name) ? parse(textOf(name)) : undefined;
    if (doubtfulDate && DATE_COLUMNS.includes(name) && FIGURES_ONLY_DATE.test(cells[name])) {
      problems.push({ ...problem("DATES_MONTH_FIRST", name, { example: doubtfulDate }), typed: cells[name] });
    } else if (value === null) problems.push({ ...problem(code, name), typed: cells[name] });
    return value ?? null;
  };
  const post = POST_WORDS.get(foldName(textOf("post")));
  if (post === undefined) notes.push(problem("POST_NOT_KNOWN", "post", { post: cells.post }));
  return {
    line,
    member: {
      name: textOf("name") || null,
      relative_name: textOf("relative_name") || null,
      gender: read("gender", "GENDER_UNREADABLE", (text) => GENDER_WORDS.get(foldName(text)) ?? null) ?? "female",
      ...read("dob", "BIRTH_UNREADABLE", (text) => parseBirth(text, today)),
      phone: read("phone", "PHONE_UNREADABLE", (text) => parsePhone(text.replace(/^'|\.0+$/g, ""))),
      joined_on: read("joined_on", "DATE_UNREADABLE", parseDate),
    },
    id_number: textOf("id_number"),
    post: post || null,
    shg: {
      name: textOf("shg"),
      village: textOf("village"),
      formation_date: read("formation_date", "DATE_UNREADABLE", parseDate),
    },
    problems,
    notes,
  };
}

export function readMemberSheet(grid, today) {
  const { rows, unusedHeadings } = readTable(grid, COLUMNS);
  const doubtfulDate = monthFirstDate(rows);
  const entries = rows.map((row) => readMember(row, { today, doubtfulDate }));
  // Offices name an SHG once, in a merged cell or on its first row, and leave the rows below it blank.
  entries.forEach((entry, index) => {
    if (!entry.shg.name && index > 0) entry.shg = entries[index - 1].shg;
  });
  return { entries, unusedHeadings };
}
