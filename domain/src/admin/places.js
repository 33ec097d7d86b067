import { field } from "../records/fields.js";
import { refusal } from "../records/problem.js";
import { readTable } from "../sheets/readTable.js";
import { foldName, newId } from "../values/index.js";
import { PLACE_LEVELS } from "./admin.tables.js";

const COLUMNS = {
  state: { headings: ["State", "State name", "State/UT", "राज्य"], required: true },
  district: { headings: ["District", "District name", "ज़िला", "जिला", "जनपद"], required: true },
  block: { headings: ["Block", "Block name", "ब्लॉक", "प्रखंड", "विकासखंड"], required: true },
  panchayat: {
    headings: ["Panchayat", "Panchayat name", "Gram panchayat", "Gram panchayat name", "GP", "पंचायत", "ग्राम पंचायत"],
    required: true,
  },
  village: { headings: ["Village", "Village name", "गाँव", "गांव", "ग्राम"], required: true },
};

const nameField = field.text();

/** The level of the places within `parent`, or of those within nothing. A village has none. */
export const levelWithin = (parent) => PLACE_LEVELS[PLACE_LEVELS.indexOf(parent?.level) + 1];

/** The same for two places that would be mistaken for each other. */
export const placeKey = ({ parent_id, name }) => `${parent_id ?? ""}/${foldName(name)}`;

/** A place and those that it lies within, from its state down. */
export function placeTrail(places, id) {
  const place = places.find((one) => one.id === id);
  return place ? [...placeTrail(places, place.parent_id), place] : [];
}

/** Each row of a sheet as its names from the state down. A row may stop early, but may not skip a level. */
export const readPlacePaths = (grid) =>
  readTable(grid, COLUMNS).rows.map(({ line, cells }) => {
    const names = PLACE_LEVELS.map((level) => cells[level]);
    const path = names.slice(0, names.findLastIndex(foldName) + 1);
    // A lone first cell is more likely a note under the table than a state.
    if (path.length < 2 || !path.every(foldName)) throw refusal("PLACE_ROW_GAP", undefined, { line });
    if (!path.every((name) => nameField.isValidSync(name))) throw refusal("PLACE_ROW_NAME", undefined, { line });
    return path;
  });

/** The places on `paths` that are not among `places` yet, each after the one that it lies within. */
export function missingPlaces(places, paths) {
  const known = new Map(places.map((place) => [placeKey(place), place]));
  const missing = [];
  for (const path of paths) {
    let parent;
    for (const name of path) {
      const key = placeKey({ parent_id: parent?.id, name });
      if (!known.has(key)) {
        if (parent?.retired) throw refusal("PLACE_PARENT_RETIRED", undefined, { name: parent.name });
        known.set(key, { id: newId(), level: levelWithin(parent), name, parent_id: parent?.id });
        missing.push(known.get(key));
      }
      parent = known.get(key);
    }
  }
  return missing;
}
