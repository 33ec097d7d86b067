// Only Android 12 and older have a storage permission; newer ones answer "granted" without asking.
import { getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

export const isStorageDenied = async () =>
  Platform.OS === "android" && (await getMediaLibraryPermissionsAsync()).status === "denied";

export const askForStorage = async () =>
  Platform.OS !== "android" || (await requestMediaLibraryPermissionsAsync()).granted;
