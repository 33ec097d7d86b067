// Files kept in the browser, in one IndexedDB database per account.
import { createStore, del, get, keys, set } from "idb-keyval";

export function openFileStore(account) {
  const database = createStore(`files-${account}`, "files");
  return {
    write: (name, bytes) => set(name, bytes, database),
    read: (name) => get(name, database),
    remove: (name) => del(name, database),
    names: () => keys(database),
    async formPart(name, type) {
      const bytes = await get(name, database);
      return bytes && new File([bytes], name, { type });
    },
  };
}
