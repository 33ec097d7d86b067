import { dequal } from "dequal/lite";

/** Those of `names` whose values differ between two rows. Absent and null are the same. */
export const changedFields = (before, after, names) =>
  names.filter((name) => !dequal(before?.[name] ?? null, after?.[name] ?? null));
