import { describe, expect, test } from "vitest";
import {
  awaitsConsent,
  checkWrite,
  daysAfter,
  definitionOf,
  detectMime,
  fileProblem,
  JPEG,
  lastRestoreDay,
  MAX_DOCUMENT_BYTES,
  memoryView,
  newId,
  PDF,
} from "../../src/index.js";

const TODAY = "2026-06-15";
const trainee = { id: newId(), role: "trainee" };
const supervisor = { id: newId(), role: "supervisor" };
const [cbo, otherCbo] = [{ id: newId() }, { id: newId() }];
const member = { id: newId(), cbo_id: cbo.id };

const proof = (changes) => ({
  id: newId(),
  owner_type: "member",
  owner_id: member.id,
  kind: "id_proof",
  mime: JPEG,
  size_bytes: 900,
  status: "unchecked",
  ...changes,
});

/** The code of the refusal, or "ok". */
function outcome(payload, { table = "documents", before, actor = trainee, rows } = {}) {
  const view = memoryView({ cbos: [cbo, otherCbo], members: [member], ...rows });
  return checkWrite(definitionOf(table), { payload, before, actor, today: TODAY, view }).then(
    () => "ok",
    (error) => error.code,
  );
}

describe("a file", () => {
  const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

  test("is typed by its content", () => {
    expect(detectMime(bytesOf("%PDF-1.7\n"))).toBe(PDF);
    expect(detectMime(bytesOf("\xEF\xBB\xBF\r\n%PDF-1.4\n"))).toBe(PDF);
    expect(detectMime(bytesOf("\xFF\xD8\xFF\xE1 %PDF-"))).toBe(JPEG);
    expect(detectMime(bytesOf("<html><script>"))).toBeUndefined();
  });

  test.each([
    ["resolution", PDF, MAX_DOCUMENT_BYTES, undefined],
    ["resolution", PDF, MAX_DOCUMENT_BYTES + 1, "FILE_TOO_LARGE"],
    ["resolution", PDF, 0, "FILE_EMPTY"],
    ["resolution", JPEG, 10, "FILE_NOT_PDF"],
    ["photo", JPEG, 1_000_000, undefined],
    ["photo", JPEG, 1_000_001, "FILE_TOO_LARGE"],
    ["photo", "image/png", 10, "FILE_NOT_JPEG"],
    ["address_proof", "image/svg+xml", 10, "FILE_NOT_PROOF"],
  ])("as a %s of type %s and %i bytes gives %s", (kind, mime, size_bytes, code) => {
    expect(fileProblem({ kind, mime, size_bytes }).code).toBe(code);
  });

  test("that is a byte over the limit is not said to be at it", () => {
    const { params } = fileProblem({ kind: "resolution", mime: PDF, size_bytes: MAX_DOCUMENT_BYTES + 1 });
    expect(params).toEqual({ size: 5.1, max: 5 });
  });
});

describe("a new document", () => {
  test("needs only the spec's fields", async () => {
    const { status: _, ...plain } = proof({ local_path: "a.jpg", upload_status: "pending", remote_key: null });
    expect(await outcome(plain)).toBe("ok");
  });

  test.each([
    ["an unknown owner", { owner_id: newId() }, "MISSING_OWNER"],
    ["a CBO that is not its owner's", { cbo_id: otherCbo.id }, "MISSING_OWNER"],
    ["a member as a resolution's owner", { kind: "resolution", mime: PDF }, "DOCUMENT_WRONG_OWNER"],
    ["a bill as proof of identity", { proof_type: "utility_bill" }, "PROOF_TYPE_UNFIT"],
    ["a trainee's own verification", { status: "verified" }, "FORBIDDEN"],
  ])("is refused with %s", async (_, changes, code) => {
    expect(await outcome(proof(changes))).toBe(code);
  });

  test("replaces only one of its own kind and owner", async () => {
    const [same, other] = [proof(), proof({ kind: "address_proof" })];
    const rows = { documents: [same, other] };
    expect(await outcome(proof({ replaces_id: same.id }), { rows })).toBe("ok");
    expect(await outcome(proof({ replaces_id: other.id }), { rows })).toBe("DOCUMENT_REPLACES_OTHER");
  });
});

describe("a saved document", () => {
  const edit = (before, changes, actor) => outcome({ ...before, ...changes }, { before, actor });

  test("keeps its file", async () => {
    expect(await edit(proof(), { sha256: "a".repeat(64) })).toBe("DOCUMENT_FIXED");
  });

  test("is verified or returned by a supervisor only, and returned with a reason", async () => {
    expect(await edit(proof(), { status: "verified" })).toBe("FORBIDDEN");
    expect(await edit(proof(), { status: "verified" }, supervisor)).toBe("ok");
    expect(await edit(proof(), { status: "returned", return_reason: " " }, supervisor)).toBe("REQUIRED");
    expect(await edit(proof({ status: "returned", return_reason: "Blurred" }), { status: "unchecked" })).toBe(
      "FORBIDDEN",
    );
    expect(await edit(proof({ status: "verified" }), { expires_on: "2040-01-01" })).toBe("FORBIDDEN");
  });

  test("is restored by a supervisor up to day 30", async () => {
    const deleted = (daysAgo) => proof({ deleted_on: daysAfter(TODAY, -daysAgo) });
    expect(await edit(proof(), { deleted_on: TODAY })).toBe("ok");
    expect(await edit(deleted(1), { deleted_on: null })).toBe("FORBIDDEN");
    expect(await edit(deleted(30), { deleted_on: null }, supervisor)).toBe("ok");
    expect(await edit(deleted(31), { deleted_on: null }, supervisor)).toBe("RESTORE_TOO_LATE");
  });

  test("gets its 30 days however far back the deletion is dated", () => {
    expect(lastRestoreDay({ deleted_on: "1970-01-01", updated_at: Date.UTC(2026, 5, 1) })).toBe("2026-07-01");
  });
});

test("the log takes a person's own entries and no edits", async () => {
  const entry = { id: newId(), cbo_id: cbo.id, document_id: newId(), user_id: trainee.id, action: "opened", at: 1 };
  const table = "document_views";
  expect(await outcome(entry, { table })).toBe("ok");
  expect(await outcome(entry, { table, actor: supervisor })).toBe("FORBIDDEN");
  expect(await outcome({ ...entry, at: 2 }, { table, before: entry })).toBe("FORBIDDEN");
});

test("whatever shows a member's face waits for her consent", () => {
  const waits = (changes, owner = member) => awaitsConsent(proof(changes), owner);
  expect([waits({ kind: "photo" }), waits(), waits({ kind: "address_proof", proof_type: "aadhaar" })]).not.toContain(
    false,
  );
  expect(waits({ kind: "address_proof", proof_type: "utility_bill" })).toBe(false);
  expect(waits({ kind: "photo" }, { storage_consent: true })).toBe(false);
});
