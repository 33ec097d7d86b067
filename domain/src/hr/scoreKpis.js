import { sumBy } from "../values/index.js";

/** Beating a target counts up to a fifth extra. */
const ATTAINMENT_CAP = 1.2;
/** Below this share of its target, a KPI calls for training. */
const WEAK_BELOW = 0.8;

export const FULL_WEIGHT = 100;

export const totalKpiWeight = (kpis) => sumBy(kpis, (kpi) => kpi.weight_pct);

// Without the first rounding, 1.005 is stored just below itself and would round down.
const toHundredths = (value) => Math.round(Number((value * 100).toFixed(6))) / 100;

function attainmentOf({ target, actual, lower_is_better }) {
  if (!(target > 0)) throw new RangeError("A KPI's target must be above zero.");
  if (actual == null) return null;
  return Math.min(lower_is_better ? target / actual : actual / target, ATTAINMENT_CAP);
}

/** Score = Σ weight × min(actual / target, 1.2). A blank actual earns nothing yet and makes the score provisional. */
export function scoreKpis(kpis) {
  const attainments = kpis.map(attainmentOf);
  const points = kpis.map((kpi, index) => kpi.weight_pct * (attainments[index] ?? 0));
  return {
    score: toHundredths(sumBy(points, (earned) => earned)),
    provisional: attainments.includes(null),
    lines: kpis.map((kpi, index) => ({
      ...kpi,
      attainment: attainments[index],
      points: toHundredths(points[index]),
      weak: attainments[index] !== null && attainments[index] < WEAK_BELOW,
    })),
  };
}
