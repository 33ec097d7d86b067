// A part is a file that has been captured and is not a document yet: a page, a side of a card, a photo or a PDF.
// Forms and their drafts hold only its facts: `{ id, mime, size_bytes, sha256, page_count }`.
import { JPEG, newId, PDF, refusal } from "@cooperative-erp/domain";
import { sha256Of } from "../../../services/files/checksum";
import { today } from "../../records";
import { deviceFiles } from "../files/deviceFiles";
import { thumbnailOf } from "./pictures";

export async function keepPart({ bytes, mime, thumbnail, page_count }) {
  const { shelf } = await deviceFiles();
  const part = { id: newId(), mime, size_bytes: bytes.length, sha256: await sha256Of(bytes), page_count };
  // The entry comes first, or tidying could take the file for a leftover.
  await shelf.note(part.id, { idleSince: today(), part });
  if (thumbnail) await shelf.put(part.id, "thumb", thumbnail);
  await shelf.put(part.id, "own", bytes);
  return part;
}

export const keepPicture = async (bytes) =>
  keepPart({ bytes, mime: JPEG, thumbnail: await thumbnailOf(bytes), page_count: 1 });

/** The facts of a part that is still on this device. */
export async function findPart(id) {
  const { shelf } = await deviceFiles();
  return shelf.has(id, "own") ? shelf.entry(id)?.part : undefined;
}

export async function readPart({ id }) {
  const bytes = await (await deviceFiles()).shelf.read(id);
  if (!bytes) throw refusal("FILE_LOST");
  return bytes;
}

export async function dropParts(parts) {
  const { shelf, view } = await deviceFiles();
  // A draft that outlived its save can still name a part that has become a document.
  for (const { id } of parts) if (!(await view.get("documents", id))) await shelf.drop(id);
}

/** The one part that a document of `kind` is made from: several pictures, or a resolution's one, become a PDF. */
export async function joinParts(parts, kind, onProgress) {
  if (parts.length === 1 && (kind !== "resolution" || parts[0].mime === PDF)) return parts[0];
  const { pagesToPdf } = await import("./pagesToPdf");
  const pages = await Promise.all(parts.map(readPart));
  const bytes = await pagesToPdf(pages, onProgress);
  return keepPart({ bytes, mime: PDF, thumbnail: await thumbnailOf(pages[0]), page_count: pages.length });
}
