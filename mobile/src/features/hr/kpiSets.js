// Setting a quarter's KPIs.
import {
  appraisalId,
  changedFields,
  definitionOf,
  FULL_WEIGHT,
  KPI_TEMPLATES,
  newId,
  refusal,
  totalKpiWeight,
} from "@cooperative-erp/domain";
import { array, object } from "yup";
import { t } from "../../i18n";
import { saveRecords } from "../records";

const definition = definitionOf("kpis");

export const kpiSetSchema = object({ kpis: array(definition.schema) });

/** A KPI for this employee and quarter, on the terms of a template's or an earlier one's. */
export function newKpi({ user_id, quarter }, { name, measure, target, weight_pct, lower_is_better = false } = {}) {
  return { id: newId(), user_id, quarter, name, measure, target, weight_pct, lower_is_better };
}

export const templateKpis = (template) =>
  KPI_TEMPLATES[template].map((kpi) => ({ ...kpi, name: t(`hr.kpiNames.${kpi.key}`) }));

export const typedWeight = (kpis) => totalKpiWeight(kpis.filter((kpi) => typeof kpi.weight_pct === "number"));

/** The writes for those of `edited` that are new or differ from what is `stored`. */
export function changedKpis(stored, edited) {
  const isChanged = (kpi) =>
    changedFields(
      stored.find(({ id }) => id === kpi.id),
      kpi,
      definition.fieldNames,
    ).length > 0;
  return edited.filter(isChanged).map((row) => ({ table: "kpis", row }));
}

/** Replaces the set. One that was issued is taken back first; with `issue`, the new one is issued at once. */
export function saveKpiSet({ user_id, quarter, kpis: stored, appraisal }, edited, { issue }) {
  const total = totalKpiWeight(edited);
  if (issue && total !== FULL_WEIGHT)
    throw refusal("KPI_WEIGHTS_TOTAL", `kpis[${edited.length - 1}].weight_pct`, { total });
  const moveTo = (status) => ({
    table: "appraisals",
    row: { id: appraisalId(user_id, quarter), user_id, quarter, ...appraisal, status },
  });
  const dropped = stored.filter((kpi) => !edited.some(({ id }) => id === kpi.id));
  return saveRecords([
    ...(appraisal?.status === "issued" ? [moveTo("draft")] : []),
    ...dropped.map(({ id }) => ({ table: "kpis", remove: id })),
    ...changedKpis(
      stored,
      edited.map((kpi, position) => ({ ...kpi, position })),
    ),
    ...(issue ? [moveTo("issued")] : []),
  ]);
}
