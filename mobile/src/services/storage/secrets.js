import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** The phone's keychain or keystore. */
export const secrets = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
