// From a file's bytes to the rows that an import would add.
import { memoryView, newId, planMemberImport, readMemberSheet, withCheckDigit } from "@cooperative-erp/domain";
import { utils, write } from "@e965/xlsx";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { readSheets } from "../../src/services/files/sheetGrid.js";

const today = "2027-01-06";
const shg = { id: newId(), type: "SHG", name: "Ganga SHG", village: "Rampur", formation_date: "2020-04-01" };

const OFFICE_SHEET = [
  ["Ganga SHG (invented): members"],
  [],
  ["S.No.", "Member Name", "Husband/Father", "DOB", "Mobile", "Post", "Savings"],
  ["1", "Meena Devi", "Raju Sah", "12/03/1984", "+91 90000 20001", "President", "100"],
  ["2", "सीता देवी", "राम लाल", "1979", "09000020002", "सचिव", "100"],
  ["3", "Meena Devi", "Mohan Ram", "23 Jul 1990", "", "", "100"],
  [],
  ["", "Total", "", "", "", "", "300"],
];
const READ = [
  ["Meena Devi", "1984-03-12", null, "9000020001"],
  ["सीता देवी", null, 1979, "9000020002"],
  ["Meena Devi", "1990-07-23", null, null],
];

const csv = (rows, separator = ",") => rows.map((row) => row.join(separator)).join("\r\n");
const workbook = (rows, bookType) => write(utils.book_new(utils.aoa_to_sheet(rows)), { type: "buffer", bookType });

function plan(file, { tables = { cbos: [shg] }, ...options } = {}) {
  const { entries } = readMemberSheet(readSheets(new Uint8Array(Buffer.from(file)))[0].grid, today);
  const keepId = (digits) => ({ id_number_hash: `hash of ${digits}`, id_last4: digits.slice(-4) });
  const actor = { id: newId(), role: "trainee" };
  return planMemberImport(entries, { view: memoryView(tables), actor, today, into: shg, keepId, ...options });
}
const written = ({ batches }, table) =>
  batches.flatMap(({ writes }) => writes.filter((write) => write.table === table).map(({ row }) => row));
const outcomes = ({ rows }) =>
  rows.map(({ line, outcome, problems }) => [line, outcome, ...problems.map(({ code }) => code)].join(" "));

test.each([
  ["commas", csv(OFFICE_SHEET)],
  ["semicolons and a byte order mark", `\uFEFF${csv(OFFICE_SHEET, ";")}`],
  ["xlsx", workbook(OFFICE_SHEET, "xlsx")],
  ["xls", workbook(OFFICE_SHEET, "biff8")],
])("an office's sheet reads the same from %s", async (_, file) => {
  const result = await plan(file);
  expect(written(result, "members").map(({ name, dob, birth_year, phone }) => [name, dob, birth_year, phone])).toEqual(
    READ,
  );
  expect(written(result, "office_bearers").map(({ post }) => post)).toEqual(["president", "secretary"]);
});

test("Excel's date and number cells are read by value, whatever they display", async () => {
  const date = (serial) => ({ t: "n", v: serial, z: "m/d/yy" });
  const file = workbook(
    [
      ["Name", "DOB", "Phone"],
      ["Meena", date(30753), 9000020001],
      ["Sita", date(1979)],
    ],
    "xlsx",
  );
  expect(written(await plan(file), "members")).toMatchObject([
    { dob: "1984-03-12", phone: "9000020001" },
    { birth_year: 1979 },
  ]);
});

test("a second import adds nobody", async () => {
  const members = written(await plan(csv(OFFICE_SHEET)), "members");
  const again = await plan(csv(OFFICE_SHEET), { tables: { cbos: [shg], members } });
  expect(outcomes(again)).toEqual(["4 existing", "5 existing", "6 existing"]);
  expect(again.batches).toEqual([]);
});

test("each bad row says why, and the rest are imported", async () => {
  const rows = [
    "Name,Father,DOB,Mobile,Aadhaar",
    "Asha,Ram,31/02/1980,12345,",
    ",Ram,,,",
    "Bina,Ram,1980,,9999 4105 7058",
    "Bina,Ram,1980,,",
    "Champa,,,,999941057058",
    `Durga,,,,${withCheckDigit("23456789012")}`,
  ];
  expect(outcomes(await plan(rows.join("\n")))).toEqual([
    "2 error BIRTH_UNREADABLE PHONE_UNREADABLE",
    "3 error REQUIRED",
    "4 new",
    "5 existing ROW_REPEATED",
    "6 error ID_ALREADY_IN_SHG",
    "7 new REAL_ID_LEFT_OUT",
  ]);
});

test("month-first dates are not guessed at", async () => {
  const result = await plan("Name,DOB\nAsha,03/12/1984\nBina,07/23/1990");
  expect(outcomes(result)).toEqual(["2 error DATES_MONTH_FIRST", "3 error DATES_MONTH_FIRST"]);
});

test("a block's sheet goes to the SHGs that it names, twenty members to each", async () => {
  const newShg = Array.from({ length: 21 }, (_, index) =>
    index === 0 ? "Kosi,Sonpur,01/04/2021,Asha 0" : `,,,Asha ${index}`,
  );
  const rows = ["SHG Name,Village,Formation Date,Name", "गंगा समूह,,,Bina", "Unknown,,,Champa", ...newShg];
  const result = await plan(rows.join("\n"), { into: undefined });
  expect(result.batches.map(({ cbo, writes }) => [cbo.name, writes.length])).toEqual([
    ["Ganga SHG", 1],
    ["Kosi", 21],
  ]);
  expect(outcomes(result).filter((text) => text.includes("error"))).toEqual([
    "3 error SHG_NOT_FOUND",
    "24 error MEMBER_LIMIT",
  ]);
});

test.each([
  ["SHEET_TOO_LONG", `Name\n${"Asha\n".repeat(5001)}`],
  ["SHEET_TOO_LONG", zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(32_000_000) }, { level: 1 })],
  ["SHEET_EMPTY", ""],
  ["SHEET_COLUMN_MISSING", "Village,DOB\nRampur,1980"],
  ["SHEET_LETTERS_LOST", "Name,DOB\n???? ????,1980"],
  ["SHEET_UNREADABLE", Buffer.from(`\uFEFF${csv(OFFICE_SHEET, "\t")}`, "utf16le")],
  ["SHEET_UNREADABLE", workbook(OFFICE_SHEET, "xlsx").subarray(0, 900)],
])("a file is refused with %s", (code, file) => {
  expect(() => plan(file)).toThrow(code);
});
