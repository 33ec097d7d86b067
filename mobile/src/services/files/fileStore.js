// Files kept on the phone, in one folder per account. Callers hold names and never paths, because the system
// moves the app's documents folder on an update or a restore.
import { Directory, File, Paths } from "expo-file-system";

// One name will do: a write runs to its end without giving way to another.
const PARTIAL = "partial";

export function openFileStore(account) {
  const folder = () => new Directory(Paths.document, "files", account);
  const fileNamed = (name) => new File(folder(), name);
  return {
    /** Writes beside the file and then moves, so that a kill leaves no half of one under its name. */
    async write(name, bytes) {
      folder().create({ intermediates: true, idempotent: true });
      const partial = fileNamed(PARTIAL);
      partial.create({ overwrite: true });
      partial.write(bytes);
      partial.moveSync(fileNamed(name), { overwrite: true });
    },
    async read(name) {
      const file = fileNamed(name);
      return file.exists ? file.bytes() : undefined;
    },
    async remove(name) {
      const file = fileNamed(name);
      if (file.exists) file.delete();
    },
    async names() {
      const directory = folder();
      return directory.exists ? directory.list().flatMap(({ name }) => (name === PARTIAL ? [] : name)) : [];
    },
    /** What FormData takes to send the file. React Native streams it from disk. */
    async formPart(name, type) {
      const file = fileNamed(name);
      return file.exists ? { uri: file.uri, name, type } : undefined;
    },
  };
}
