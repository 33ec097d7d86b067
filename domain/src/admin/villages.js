import { sortBy } from "../values/index.js";

/** The villages in use in a block, by name. */
export function villagesOf(places, blockId) {
  const inUse = places.filter((place) => !place.retired);
  const panchayatIds = new Set(inUse.filter((place) => place.parent_id === blockId).map((place) => place.id));
  return sortBy(
    inUse.filter((place) => panchayatIds.has(place.parent_id)),
    (place) => place.name,
  );
}
