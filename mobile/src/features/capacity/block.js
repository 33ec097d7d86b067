import { api } from "../../services/api/client";
import { refreshRemote, useRemoteQuery } from "../records";
import { afterEachSync, syncNow } from "../sync";

// A session marked done from the calendar shows there once it has been sent. Sync does not wait for this.
afterEachSync(() => void refreshRemote(["capacity"]));

export const useBlockNeeds = () => useRemoteQuery(["capacity", "needs"], () => api.get("/capacity/needs"));

export const useCoverage = () => useRemoteQuery(["capacity", "coverage"], () => api.get("/capacity/coverage"));

export const useTrainingCalendar = (month) =>
  useRemoteQuery(["capacity", "calendar", month], () => api.get("/capacity/calendar", { params: { month } }));

/** Gives `{ scheduled, skipped }`. */
export async function scheduleForMany(request) {
  const counts = await api.post("/capacity/schedule", request);
  await syncNow();
  return counts;
}
