import { expect, test } from "vitest";
import {
  checklistTotals,
  documentChecklist,
  documentsInUse,
  earlierVersions,
  indexById,
  newestVersion,
  withLooseFiles,
} from "../../src/index.js";

const TODAY = "2026-06-15";
const paper = (id, owner_id, kind, more) => ({ id, owner_id, kind, status: "unchecked", ...more });

test("the checklist names each gap and its cause", () => {
  const lines = documentChecklist(
    {
      cbo: { id: "shg", name: "Ganga" },
      members: [
        { id: "asha", name: "Asha", serial: 1 },
        { id: "bina", name: "Bina", serial: 2 },
        { id: "left", name: "Left", left_on: "2026-01-01" },
      ],
      meetings: [
        { id: "decided", status: "submitted", date: "2026-05-01", decisions: "Open an account" },
        { id: "routine", status: "submitted", date: "2026-05-08", decisions: " " },
        { id: "draft", status: "draft", date: "2026-05-15", decisions: "Lend" },
      ],
      documents: [
        paper("1", "shg", "resolution"),
        paper("2", "asha", "photo", { status: "returned" }),
        paper("3", "asha", "id_proof", { expires_on: "2026-06-14" }),
        paper("4", "asha", "address_proof", { expires_on: TODAY }),
        paper("5", "bina", "photo", { deleted_on: TODAY }),
        paper("6", "bina", "id_proof", { expires_on: "2020-01-01" }),
        paper("7", "bina", "id_proof"),
        paper("8", "bina", "address_proof"),
        paper("9", "bina", "address_proof", { replaces_id: "8", status: "returned" }),
      ],
    },
    TODAY,
  );
  expect(lines.map((line) => [line.owner_id, ...line.papers.map(({ gap }) => gap ?? "held")])).toEqual([
    ["shg", "held"],
    ["asha", "returned", "expired", "held"],
    ["bina", "missing", "held", "returned"],
    ["decided", "missing"],
  ]);
  expect(checklistTotals(lines)).toEqual({
    needed: 8,
    held: 3,
    gaps: { photo: 2, id_proof: 1, address_proof: 1, resolution: 1 },
  });
});

test("versions form a chain, which goes to the bin with its newest", () => {
  const [first, second, third] = [{ id: "1" }, { id: "2", replaces_id: "1" }, { id: "3", replaces_id: "2" }];
  const all = [third, first, second];
  expect(earlierVersions(third, indexById(all))).toEqual([second, first]);
  expect(newestVersion(first, all)).toBe(third);
  expect(documentsInUse(all)).toEqual([third]);
  expect(documentsInUse([first, second, { ...third, deleted_on: TODAY }])).toEqual([]);
});

test("versions that name each other do not loop", () => {
  const [one, other] = [
    { id: "1", replaces_id: "2" },
    { id: "2", replaces_id: "1" },
  ];
  expect(earlierVersions(one, indexById([one, other]))).toEqual([other]);
});

test("a file uploaded without a row counts once, as a document not yet saved", () => {
  const files = [
    { id: "1", version: 1 },
    { id: "2", version: 1 },
  ];
  expect(withLooseFiles([{ id: "1", title: "Row" }], files)).toEqual([
    { id: "1", title: "Row" },
    { id: "2", status: "unchecked" },
  ]);
});
