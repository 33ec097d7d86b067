// Keeps a name under the 255 bytes that file systems allow, at three bytes a Devanagari letter.
const MAX_LETTERS = 70;

/** A title as a file's name: letters of any script stay, and nothing that a path or URI would act on. */
export function fileNameFor(title, extension) {
  const letters = [...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim()].slice(0, MAX_LETTERS);
  return `${letters.join("").trim().replaceAll(" ", "-") || "file"}.${extension}`;
}
