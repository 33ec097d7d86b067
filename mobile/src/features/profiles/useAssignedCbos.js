import { CBO_TYPES, matchesSearch, searchableText, sortBy, soundKeys } from "@cooperative-erp/domain";
import { useMemo } from "react";
import { api } from "../../services/api/client";
import { useLiveQuery, useRemoteQuery } from "../records";
import { inBlock } from "../review/useReviews";

const loadHeld = async (view) =>
  (await view.getMany("cbos", await view.heldCboIds())).map(({ id, name, type, village }) => ({
    id,
    name,
    type,
    village,
  }));

/** The CBOs that the server offers this user. Those on the device are listed even when it cannot be reached. */
export function useAssignedCbos(text) {
  const offered = useRemoteQuery(["assigned"], () => api.get("/cbos/assigned", inBlock()));
  const held = useLiveQuery(loadHeld, []).data;
  const all = useMemo(() => {
    const byId = new Map((held ?? []).map((cbo) => [cbo.id, cbo]));
    for (const cbo of offered.data ?? []) byId.set(cbo.id, { ...cbo, ...byId.get(cbo.id) });
    const cbos = [...byId.values()].map((cbo) => ({
      ...cbo,
      words: searchableText(`${cbo.name} ${cbo.village ?? ""}`),
    }));
    return sortBy(
      cbos,
      ({ type }) => -CBO_TYPES.indexOf(type),
      ({ name }) => name,
    );
  }, [offered.data, held]);
  const keys = soundKeys(text);
  return { ...offered, total: all.length, cbos: all.filter(({ words }) => matchesSearch(words, keys)) };
}
