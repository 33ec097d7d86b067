// Who is signed in, and her store. It is kept in storage, which every tab follows.
import { oneAtATime, stableId } from "@cooperative-erp/domain";
import { dequal } from "dequal/lite";
import { createStore } from "zustand/vanilla";
import { ApiError } from "../api/ApiError.js";
import { createApi } from "../api/createApi.js";
import { createDatabase } from "../store/database.js";
import { openStore } from "../store/openStore.js";
import { createEngine } from "../sync/createEngine.js";
import { hasLapsed, windowAt, windowFromContact } from "./offlineWindow.js";
import { readServerAddress } from "./serverAddress.js";

const [SESSION, WINDOW, SERVER_URL, SALT] = ["session", "window", "server-url", "id-salt"];
const NOTE_CONTACT_MS = 60_000;
const LAST_CHANCE_MS = 5000;
const SIGNED_OUT = { user: null, idSalt: null, blockId: null, workOffline: false, device: null };

// Only this server gives this salt, and only for this block, so the name holds when a laptop's address changes.
const spaceNameFor = ({ user, id_salt }) => stableId("device", user.id, id_salt).slice(-12);

export function createSessions({ openSpace, secrets, now, defaultServerUrl, adapter, sleep }) {
  const db = createDatabase(openSpace("session"));
  const state = createStore(() => ({
    ...SIGNED_OUT,
    ready: false,
    serverUrl: defaultServerUrl,
    endedBy: null,
    startError: null,
  }));
  const inTurn = oneAtATime();
  let session;
  let contactNotedAt = -Infinity;

  function noteContact(token) {
    if (!token || token !== session?.token || Math.abs(now() - contactNotedAt) < NOTE_CONTACT_MS) return;
    contactNotedAt = now();
    // A full disk only makes the window count from an earlier contact.
    db.transact((tx) => tx.set(WINDOW, windowFromContact(now()))).catch(() => {});
  }

  /** A client that stops working once `isMine` is false, so that one person's sync never carries another's token. */
  const apiWhile = (isMine) =>
    createApi({
      adapter,
      connection() {
        if (!isMine() || session?.workOffline) throw new ApiError({ code: "OFFLINE" });
        return { serverUrl: state.getState().serverUrl, token: session?.token };
      },
      onContact: noteContact,
      onUnauthorized: (token, error) => token && token === session?.token && end(error.code).catch(() => {}),
    });
  const api = apiWhile(() => true);

  async function openDevice({ spaceName, block }) {
    let own = session;
    const isMine = () => session?.spaceName === spaceName;
    const store = await openStore({
      space: openSpace(spaceName),
      session: () => (isMine() ? (own = session) : own),
      now,
    });
    const link = { store, api: apiWhile(isMine), block };
    return { ...link, spaceName, ...createEngine({ ...link, sleep, onStartOver: () => renew().catch(() => {}) }) };
  }

  /** Makes the state match storage. */
  const follow = () =>
    inTurn(async () => {
      const [stored, serverUrl = defaultServerUrl] = await db.getMany([SESSION, SERVER_URL]);
      const { device, user } = state.getState();
      const idSalt = stored && (await secrets.get(SALT));
      session = idSalt ? stored : undefined;
      const isSame = device && device.spaceName === session?.spaceName;
      if (!isSame) device?.store.db.close();
      if (!session) return state.setState({ ...SIGNED_OUT, serverUrl });
      return state.setState({
        serverUrl,
        idSalt,
        user: dequal(user, session.user) ? user : session.user,
        blockId: session.block ?? session.user.block_id,
        workOffline: session.workOffline,
        device: isSame ? device : await openDevice(session),
        endedBy: null,
      });
    });

  const change = (work) => db.transact(work).then(follow);

  async function begin({ id_salt, ...granted }, block) {
    const { token, user, epoch, history, utc_offset_minutes } = granted;
    const kept = { token, user, epoch, history, utc_offset_minutes, block, grantedAt: now() };
    await secrets.set(SALT, id_salt);
    await change((tx) => {
      tx.set(SESSION, {
        ...kept,
        spaceName: spaceNameFor({ user, id_salt }),
        workOffline: session?.workOffline ?? false,
      });
      tx.set(WINDOW, windowFromContact(now()));
    });
  }

  /** Signs out. Her records and unsent work stay in her own space. `endedBy` is a problem code, unless she asked. */
  async function end(endedBy = null) {
    state.setState({ endedBy });
    await change((tx) => tx.remove(SESSION));
    await secrets.remove(SALT);
  }

  /** Asks for a fresh token, and for her role as it is now. */
  async function renew({ block = session.block, timeout } = {}) {
    const { token } = session;
    const granted = await api.get("/auth/session", { params: { block }, timeout });
    if (session?.token === token) await begin(granted, block === granted.user.block_id ? undefined : block);
  }

  /** Counts the time since it last ran. Past 7 days, only the server can keep her signed in. */
  async function checkWindow() {
    if (!session) return;
    const window = windowAt(await db.get(WINDOW), now());
    await db.transact(async (tx) => tx.set(WINDOW, windowAt(await tx.get(WINDOW), now()))).catch(() => {});
    if (hasLapsed(window)) await renew({ timeout: LAST_CHANCE_MS }).catch(() => session && end("OFFLINE_TOO_LONG"));
  }

  async function start() {
    try {
      await follow();
      await checkWindow();
      state.setState({ ready: true, startError: null });
    } catch (startError) {
      state.setState({ ...SIGNED_OUT, ready: true, startError });
    }
  }
  db.subscribe(() => follow().catch((startError) => state.setState({ ...SIGNED_OUT, startError })));

  async function signIn(phone, code) {
    await begin(await api.post("/auth/otp/verify", { phone, code }));
    // What she saves from now on belongs to the block as it is now.
    await state.getState().device.noteEpoch(session.epoch);
  }

  return {
    state,
    api,
    start,
    checkWindow,
    signIn,
    signOut: () => end(),
    requestCode: (phone) => api.post("/auth/otp/request", { phone }),
    switchBlock: (block) => renew({ block }),
    renewIfOlderThan: (ageMs) => session && Math.abs(now() - session.grantedAt) > ageMs && renew(),
    setServerUrl: async (address) => change((tx) => tx.set(SERVER_URL, readServerAddress(address))),
    setWorkOffline: (workOffline) => change(async (tx) => tx.set(SESSION, { ...(await tx.get(SESSION)), workOffline })),
  };
}
