// Every word that the app can show exists in every language.
import { PROBLEM_MESSAGES, TABLES } from "@cooperative-erp/domain";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { readCatalogues } from "../support/catalogueFiles.js";

const SOURCE = join(import.meta.dirname, "../../src");

const flatten = (words, prefix = "") =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const catalogues = [{ language: "en", words: { problems: PROBLEM_MESSAGES } }, ...readCatalogues(join(SOURCE, "i18n"))];
const entriesOf = (language) =>
  catalogues.filter((one) => one.language === language).flatMap(({ words }) => flatten(words));
const english = new Map(entriesOf("en"));
const placeholdersOf = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== "count").sort();

describe.each([...new Set(catalogues.map(({ language }) => language))])("%s", (language) => {
  const words = new Map(entriesOf(language));

  test("has each of the English keys and problem codes, and no other", () => {
    expect([...english.keys()].filter((key) => !words.get(key))).toEqual([]);
    expect([...words.keys()].filter((key) => !english.has(key))).toEqual([]);
  });

  test("fills in the same values as English", () => {
    const differs = ([key, text]) => String(placeholdersOf(text)) !== String(placeholdersOf(english.get(key) ?? text));
    expect([...words].filter(differs)).toEqual([]);
  });

  test("gives no key two meanings", () => {
    expect(entriesOf(language).filter(([key, text]) => words.get(key) !== text)).toEqual([]);
  });
});

describe("the code", () => {
  const code = readdirSync(SOURCE, { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .map((path) => readFileSync(join(SOURCE, path), "utf8"))
    .join("\n");
  const keys = [...english.keys()];

  test("uses only keys that exist", () => {
    const areas = [...new Set(keys.map((key) => key.split(".")[0]))].join("|");
    const spelled = new RegExp(
      `(?<=\\bt\\(\\s*")[^"]+|(?<=")(?:${areas})(?:\\.\\w+)+(?<!\\.(?:js|json|xlsx|csv|pdf))(?=")`,
      "g",
    );
    const exists = (key) =>
      keys.some((known) => known === key || known.startsWith(`${key}_`) || known.startsWith(`${key}.`));
    expect([...new Set(code.match(spelled))].filter((key) => !exists(key))).toEqual([]);
  });

  test("has a name for every table", () => {
    expect(TABLES.map(({ table }) => `tables.${table}`).filter((key) => !english.has(key))).toEqual([]);
  });

  test("builds keys only under prefixes that exist", () => {
    const prefixes = [...new Set(code.match(/(?<=\bt\(\s*`)[\w.]+(?=\$\{)/g))];
    expect(prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
  });
});
