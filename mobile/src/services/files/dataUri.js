import { fromByteArray, toByteArray } from "base64-js";

export const jpegUri = (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`;

export const bytesOfUri = (uri) => toByteArray(uri.slice(uri.indexOf(",") + 1));
