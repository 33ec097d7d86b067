// The signed-in person's shelf and upload queue, and their part in syncing.
import { refusal } from "@cooperative-erp/domain";
import { useEffect } from "react";
import { create } from "zustand";
import { currentDevice } from "../../../services/device";
import { openFileStore } from "../../../services/files/fileStore";
import { readWaiting } from "../../../services/store/holdings";
import { afterEachSync, syncSoon } from "../../../services/sync/autoSync";
import { useSession } from "../../session";
import { beforeRemovingCbos } from "../../sync/downloads";
import { openShelf } from "./shelf";
import { loadUnsent, tidyShelf } from "./tidyShelf";
import { sendFile } from "./transfers";
import { createUploadQueue } from "./uploadQueue";

const openings = new WeakMap();
const useFiles = create(() => ({ files: undefined }));
// The shelf and the queue change in place, so a new state object is what makes the selectors run.
const onChange = () => useFiles.setState({});

async function open(device) {
  const { api, store, spaceName } = device;
  const shelf = await openShelf({ files: openFileStore(spaceName), onChange });
  const send = (...request) => sendFile(api, ...request);
  const queue = createUploadQueue({ shelf, view: store.view, send, onSent: syncSoon, onChange });
  const files = { device, api, shelf, queue, view: store.view };
  useFiles.setState({ files });
  return files;
}

export function deviceFiles() {
  const device = currentDevice();
  const forget = (error) => (openings.delete(device), Promise.reject(error));
  if (!openings.has(device)) openings.set(device, open(device).catch(forget));
  return openings.get(device);
}

/** Follows one plain value read from `{ shelf, queue }`. It is undefined until they have opened. */
export function useFileFact(read) {
  const device = useSession((state) => state.device);
  // Whatever needs a file reports that the shelf would not open.
  useEffect(() => void (device && deviceFiles().catch(() => undefined)), [device]);
  return useFiles(({ files }) => (files && files.device === device ? read(files) : undefined));
}

afterEachSync(async () => {
  const { device, shelf, queue, view } = await deviceFiles();
  // While CBOs are still on their way, a missing row does not mean that a document has gone.
  if ((await readWaiting(device.store.db)).length === 0) await tidyShelf({ shelf, view, today: device.store.today() });
  // Not awaited: the sync is over, however long the files take.
  queue.run().catch(console.error);
});

beforeRemovingCbos(async (cboIds) => {
  const unsent = await loadUnsent(await deviceFiles());
  if (unsent.some((document) => cboIds.includes(document.cbo_id))) throw refusal("UNSENT_FILES");
});
