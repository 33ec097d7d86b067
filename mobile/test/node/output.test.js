import { read } from "@e965/xlsx";
import { describe, expect, test } from "vitest";
import { documentHtml } from "../../src/services/output/documentHtml.js";
import { fileNameFor } from "../../src/services/output/fileName.js";
import { sheetBytes } from "../../src/services/output/sheetBytes.js";

describe("a spreadsheet", () => {
  const cellsOf = (row) => read(sheetBytes([row]), { dense: true }).Sheets.Sheet1["!data"][0];

  test("keeps users' text as text", () => {
    const typed = ["=1+1", "+91 98", "-2", "@SUM(A1)", "000123456789", "1/2", "गंगा <b>", "_x0041_"];
    const cells = cellsOf(typed);
    expect(cells.map(({ t, v, f }) => [t, v, f])).toEqual(typed.map((text) => ["s", text, undefined]));
  });

  test("stores amounts, days and numbers as numbers", () => {
    const cells = cellsOf([{ paise: 123450 }, { day: "2026-04-05" }, 0, null, { day: null }]);
    expect(cells.map(({ t, w }) => [t, w])).toEqual([
      ["n", "1,234.50"],
      ["n", "05/04/2026"],
      ["n", "0"],
    ]);
  });
});

describe("a printed page", () => {
  test("shows markup in any part as text", () => {
    const typed = '"><i>';
    const table = { columns: [typed], rows: [[typed]], total: [typed] };
    const section = { heading: typed, lead: typed, text: typed, fields: [[typed, typed]], image: typed, table };
    const sections = [{ ...section, cards: [section], signatures: [typed] }];
    const html = documentHtml({ title: typed, subtitle: typed, language: typed, sections });
    expect(html).not.toContain("<i>");
    expect(html).toContain("<h1>&#34;&#62;&#60;i&#62;</h1>");
  });

  test("writes amounts the Indian way, to the right", () => {
    const table = { columns: ["Name", "Saved"], rows: [["सीता", { paise: 12345650 }]] };
    expect(documentHtml({ title: "", sections: [{ table }] })).toContain(
      '<td>सीता</td><td class="figure">₹1,23,456.50</td>',
    );
  });
});

test("a file's name keeps Hindi and drops what a path would act on", () => {
  expect(fileNameFor("../गंगा SHG: 2026/27", "pdf")).toBe("गंगा-SHG-2026-27.pdf");
  expect(fileNameFor("???", "pdf")).toBe("file.pdf");
});
