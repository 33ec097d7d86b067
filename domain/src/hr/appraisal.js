// One employee's quarter: her KPIs, the supervisor's appraisal and her own response.
import { sortBy, stableId } from "../values/index.js";

export const appraisalId = (userId, quarter) => stableId("appraisal", userId, quarter);
export const appraisalResponseId = (userId, quarter) => stableId("appraisal response", userId, quarter);

/** draft, issued, reviewed or acknowledged. */
export const appraisalStage = (appraisal, response) =>
  response?.acknowledged_on ? "acknowledged" : (appraisal?.status ?? "draft");

export async function loadAppraisal(view, { user_id, quarter }) {
  const kpis = (await view.list("kpis", user_id)).filter((kpi) => kpi.quarter === quarter);
  const appraisal = await view.get("appraisals", appraisalId(user_id, quarter));
  const response = await view.get("appraisal_responses", appraisalResponseId(user_id, quarter));
  return {
    kpis: sortBy(
      kpis,
      (kpi) => kpi.position ?? 0,
      (kpi) => kpi.name,
    ),
    appraisal,
    response,
    stage: appraisalStage(appraisal, response),
  };
}
