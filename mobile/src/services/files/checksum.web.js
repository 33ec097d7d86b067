// Not the browser's own digest, which a page from a classroom's plain HTTP server does not get.
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

export const sha256Of = async (bytes) => bytesToHex(sha256(bytes));
