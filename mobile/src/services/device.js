// The app's one session, on the platform's storage and clock.
import { DEFAULT_SERVER_URL } from "../config/defaultServerUrl";
import { createSessions } from "./session/createSessions.js";
import { openSpace } from "./storage/openSpace";
import { secrets } from "./storage/secrets";

export const sessions = createSessions({
  openSpace,
  secrets,
  now: () => Date.now(),
  defaultServerUrl: DEFAULT_SERVER_URL,
});

let latest;
sessions.state.subscribe(({ device }) => (latest = device ?? latest));

/** The signed-in person's store and sync engine. A screen that closes at sign-out can still save its draft to it. */
export const currentDevice = () => latest;

export const localValues = {
  get: (name) => latest.store.localValues.get(name),
  set: (name, value) => latest.store.localValues.set(name, value),
  remove: (name) => latest.store.localValues.remove(name),
};
