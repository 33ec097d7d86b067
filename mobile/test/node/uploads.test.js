import { daysAfter, memoryView, newId, PDF } from "@cooperative-erp/domain";
import { describe, expect, test, vi } from "vitest";
import { openShelf } from "../../src/features/documents/files/shelf.js";
import { loadFreeable, tidyShelf } from "../../src/features/documents/files/tidyShelf.js";
import { createUploadQueue } from "../../src/features/documents/files/uploadQueue.js";
import { ApiError } from "../../src/services/api/ApiError.js";

const TODAY = "2026-06-15";
const BYTES = Uint8Array.of(1, 2, 3);
const failure = (code, status) => new ApiError({ code, status });

/** A phone with its files and rows in memory. `restart` gives what the app would open on the same storage. */
async function phone() {
  const stored = new Map();
  const files = {
    write: vi.fn(async (name, bytes) => void stored.set(name, bytes)),
    read: async (name) => stored.get(name),
    remove: async (name) => void stored.delete(name),
    names: async () => [...stored.keys()],
    formPart: async (name) => stored.get(name),
  };
  const member = { id: newId(), storage_consent: false };
  const rows = { members: [member], documents: [], document_files: [] };
  const [view, send, sleep] = [memoryView(rows), vi.fn(), vi.fn(async () => {})];
  const device = { stored, files, member, rows, view, send, sleep };

  device.restart = async () => {
    device.shelf = await openShelf({ files, onChange() {} });
    device.queue = createUploadQueue({ shelf: device.shelf, view, send, sleep, onSent() {}, onChange() {} });
  };
  device.capture = async (changes) => {
    const id = newId();
    await device.shelf.note(id, { idleSince: TODAY });
    await device.shelf.put(id, "own", BYTES);
    rows.documents.push({ id, owner_type: "cbo", kind: "resolution", mime: PDF, size_bytes: 3, ...changes });
    return id;
  };
  device.tidy = (today = TODAY) => tidyShelf({ shelf: device.shelf, view, today });
  device.sentIds = () => send.mock.calls.map(([document]) => document.id);
  await device.restart();
  return device;
}

describe("the upload queue", () => {
  test("sends each file once, small ones first", async () => {
    const device = await phone();
    const [large, small] = [await device.capture({ size_bytes: 5e6 }), await device.capture()];
    await Promise.all([device.queue.run(), device.queue.run()]);
    await device.queue.run();
    expect(device.sentIds()).toEqual([small, large]);
  });

  test("Fault: after five retries with growing waits the file stays, and a retry by hand sends it", async () => {
    const device = await phone();
    const id = await device.capture();
    device.send.mockRejectedValue(failure("INTERNAL", 503));
    await device.queue.run();
    const waits = device.sleep.mock.calls.flat();
    expect(device.send).toHaveBeenCalledTimes(6);
    expect(waits).toEqual([...waits].sort((a, b) => a - b));

    await device.restart();
    device.send.mockReset();
    await device.queue.run();
    expect(device.shelf.entry(id).failure).toMatchObject([{ code: "UPLOAD_GAVE_UP" }]);
    expect(device.send).not.toHaveBeenCalled();

    await device.queue.retry([id]);
    expect(device.send.mock.calls[0][1]).toEqual(BYTES);
    expect(device.shelf.entry(id).failure).toBeUndefined();
  });

  test.each([
    ["being offline", failure("OFFLINE")],
    ["an ended session", failure("SESSION_EXPIRED", 401)],
    ["a captive portal", failure("BAD_REPLY", 200)],
    ["an owner that has not reached the server", failure("MISSING_OWNER", 422)],
  ])("uses no retry on %s", async (_, error) => {
    const device = await phone();
    const id = await device.capture();
    device.send.mockRejectedValue(error);
    for (let sync = 0; sync < 8; sync += 1) await device.queue.run();
    expect(device.send).toHaveBeenCalledTimes(8);
    expect(device.shelf.entry(id).failure).toBeUndefined();
  });

  test("Fault: a refused file keeps its cause, and neither it nor a failing one holds up the rest", async () => {
    const device = await phone();
    const [refused, failing, good] = [await device.capture(), await device.capture(), await device.capture()];
    const errors = { [refused]: failure("FILE_NOT_PDF", 415), [failing]: failure("INTERNAL", 500) };
    device.send.mockImplementation(async ({ id }) => errors[id] && Promise.reject(errors[id]));
    device.sleep.mockReturnValue(new Promise(() => {}));
    device.queue.run();
    await vi.waitFor(() => expect(device.queue.wasSent(good)).toBe(true));
    await vi.waitFor(() => expect(device.shelf.entry(refused).failure).toMatchObject([{ code: "FILE_NOT_PDF" }]));
  });

  test("holds a face picture until consent, and a deleted document until it is restored", async () => {
    const device = await phone();
    const photo = await device.capture({ owner_type: "member", owner_id: device.member.id, kind: "photo" });
    await device.capture({ deleted_on: TODAY });
    await device.queue.run();
    expect(device.sentIds()).toEqual([]);
    device.member.storage_consent = true;
    await device.queue.run();
    expect(device.sentIds()).toEqual([photo]);
  });

  test("Fault: a file that a restored server lacks is sent again", async () => {
    const device = await phone();
    const id = await device.capture();
    const sync = () => device.tidy().then(device.queue.run);
    await sync();
    device.rows.document_files.push({ id });
    await sync();
    device.rows.document_files.pop();
    await sync();
    expect(device.sentIds()).toEqual([id, id]);
  });
});

describe("the shelf", () => {
  test("offers to free only what the server holds", async () => {
    const device = await phone();
    const [sent] = [await device.capture(), await device.capture()];
    device.rows.document_files.push({ id: sent });
    expect(await loadFreeable(device)).toEqual([{ id: sent }]);
  });

  test("drops a downloaded copy when the server's goes, and keeps the original", async () => {
    const device = await phone();
    const [copy, own] = [newId(), await device.capture()];
    await device.shelf.put(copy, "copy", BYTES);
    await device.shelf.put(copy, "thumb", BYTES);
    device.rows.documents.push({ id: copy });
    await device.tidy("2030-01-01");
    expect(device.shelf.ids()).toEqual([own]);
  });

  test.each([
    ["lost its document", (rows) => rows.documents.pop()],
    ["was deleted", (rows) => (rows.documents[0].deleted_on = TODAY)],
  ])("keeps an unsent file for 30 days after it %s", async (_, happen) => {
    const device = await phone();
    const id = await device.capture();
    await device.tidy();
    happen(device.rows);
    await device.tidy();
    await device.tidy(daysAfter(TODAY, 30));
    expect(await device.shelf.read(id)).toEqual(BYTES);
    await device.tidy(daysAfter(TODAY, 31));
    expect(device.stored.size).toBe(0);
  });

  test("Fault: with storage full it says so, and claims no file", async () => {
    const device = await phone();
    device.files.write.mockRejectedValue(new Error("ENOSPC"));
    await expect(device.capture()).rejects.toMatchObject({ code: "FILE_NOT_KEPT" });
    expect([device.shelf.ids(), device.shelf.unsentIds()]).toEqual([[], []]);
  });
});
