import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Offers a file to other apps. It outlives the share sheet, since the receiving app may read it later,
 * and is removed when the next one is shared.
 */
export async function shareFile(name, bytes, mimeType) {
  const outbox = new Directory(Paths.cache, "outbox");
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
