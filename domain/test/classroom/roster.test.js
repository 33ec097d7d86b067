import { expect, test } from "vitest";
import { MAX_BATCH_TRAINEES, readRoster } from "../../src/index.js";

const gridOf = (text) => text.split("\n").map((line) => line.split("|"));
const namesAndPhones = (text) => readRoster(gridOf(text)).map(({ name, phone, problem }) => [name, phone, problem]);
const CLEAN = [
  ["Asha Devi", "9876543210", undefined],
  ["मीना", "9123456780", undefined],
];

test.each([
  ["clean", "Name|Mobile\nAsha Devi|9876543210\nमीना|9123456780"],
  [
    "under a title, with other columns and a total",
    "Training list\n\nS.No|NAME OF THE PARTICIPANT|Husband's name|Mob. No.\n1| Asha  Devi|Ram|+91 98765-43210\n\n2|मीना||09123456780\nTotal|2||",
  ],
  ["in Hindi", "मोबाइल नंबर|प्रशिक्षु का नाम\n९८७६५४३२१०|Asha Devi\n9123456780|मीना"],
  ["with numbers kept as figures", "Name|Phone\nAsha Devi|9876543210.0\nमीना|9,123,456,780"],
  ["with an exponent that lost no digit", "Name|Phone\nAsha Devi|9.876543210E+09\nमीना|9123456780"],
  ["with a row given twice", "Name|Phone\nAsha Devi|9876543210\nASHA DEVI|98765 43210\nमीना|'9123456780"],
])("a roster reads the same %s", (_, text) => {
  expect(namesAndPhones(text)).toEqual(CLEAN);
});

test("each row that cannot be used says why, by its row number", () => {
  const rows = readRoster(
    gridOf("Name|Mobile\nAsha|9876543210\nMeena|9876543210\n|9123456780\nRita|\nSita|9.87654E+09\nGita|12345"),
  );
  expect(rows.map(({ line, problem }) => [line, problem?.code])).toEqual([
    [2, undefined],
    [3, "ROSTER_PHONE_SHARED"],
    [4, "ROSTER_NAME_MISSING"],
    [5, "ROSTER_PHONE_MISSING"],
    [6, "ROSTER_PHONE_SHORTENED"],
    [7, "PHONE_UNREADABLE"],
  ]);
});

test("a sheet with no mobile column, or too many people, is refused", () => {
  expect(() => readRoster(gridOf("Name|Village\nAsha|Rampur"))).toThrow("SHEET_COLUMN_MISSING");
  const crowd = Array.from({ length: MAX_BATCH_TRAINEES + 1 }, (_, index) => ["Asha", String(9_100_000_000 + index)]);
  expect(() => readRoster([["Name", "Mobile"], ...crowd])).toThrow("BATCH_FULL");
});
