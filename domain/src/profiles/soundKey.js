// Reduces a name to roughly how it sounds, so that Geeta, Gita and गीता find one another.
import { foldName } from "../values/index.js";

const lettersOf = (pairs) => Object.fromEntries(pairs.split(" ").map((pair) => [pair[0], pair.slice(1)]));

const CONSONANTS = lettersOf(
  "कk खk गg घg ङn चc छc जj झj ञn टt ठt डd ढd णn तt थt दd धd नn पp फp बb भb मm यy रr लl ळl वv शs षs सs हh",
);
const VOWELS = lettersOf("अa आa इi ईi उu ऊu ऋri एe ऐai ओo औau ऑo ंn ँn ःh");
const VOWEL_SIGNS = lettersOf("ाa िi ीi ुu ूu ृri ेe ैai ोo ौau ॉo ्");

const toLatin = (text) =>
  text
    .replace(/ंह/g, "ng")
    .replace(/ं(?=[प-भ])/g, "म्")
    .replace(/ज्ञ/g, "ग्य")
    .replace(/([क-ह])([ा-्])?/g, (_, letter, sign) => (CONSONANTS[letter] ?? "") + (VOWEL_SIGNS[sign] ?? "a"))
    .replace(/[\u0900-\u097F]/g, (letter) => VOWELS[letter] ?? " ");

// Spellings that people use for one sound.
const SAME_SOUNDS = [
  [/([bcdgjkpst])h+/g, "$1"],
  [/x/g, "ks"],
  [/q/g, "k"],
  [/f/g, "p"],
  [/z/g, "j"],
  [/w/g, "v"],
  [/[ey]/g, "i"],
  [/o/g, "u"],
  [/([a-z])\1+/g, "$1"],
];

/** After a word's first vowel, a short a is written or left out at will: Kamla, Kamala. */
const withoutLaterA = (word) =>
  word.replace(/^([^aiu]*[aiu])(.*)$/, (_, start, rest) => start + rest.replace(/a/g, ""));

/** One key for each word of a text. */
export function soundKeys(text) {
  const plain = foldName(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036F]|\u093C|['’]/g, "");
  return SAME_SOUNDS.reduce((words, [spelling, sound]) => words.replace(spelling, sound), toLatin(plain))
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean)
    .map(withoutLaterA);
}

/** A text in the form that `matchesSearch` looks through. */
export const searchableText = (text) => ` ${soundKeys(text).join(" ")}`;

/** Whether each of the `soundKeys` typed begins a word of the text. */
export const matchesSearch = (searchable, keys) => keys.every((key) => searchable.includes(` ${key}`));
