// Geography. The server writes it, since a place at the block level is also a block that people work in.
import {
  assertFits,
  definitionOf,
  levelWithin,
  missingPlaces,
  newId,
  placeKey,
  refusal,
} from "@cooperative-erp/domain";
import { ApiError } from "../utils/apiError.js";
import { listUsers } from "./users.service.js";

const named = definitionOf("places").schema.pick(["name"]);

async function findPlace(tx, id) {
  const place = await tx.view.get("places", id);
  if (!place) throw new ApiError(404, "NOT_FOUND");
  return place;
}

async function storePlaces(tx, places) {
  for (const { name } of places) assertFits(named, { name });
  for (const { id } of places.filter(({ level }) => level === "block")) await tx.addBlock(id);
  await tx.putMany("places", places);
}

async function savePlace(tx, place) {
  const places = await tx.view.list("places");
  const key = placeKey(place);
  if (places.some((other) => other.id !== place.id && placeKey(other) === key)) throw refusal("NAME_TAKEN", "name");
  const parent = places.find(({ id }) => id === place.parent_id);
  if (parent?.retired && !place.retired) throw refusal("PLACE_PARENT_RETIRED", undefined, { name: parent.name });
  if (place.retired && places.some((other) => other.parent_id === place.id && !other.retired)) {
    throw refusal("PLACE_HOLDS_PLACES");
  }
  await storePlaces(tx, [place]);
  return findPlace(tx, place.id);
}

export async function addPlace(tx, { name, parent_id }) {
  const level = levelWithin(parent_id ? await findPlace(tx, parent_id) : undefined);
  if (!level) throw refusal("PLACE_IN_VILLAGE", "parent_id");
  return savePlace(tx, { id: newId(), level, name, parent_id });
}

/** Changes a place's `name`, or whether it is `retired`. */
export async function changePlace(ctx, tx, id, changes) {
  const place = { ...(await findPlace(tx, id)), ...changes };
  if (changes.retired && (await listUsers(ctx, { block_id: id, active: true }, tx)).length > 0) {
    throw refusal("BLOCK_HAS_USERS");
  }
  return savePlace(tx, place);
}

export async function importPlaces(tx, paths) {
  const missing = missingPlaces(await tx.view.list("places"), paths);
  await storePlaces(tx, missing);
  return { added: missing.length };
}
