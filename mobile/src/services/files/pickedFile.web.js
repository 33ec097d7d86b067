export async function readPicked({ uri, file }, maxBytes) {
  URL.revokeObjectURL(uri);
  return { size: file.size, bytes: file.size > maxBytes ? undefined : new Uint8Array(await file.arrayBuffer()) };
}
