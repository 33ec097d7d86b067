// Files kept on the phone, in one folder per account. Callers hold names and never paths, because the system
// moves the app's documents folder on an update or a restore.
import { Directory, File, Paths } from "expo-file-system";

export function openFileStore(account) {
  const folder = () => new Directory(Paths.document, "files", account);
  const fileNamed = (name) => new File(folder(), name);
  return {
    /** Writes beside the file and then moves, so that a kill leaves no half of one under its name. */
    async write(name, bytes) {
      folder().create({ intermediates: true, idempotent: true });
      const partial = fileNamed(`${name}.part`);
      partial.create({ overwrite: true });
      partial.write(bytes);
      await partial.move(fileNamed(name), { overwrite: true });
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
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    /** What FormData takes to send the file. React Native streams it from disk. */
    async formPart(name, type) {
      const file = fileNamed(name);
      return file.exists ? { uri: file.uri, name, type } : undefined;
    },
  };
}
