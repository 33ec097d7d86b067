import { getDocumentAsync } from "expo-document-picker";
import { readPicked } from "./pickedFile";

/**
 * Opens the system's file picker. Gives `{ name, size, bytes }`, or undefined if the user backs out.
 * A file over `maxBytes` is not read, and has no `bytes`. Pickers may ignore `types`: check the content.
 */
export async function pickFile({ types, maxBytes }) {
  const asset = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  return asset && { name: asset.name, ...(await readPicked(asset, maxBytes)) };
}
