import { api } from "../../services/api/client";
import { useRemoteQuery } from "../records";
import { syncNow } from "../sync";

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
