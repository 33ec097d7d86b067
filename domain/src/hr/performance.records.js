// The supervisor writes KPIs and the appraisal, the employee her response, so their edits never conflict.
import { defineRecord } from "../records/defineRecord.js";
import { coded, field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { appraisalId, appraisalResponseId, loadAppraisal } from "./appraisal.js";
import { isQuarter } from "./quarters.js";
import { FULL_WEIGHT, totalKpiWeight } from "./scoreKpis.js";
import { herManager, leavesAlone, theEmployee } from "./staffGuards.js";

const { required } = field;

/** The figures that the app can work out from its own records. */
export const KPI_MEASURES = [
  "meetings_recorded",
  "meetings_on_time",
  "profiles_first_time",
  "tasks_on_time",
  "modules_delivered",
  "test_marks",
];

const MAX_FIGURE = 100_000_000_000;
const TERMS = ["name", "target", "weight_pct", "lower_is_better", "measure"];
const LOCKS = { issued: "KPIS_ISSUED", reviewed: "KPIS_REVIEWED", acknowledged: "APPRAISAL_LOCKED" };

const employeeQuarter = {
  user_id: required(field.id()),
  quarter: required(field.text().test("quarter", coded("QUARTER_UNREADABLE"), (text) => !text || isQuarter(text))),
};

async function kpiLock({ row, view }, changesTerms) {
  const { stage } = await loadAppraisal(view, row);
  const isOpen = stage === "draft" || (stage === "issued" && !changesTerms);
  return !isOpen && problem(LOCKS[stage]);
}

export const kpis = defineRecord({
  table: "kpis",
  scope: "user",
  fields: {
    ...employeeQuarter,
    name: required(field.text()),
    target: required(field.decimal(0, MAX_FIGURE).test("positive", coded("KPI_TARGET_ZERO"), (value) => value !== 0)),
    actual: field.decimal(0, MAX_FIGURE),
    weight_pct: required(field.integer(1, FULL_WEIGHT)),
    lower_is_better: field.flag().default(false),
    measure: field.oneOf(KPI_MEASURES),
    position: field.integer(0, FULL_WEIGHT),
  },
  mayWrite: herManager,
  mayDelete: herManager,
  survivesReset: true,
  check: async (context) => [
    context.before && !leavesAlone(context, ["quarter"]) && problem("INVALID_VALUE", "quarter"),
    await kpiLock(context, !leavesAlone(context, TERMS)),
  ],
  checkDelete: async (context) => [await kpiLock(context, true)],
});

export const appraisals = defineRecord({
  table: "appraisals",
  scope: "user",
  fields: {
    ...employeeQuarter,
    status: required(field.oneOf(["draft", "issued", "reviewed"])),
    comment: field.text(2000),
    reviewed_by: field.id(),
    reviewed_at: field.instant(),
  },
  mayWrite: herManager,
  moves: {
    new: { issued: herManager },
    draft: { issued: herManager },
    issued: { draft: herManager, reviewed: herManager },
    reviewed: { issued: herManager },
  },
  survivesReset: true,
  async check({ row, before, actor, view }) {
    if (row.id !== appraisalId(row.user_id, row.quarter)) return [problem("INVALID_VALUE", "id")];
    const { kpis: set, stage } = await loadAppraisal(view, row);
    if (stage === "acknowledged") return [problem("APPRAISAL_LOCKED")];
    const total = totalKpiWeight(set);
    const isReview = row.status === "reviewed";
    return [
      row.status !== "draft" && total !== FULL_WEIGHT && problem("KPI_WEIGHTS_TOTAL", "weights", { total }),
      isReview && before.status === "reviewed" && problem("KPIS_REVIEWED"),
      isReview && set.some((kpi) => kpi.actual == null) && problem("KPI_ACTUALS_MISSING"),
      isReview && !row.comment?.trim() && problem("REQUIRED", "comment"),
      isReview && row.reviewed_by !== actor.id && problem("INVALID_VALUE", "reviewed_by"),
      isReview && !(row.reviewed_at > (before.reviewed_at ?? 0)) && problem("INVALID_VALUE", "reviewed_at"),
    ];
  },
});

/** `reviewed_at` names the review that she read, so that one changed meanwhile is not acknowledged unseen. */
export const appraisalResponses = defineRecord({
  table: "appraisal_responses",
  scope: "user",
  fields: { ...employeeQuarter, comment: field.text(2000), acknowledged_on: field.day(), reviewed_at: field.instant() },
  mayWrite: theEmployee,
  survivesReset: true,
  async check({ row, today, view }) {
    if (row.id !== appraisalResponseId(row.user_id, row.quarter)) return [problem("INVALID_VALUE", "id")];
    const { appraisal, stage } = await loadAppraisal(view, row);
    if (stage === "acknowledged") return [problem("APPRAISAL_LOCKED")];
    const readThisReview = stage === "reviewed" && row.reviewed_at === appraisal.reviewed_at;
    return [
      row.acknowledged_on && !readThisReview && problem("APPRAISAL_CHANGED"),
      row.acknowledged_on > today && problem("DATE_IN_FUTURE", "acknowledged_on"),
    ];
  },
});
