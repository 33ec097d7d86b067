// In the browser AsyncStorage is localStorage: 5 MB and not atomic. IndexedDB is neither, and lets tabs share a space:
// each write leaves a new revision, and a tab that finds one it has not seen starts again from storage.
import { newId } from "@cooperative-erp/domain";
import { createStore, promisifyRequest } from "idb-keyval";

const withRecords = createStore("cooperative-erp", "records");

// Asks the browser not to clear unsent work when the disk runs low. Only a secure page may ask.
navigator.storage?.persist();

export function openSpace(name) {
  const fullKey = (key) => `${name}/${key}`;
  const revisionKey = fullKey("revision");
  const channel = new BroadcastChannel(name);
  let revision;
  let onOutsideChange;

  function isCurrent(stored = null) {
    const current = revision === undefined || revision === stored;
    revision = stored;
    if (!current) onOutsideChange?.();
    return current;
  }

  const read = (keys) =>
    withRecords("readonly", async (records) => {
      const requests = [revisionKey, ...keys.map(fullKey)].map((key) => records.get(key));
      await promisifyRequest(requests.at(-1));
      const [stored, ...texts] = requests.map((request) => request.result ?? null);
      isCurrent(stored);
      return texts;
    });

  const write = (changes) =>
    withRecords("readwrite", async (records) => {
      if (!isCurrent(await promisifyRequest(records.get(revisionKey)))) return false;
      const next = newId();
      records.put(next, revisionKey);
      for (const [key, text] of changes) {
        if (text === null) records.delete(fullKey(key));
        else records.put(text, fullKey(key));
      }
      await promisifyRequest(records.transaction);
      revision = next;
      channel.postMessage(next);
      return true;
    });

  function watch(listener) {
    onOutsideChange = listener;
    channel.onmessage = () => read([]);
    return () => (channel.onmessage = null);
  }

  return { read, write, watch };
}
