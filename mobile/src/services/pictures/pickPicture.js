import { CameraType, launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { readPicked } from "../files/pickedFile";

/** Above what a 200-megapixel phone camera writes. */
export const MAX_PICTURE_BYTES = 50 * 1_048_576;

const read = ({ assets }) => (assets?.[0] ? readPicked(assets[0], MAX_PICTURE_BYTES) : undefined);

/** A picture from the gallery as `{ size, bytes }`, or undefined if the user backs out. */
export const pickFromGallery = async () => read(await launchImageLibraryAsync({ mediaTypes: ["images"] }));

/** The same from the phone's own camera app. */
export const pickFromCamera = async (facing) =>
  read(await launchCameraAsync({ mediaTypes: ["images"], cameraType: CameraType[facing] }));
