// The stand-in's document files. It has the shape of `diskFiles`.
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

export function memoryFiles() {
  const files = new Map();
  const keysUnder = (names) => [...files.keys()].filter((key) => `${key}/`.startsWith(`${names.join("/")}/`));
  return {
    async receive(chunks) {
      const bytes = await buffer(chunks);
      return { keepAs: async (names) => void files.set(names.join("/"), bytes), discard: async () => {} };
    },
    read: async (names) => (files.has(names.join("/")) ? Readable.from(files.get(names.join("/"))) : undefined),
    list: async (names) => [...new Set(keysUnder(names).map((key) => key.split("/")[names.length]))],
    remove: async (names) => keysUnder(names).forEach((key) => files.delete(key)),
    clearAbandoned: async () => {},
  };
}
