// A deleted document waits in the bin, where a supervisor can restore it.
import { dayAt, daysAfter } from "../values/index.js";

export const RESTORE_DAYS = 30;

/** Counts from when the deletion was stored if that is later, so a late sync or a wrong clock shortens nothing. */
export function lastRestoreDay({ deleted_on, updated_at }) {
  const storedOn = updated_at ? dayAt(new Date(updated_at).getTime()) : deleted_on;
  return daysAfter(storedOn > deleted_on ? storedOn : deleted_on, RESTORE_DAYS);
}

export const isPastRestoring = (document, today) => Boolean(document.deleted_on) && lastRestoreDay(document) < today;
