import { expect, test } from "vitest";
import {
  hashIdNumber,
  matchesSearch,
  parseBirth,
  parseIdNumber,
  practiceIdentity,
  searchableText,
  soundKeys,
  SPECIMEN_CARDS,
  typedIdProblem,
} from "../../src/index.js";
import { TODAY } from "./block.js";

const finds = (typed, name) => matchesSearch(searchableText(name), soundKeys(typed));

test.each([
  ["Geeta Devi", "गीता देवी"],
  ["Kamla Bai", "कमला बाई"],
  ["Laxmi", "लक्ष्मी"],
  ["Phoolmani", "फूलमनी"],
  ["Hari Singh", "हरि सिंह"],
  ["Rampur", "रामपुर"],
  ["Sangeeta", "संगीता"],
  ["Saraswati", "सरस्वती"],
  ["Champa", "चंपा"],
  ["Asha", "आशा"],
])("%s and %s find each other, and the first letters find it too", (latin, hindi) => {
  expect(finds(hindi, latin)).toBe(true);
  expect(finds(latin, hindi)).toBe(true);
  expect(finds(latin.slice(0, 2), hindi)).toBe(true);
});

test("a search matches the starts of words, in any order, and not other names", () => {
  expect(finds("dsouza anita", "Anita D'Souza")).toBe(true);
  expect(finds("Sita", "Gita Devi")).toBe(false);
  expect(finds("Anita", "Sunita Devi")).toBe(false);
});

test("a date of birth may be a year alone, and a two-digit year is in the past", () => {
  expect(parseBirth("१९७९", TODAY)).toEqual({ dob: null, birth_year: 1979 });
  expect(parseBirth("5.4.45", TODAY)).toEqual({ dob: "1945-04-05", birth_year: null });
  expect(parseBirth("31/02/1980", TODAY)).toBeNull();
});

test("an ID's hash matches within a block only, and holds no salt", () => {
  const [salt, otherSalt] = ["$2b$06$abcdefghijklmnopqrstuu", "$2b$06$ABCDEFGHIJKLMNOPQRSTUu"];
  expect(hashIdNumber("999941057058", salt)).toBe("QdOhx3qXGc/rgsb9QLlxlL/a671TbOm");
  expect(hashIdNumber("999941057058", otherSalt)).not.toBe(hashIdNumber("999941057058", salt));
});

test("specimen cards are valid practice numbers, and all but one are in the registry", () => {
  for (const { id_number, name, birth_year, always_fails } of SPECIMEN_CARDS) {
    expect(parseIdNumber(id_number)).toBe(id_number);
    expect(typedIdProblem(id_number, { allowRealIds: false })).toBe(false);
    expect(practiceIdentity(id_number)).toEqual(always_fails ? null : { name, birth_year });
  }
  expect(SPECIMEN_CARDS.filter((card) => card.always_fails)).toHaveLength(1);
});
