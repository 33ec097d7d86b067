// The one secret behind tokens, sign-in codes and ID salts. It is kept out of the database, so that a copy of the
// database alone gives none of them away.
import { createHmac, createSecretKey, randomBytes } from "node:crypto";
import { link, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { existsSync } from "node:fs";
import path from "node:path";

export const secretFileIn = (dataDir) => path.join(dataDir, "secret");

const newSecret = () => randomBytes(32).toString("hex");

async function storedSecret(dataDir) {
  const file = secretFileIn(dataDir);
  if (!existsSync(file)) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    // Linking is atomic, so two processes that start together end up with one whole secret.
    const draft = `${file}.${process.pid}`;
    await writeFile(draft, newSecret(), { mode: 0o600, flush: true });
    await link(draft, file).catch((error) => {
      if (error.code !== "EEXIST") throw error;
    });
    await rm(draft);
  }
  return (await readFile(file, "utf8")).trim();
}

export async function loadKeys(dataDir) {
  const secret = dataDir ? await storedSecret(dataDir) : newSecret();
  const derive = (...purpose) => createHmac("sha256", secret).update(purpose.join("/")).digest();
  return { derive, tokenKey: createSecretKey(derive("token")) };
}
