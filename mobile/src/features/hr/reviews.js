import {
  appraisalResponseId,
  loadAppraisal,
  loadPerformanceTrend,
  loadTeamTable,
  problem,
  quartersAfter,
  Refusal,
  scoreKpis,
} from "@cooperative-erp/domain";
import { api } from "../../services/api/client";
import { saveRecord, saveRecords, today, useLiveQuery, useRemoteQuery } from "../records";
import { changedKpis } from "./kpiSets";

/** An employee's quarter: its rows and stage, its score line by line, the KPIs before it and her trend. */
export const useQuarter = (user_id, quarter) =>
  useLiveQuery(
    async (view) => {
      const loaded = await loadAppraisal(view, { user_id, quarter });
      const reviewerId = loaded.appraisal?.reviewed_by;
      return {
        user_id,
        quarter,
        ...loaded,
        ...scoreKpis(loaded.kpis),
        employee: await view.get("users", user_id),
        reviewer: reviewerId && (await view.get("users", reviewerId)),
        lastKpis: (await loadAppraisal(view, { user_id, quarter: quartersAfter(quarter, -1) })).kpis,
        trend: await loadPerformanceTrend(view, user_id),
      };
    },
    [user_id, quarter],
  );

export const useTeamTable = (quarter) => useLiveQuery((view) => loadTeamTable(view, quarter, today()), [quarter]);

export const useMeasures = (userId, quarter) =>
  useRemoteQuery(["staff", "measures", userId, quarter], () =>
    api.get(`/staff/${userId}/measures`, { params: { quarter } }),
  );

/** Saves the `actuals`, by KPI id, and the `comment`. Given a `reviewer`, it also finishes the review. */
export function saveReview({ kpis, appraisal }, { actuals, comment }, reviewer) {
  const edited = kpis.map((kpi) => ({ ...kpi, actual: actuals[kpi.id] ?? null }));
  const blanks = reviewer ? edited.filter((kpi) => kpi.actual === null) : [];
  if (blanks.length > 0) throw new Refusal(blanks.map((kpi) => problem("REQUIRED", `actuals.${kpi.id}`)));
  const finished = reviewer && {
    status: "reviewed",
    reviewed_by: reviewer.id,
    // Later than the last review's, whatever this device's clock says.
    reviewed_at: Math.max(Date.now(), (appraisal.reviewed_at ?? 0) + 1),
  };
  return saveRecords([
    ...changedKpis(kpis, edited),
    { table: "appraisals", row: { ...appraisal, comment, ...finished } },
  ]);
}

export const reopenReview = ({ appraisal }) => saveRecord("appraisals", { ...appraisal, status: "issued" });

export const saveResponse = ({ user_id, quarter, appraisal, response }, { comment, acknowledges }) =>
  saveRecord("appraisal_responses", {
    ...response,
    id: appraisalResponseId(user_id, quarter),
    user_id,
    quarter,
    comment,
    acknowledged_on: acknowledges ? today() : null,
    reviewed_at: acknowledges ? appraisal.reviewed_at : null,
  });
