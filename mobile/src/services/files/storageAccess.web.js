// A browser has no such permission, but it can be set to refuse a site's storage.
import { openFileStore } from "./fileStore";

export async function isStorageDenied() {
  try {
    await openFileStore("access-check").names();
    return false;
  } catch {
    return true;
  }
}

export const askForStorage = async () => !(await isStorageDenied());
