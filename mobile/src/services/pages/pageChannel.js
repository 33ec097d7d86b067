// The app's end of the line to an embedded page; `mobile/pages/bridge.js` is the other.
import { fromByteArray } from "base64-js";

// A WebView takes text only, and drops or stalls on long messages.
const CHUNK_BYTES = 256 * 1024;

export function openPageChannel(post) {
  const waiting = new Map();
  let lastId = 0;

  const call = (method, params) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject });
      post(JSON.stringify({ id: lastId, method, params }));
    });

  async function sendFile(name, bytes) {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const base64 = fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTES));
      await call("receiveChunk", { name, size: bytes.length, offset, base64 });
    }
  }

  function settle({ id, result, error }) {
    const caller = waiting.get(id);
    waiting.delete(id);
    if (error) caller?.reject(Object.assign(new Error(error.message), { name: error.name }));
    else caller?.resolve(result);
  }

  /** Fails the calls still unanswered, so that nobody waits on a page that has gone. */
  function close() {
    for (const id of [...waiting.keys()]) settle({ id, error: { name: "PageClosed", message: "The page closed." } });
  }

  return { page: { call, sendFile }, settle, close };
}
