import { JPEG, refusal } from "@cooperative-erp/domain";
import { sha256Of } from "../../../services/files/checksum";
import { thumbnailOf } from "../capture/pictures";

/** Lets 5 MB through at about 70 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export function sendFile(api, document, part, onProgress) {
  const form = new FormData();
  for (const name of ["id", "owner_type", "owner_id", "kind", "mime"]) form.append(name, document[name]);
  form.append("file", part);
  onProgress(0);
  return api.post("/documents", form, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** A file's bytes from this device, or else from the server, after which they stay here. */
export async function fetchFile({ api, shelf, view }, id, onProgress) {
  const held = await shelf.read(id);
  if (held) return held;
  const receipt = await view.get("document_files", id);
  if (!receipt) throw refusal(shelf.entry(id) ? "FILE_LOST" : "FILE_NOT_SENT");
  const bytes = await api.get(`/documents/${receipt.remote_key}`, {
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded / receipt.size_bytes),
  });
  if ((await sha256Of(bytes)) !== receipt.sha256) throw refusal("FILE_CHECKSUM");
  try {
    await shelf.put(id, "copy", bytes);
    if (receipt.mime === JPEG) await shelf.put(id, "thumb", await thumbnailOf(bytes));
  } catch (error) {
    // A full phone can still show the file; the viewer reports one that is damaged.
    if (!error.problems) throw error;
  }
  return bytes;
}
