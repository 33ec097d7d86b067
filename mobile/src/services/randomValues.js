// Hermes has no `crypto`, which ids and hashing need.
import { getRandomValues } from "expo-crypto";

globalThis.crypto ??= {};
globalThis.crypto.getRandomValues ??= getRandomValues;
