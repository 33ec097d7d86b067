import { useCallback } from "react";
import { localValues } from "../../services/device";
import { useLiveQuery } from "./useLiveQuery";

/** What was left under `key` when the screen opened, with ways to keep and forget it. */
export function useDraft(key) {
  const { data: draft, loading, error } = useLiveQuery(() => localValues.get(key), [key]);
  const save = useCallback((value) => localValues.set(key, value), [key]);
  const clear = useCallback(() => localValues.remove(key), [key]);
  return { draft, loading, error, save, clear };
}
