import { expect, test } from "vitest";
import { anyone, checkDelete, checkWrite, field, memoryView, newId, problem, supervisors } from "../../src/index.js";
import { defineRecord } from "../../src/records/defineRecord.js";

const [mine, alsoMine, theirs] = [newId(), newId(), newId()];
const notes = defineRecord({
  table: "notes",
  scope: "cbo",
  fields: {
    cbo_id: field.required(field.id()),
    text: field.required(field.text(10)),
    amount: field.paise(),
    status: field.oneOf(["draft", "approved"]).default("draft"),
  },
  moves: { new: { draft: anyone }, draft: { approved: supervisors } },
  check: ({ row }) => [row.text === "taken" && problem("NAME_TAKEN", "text")],
});
const note = { id: newId(), cbo_id: mine, text: "A note", status: "draft" };
const asRole = (role) => ({ actor: { id: newId(), role }, view: memoryView({}, { reaches: (id) => id !== theirs }) });
const write = (changes, before, role = "trainee") =>
  checkWrite(notes, { payload: { ...note, ...changes }, before, ...asRole(role) });

test("a row keeps its defined fields only, with defaults", async () =>
  expect(await write({ status: undefined, id_number: "999941057058", version: 7 })).toEqual({ row: note, home: mine }));

test("every faulty field is named at once", () =>
  expect(write({ text: " ", amount: "100" })).rejects.toMatchObject({
    problems: [
      { field: "text", code: "REQUIRED" },
      { field: "amount", code: "AMOUNT_UNREADABLE" },
    ],
  }));

test.each([
  ["UNSTORABLE_TEXT", { text: "a\0b" }],
  ["UNSTORABLE_TEXT", { text: "\ud83d" }],
  ["TOO_LONG", { text: "a".repeat(11) }],
  ["INVALID_VALUE", { text: { nested: true } }],
  ["AMOUNT_UNREADABLE", { amount: -1 }],
  ["AMOUNT_UNREADABLE", { amount: 0.5 }],
  ["OUT_OF_SCOPE", { cbo_id: theirs }],
  ["STATUS_MOVE", { status: "approved" }],
  ["FORBIDDEN", { status: "approved" }, note],
  ["HOME_CHANGED", {}, { ...note, cbo_id: alsoMine }],
  ["NAME_TAKEN", { text: "taken" }],
])("%s for %j", (code, changes, before) => expect(write(changes, before)).rejects.toMatchObject({ code }));

test("a guarded move is open to its role", async () =>
  expect((await write({ status: "approved" }, note, "supervisor")).row.status).toBe("approved"));

test("nothing can be deleted unless its table says so", () =>
  expect(checkDelete(notes, { before: note, ...asRole("admin") })).rejects.toMatchObject({ code: "FORBIDDEN" }));
