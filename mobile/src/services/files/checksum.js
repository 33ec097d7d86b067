import { bytesToHex } from "@noble/hashes/utils";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export const sha256Of = async (bytes) => bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
