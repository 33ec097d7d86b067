import { missingPlaces, readPlacePaths, sortBy } from "@cooperative-erp/domain";
import { view, useLiveQuery } from "../records";
import { pickSheet } from "../sheets/pickSheet";

/** The rows of a table by name, with the retired ones last. */
export const useNamedRows = (table) =>
  useLiveQuery(
    async (live) =>
      sortBy(
        await live.list(table),
        (row) => Boolean(row.retired),
        (row) => row.name,
      ),
    [table],
  );

/** The blocks in use, as options. Two districts may each have a block of one name. */
export function blockOptions(places) {
  const names = new Map(places.map(({ id, name }) => [id, name]));
  return places
    .filter(({ level, retired }) => level === "block" && !retired)
    .map(({ id, name, parent_id }) => ({ value: id, label: `${name}, ${names.get(parent_id)}` }));
}

/** Asks for a sheet of places. Gives its `name`, its `paths` and the places that are `missing`. */
export async function pickPlaces() {
  const file = await pickSheet();
  if (!file) return undefined;
  const paths = readPlacePaths(file.grid);
  return { name: file.name, paths, missing: missingPlaces(await view.list("places"), paths) };
}
