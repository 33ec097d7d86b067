// Sends own files one at a time, apart from the sync of records, so that a large file holds up no meeting.
import { awaitsConsent, oneAtATime, OWNER_TABLES, problem, refusal, sortBy } from "@cooperative-erp/domain";
import { isPassingFailure, withRetries } from "../../../services/sync/retries.js";
import { loadUnsent } from "./tidyShelf.js";

// None of these is the file's fault, and a later sync or sign-in settles it.
const NOT_YET = ["OFFLINE", "MISSING_OWNER", "STORAGE_CONSENT_MISSING", "DOCUMENT_DELETED"];
const mustWait = (error) => NOT_YET.includes(error.code) || error.status === 401 || error.status === 200;

/** `send(document, part, onProgress)` makes the request, and `onSent` follows each that succeeds. */
export function createUploadQueue({ shelf, view, send, onSent, onChange, sleep }) {
  const inTurn = oneAtATime();
  const underWay = new Map();
  const progress = new Map();
  /** Sent, with the receipt still to be pulled. */
  const sent = new Set();

  function showProgress(id, fraction) {
    progress.set(id, fraction);
    onChange();
  }

  async function attempt(id) {
    // Read again: consent may have been withdrawn, or the document deleted, while it waited its turn.
    const document = await view.get("documents", id);
    if (!document || document.deleted_on) return;
    if (awaitsConsent(document, await view.get(OWNER_TABLES[document.owner_type], document.owner_id))) return;
    const part = await shelf.formPart(id, document.mime);
    if (!part) throw refusal("FILE_LOST");
    try {
      await send(document, part, (fraction) => showProgress(id, fraction));
      sent.add(id);
      onSent();
    } finally {
      showProgress(id, undefined);
    }
  }

  async function upload(id) {
    try {
      // The wait between tries is spent out of the line, so one failing file holds up no other.
      await withRetries(() => inTurn(() => attempt(id)), { sleep });
    } catch (error) {
      if (mustWait(error)) return;
      await shelf.note(id, { failure: (!isPassingFailure(error) && error.problems) || [problem("UPLOAD_GAVE_UP")] });
    } finally {
      underWay.delete(id);
    }
  }

  /** Resolves when every file that could go has gone or failed. */
  async function run() {
    for (const id of sent) if (!shelf.entry(id)) sent.delete(id);
    for (const { id } of sortBy(await loadUnsent({ shelf, view }), (document) => document.size_bytes)) {
      if (!underWay.has(id) && !sent.has(id) && !shelf.entry(id)?.failure) underWay.set(id, upload(id));
    }
    await Promise.all(underWay.values());
  }

  return {
    run,
    progressOf: (id) => progress.get(id),
    wasSent: (id) => sent.has(id),
    async retry(ids) {
      for (const id of ids) await shelf.note(id, { failure: undefined });
      await run();
    },
  };
}
