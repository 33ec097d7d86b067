// The sizes at which pictures are kept.
import { MAX_PHOTO_BYTES, refusal } from "@cooperative-erp/domain";
import { renderPicture } from "../../../services/pictures/renderPicture";

// At the last step even pure noise is well under the limit.
const PHOTO_STEPS = [
  { maxEdge: 1280, quality: 0.85 },
  { maxEdge: 1024, quality: 0.7 },
  { maxEdge: 720, quality: 0.6 },
];
/** About 170 dots an inch on an A4 sheet: enough for handwriting. */
export const PAGE_SIZE = { maxEdge: 2000, quality: 0.8 };
export const THUMBNAIL_SIZE = { maxEdge: 200, quality: 0.7 };
export const PREVIEW_SIZE = { maxEdge: 1000, quality: 0.8 };

export async function renderOrRefuse(bytes, options) {
  try {
    return await renderPicture(bytes, options);
  } catch {
    throw refusal("PICTURE_UNREADABLE");
  }
}

export async function asPhoto(bytes, edits) {
  let photo;
  for (const step of PHOTO_STEPS) {
    photo = (await renderOrRefuse(bytes, { ...edits, ...step })).bytes;
    if (photo.length <= MAX_PHOTO_BYTES) break;
  }
  return photo;
}

export const asPage = async (bytes, edits) => (await renderOrRefuse(bytes, { ...edits, ...PAGE_SIZE })).bytes;

export const thumbnailOf = async (bytes) => (await renderOrRefuse(bytes, THUMBNAIL_SIZE)).bytes;
