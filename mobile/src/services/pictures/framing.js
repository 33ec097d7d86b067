// A box is `{ x, y, width, height }` in fractions of the picture as it shows after turning.

export const WHOLE_PICTURE = { x: 0, y: 0, width: 1, height: 1 };

/** In pixels: the part of a turned picture to keep, the size to give it, and the masks on the result. */
export function frame({ width, height }, { crop = WHOLE_PICTURE, masks = [], maxEdge }) {
  const [x, y] = [Math.floor(crop.x * width), Math.floor(crop.y * height)];
  const kept = {
    x,
    y,
    width: Math.max(1, Math.min(width - x, Math.round(crop.width * width))),
    height: Math.max(1, Math.min(height - y, Math.round(crop.height * height))),
  };
  const scale = Math.min(1, maxEdge / Math.max(kept.width, kept.height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return {
    kept,
    size: { width: scaled(kept.width), height: scaled(kept.height) },
    // Rounded outwards, so that no half-covered pixel is left at an edge.
    masks: masks.map((mask) => ({
      x: Math.floor((mask.x * width - x) * scale),
      y: Math.floor((mask.y * height - y) * scale),
      width: Math.ceil(mask.width * width * scale) + 1,
      height: Math.ceil(mask.height * height * scale) + 1,
    })),
  };
}
