import { groupBy, sortBy } from "../values/index.js";
import { appraisalStage } from "./appraisal.js";
import { quartersAfter, quarterSpan } from "./quarters.js";
import { loadStaff } from "./register.js";
import { FULL_WEIGHT, scoreKpis, totalKpiWeight } from "./scoreKpis.js";

const keyOf = ({ user_id, quarter }) => `${user_id} ${quarter}`;

/** A set has a score once its weights total 100 and it has an actual figure. */
function summaryOf(kpis, appraisal, response) {
  const { score, provisional, lines } = scoreKpis(kpis);
  const isScored = totalKpiWeight(kpis) === FULL_WEIGHT && kpis.some((kpi) => kpi.actual != null);
  return {
    stage: kpis.length > 0 ? appraisalStage(appraisal, response) : "unset",
    score: isScored ? score : null,
    provisional,
    weak: lines.filter((line) => line.weak).map((line) => line.name),
  };
}

async function loadSummaries(view, userId) {
  const [kpis, appraisals, responses] = await Promise.all(
    ["kpis", "appraisals", "appraisal_responses"].map(async (table) => groupBy(await view.list(table, userId), keyOf)),
  );
  return {
    quarters: [...kpis.values()].map(([kpi]) => kpi.quarter),
    summary(user_id, quarter) {
      const key = keyOf({ user_id, quarter });
      return summaryOf(kpis.get(key) ?? [], appraisals.get(key)?.[0], responses.get(key)?.[0]);
    },
  };
}

/** One employee's quarters that have KPIs, oldest first. */
export async function loadPerformanceTrend(view, userId) {
  const { quarters, summary } = await loadSummaries(view, userId);
  return quarters.sort().map((quarter) => ({ quarter, ...summary(userId, quarter) }));
}

function servedIn({ record, active }, { from, to }) {
  if (record?.joined_on > to) return false;
  return record?.left_on ? record.left_on >= from : active;
}

/** Everyone who served in a quarter or has KPIs for it, the best score first. */
export async function loadTeamTable(view, quarter, today) {
  const [staff, { summary }] = await Promise.all([loadStaff(view, today), loadSummaries(view)]);
  const [span, previous] = [quarterSpan(quarter), quartersAfter(quarter, -1)];
  const rows = staff
    .map((person) => ({ ...person, ...summary(person.id, quarter), previous: summary(person.id, previous).score }))
    .filter((row) => row.stage !== "unset" || (row.role !== "admin" && servedIn(row, span)));
  return sortBy(
    rows,
    (row) => -(row.score ?? -1),
    (row) => row.name,
  );
}
