import { File } from "expo-file-system";

/** Reads the copy that a picker left in the cache and deletes it: it may be a face or an unmasked card. */
export async function readPicked({ uri }, maxBytes) {
  const file = new File(uri);
  try {
    return { size: file.size, bytes: file.size > maxBytes ? undefined : await file.bytes() };
  } finally {
    file.delete();
  }
}
