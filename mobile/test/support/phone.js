// The app's own session, store and sync code on a pretend phone, for Node.
import axios, { AxiosError } from "axios";
import { createSessions } from "../../src/services/session/createSessions.js";
import { journaledSpace } from "../../src/services/storage/journaledSpace.js";
import { createPhoneStorage } from "./phoneStorage.js";

const sendOverHttp = axios.getAdapter("http");

/** Ways for a request to end other than with the server's answer. Each is thrown by a `network`. */
export const faults = {
  unreachable: (config) => new AxiosError("Network Error", AxiosError.ERR_NETWORK, config),
  timeout: (config) => new AxiosError("timeout", AxiosError.ETIMEDOUT, config),
  status: (config, status, code) =>
    new AxiosError("failed", AxiosError.ERR_BAD_RESPONSE, config, null, { status, data: { status, code }, config }),
};

/** Lets everything that waits on neither a timer nor the network finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Set `network = (config, send) => ...` to meddle with requests, and `clockOffset` to make its clock wrong. */
export async function createPhone(server, { disk = createPhoneStorage() } = {}) {
  const keychain = new Map();
  const secrets = {
    get: async (key) => keychain.get(key),
    set: async (key, value) => void keychain.set(key, value),
    remove: async (key) => void keychain.delete(key),
  };

  const phone = {
    disk,
    clockOffset: 0,
    network: undefined,
    requests: [],
    waits: [],

    /** Kills the app, if it is running, and opens it again. */
    async restart() {
      phone.run?.kill();
      const run = (phone.run = disk.launch());
      phone.sessions = createSessions({
        openSpace: (name) => journaledSpace(run, name),
        secrets,
        now: () => Date.now() + phone.clockOffset,
        defaultServerUrl: server.url,
        sleep: async (milliseconds) => void phone.waits.push(milliseconds),
        async adapter(config) {
          if (run.isDead) return new Promise(() => {});
          phone.requests.push(config.url);
          const send = (changes) => sendOverHttp({ ...config, baseURL: server.url, proxy: false, ...changes });
          return phone.network ? phone.network(config, send) : send();
        },
      });
      await phone.sessions.start();
    },
    async signIn(number) {
      await phone.sessions.signIn(number, "123456");
      return phone;
    },
    get session() {
      return phone.sessions.state.getState();
    },
    get device() {
      return phone.session.device;
    },
    get store() {
      return phone.device.store;
    },
    get view() {
      return phone.store.view;
    },
    sync: (directions) => phone.device.sync(directions),
    save: async (table, row) => (await phone.store.saveRecords([{ table, row }]))[0],
    edit: async (table, id, changes) => phone.save(table, { ...(await phone.view.get(table, id)), ...changes }),
    remove: (table, id) => phone.store.saveRecords([{ table, remove: id }]),
    ops: async () => (await phone.store.outbox()).ops,
  };
  await phone.restart();
  return phone;
}
