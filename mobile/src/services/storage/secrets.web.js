// A browser has no keychain. Secrets are kept apart from the records, and only while someone is signed in.
import { createStore, del, get, set } from "idb-keyval";

const withSecrets = createStore("cooperative-erp-secrets", "secrets");

export const secrets = {
  get: (key) => get(key, withSecrets),
  set: (key, value) => set(key, value, withSecrets),
  remove: (key) => del(key, withSecrets),
};
