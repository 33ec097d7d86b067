// The appraisal and the honorarium statement, as they are printed and exported.
import { tableOf } from "../../components";
import { formatDay, formatMonth, formatPercent, t, valueText } from "../../i18n";

const whoFields = (employee) => [
  [t("hr.employee"), employee.name],
  [t("fields.staff_records.post_id"), employee.post?.name ?? "–"],
];

export const kpiColumns = () => [
  { title: t("fields.kpis.name"), cell: (line) => line.name },
  { title: t("fields.kpis.target"), cell: (line) => line.target },
  { title: t("fields.kpis.actual"), cell: (line) => line.actual },
  { title: t("hr.kpi.counted"), cell: (line) => line.id && formatPercent(line.attainment) },
  { title: t("fields.kpis.weight_pct"), cell: (line) => line.weight_pct },
  { title: t("hr.kpi.points"), cell: (line) => line.points },
];

export const kpiTable = ({ lines, score }) => tableOf(kpiColumns(), lines, { name: t("hr.score"), points: score });

export function appraisalPaper(employee, quarter) {
  const { appraisal, response, reviewer, stage, score, provisional, trend } = quarter;
  const scored = trend.filter((point) => point.score !== null && point.quarter <= quarter.quarter).slice(-4);
  return {
    title: t("hr.review.paper"),
    subtitle: quarter.quarter,
    sections: [
      {
        fields: [
          ...whoFields(employee),
          [t("hr.stage"), valueText(stage)],
          [t(provisional ? "hr.provisional" : "hr.score"), t("hr.outOf120", { score })],
          [t("fields.appraisals.reviewed_by"), reviewer?.name ?? "–"],
          [
            t("fields.appraisal_responses.acknowledged_on"),
            response?.acknowledged_on ? formatDay(response.acknowledged_on) : "–",
          ],
        ],
      },
      { heading: t("hr.kpi.title"), text: t("hr.kpi.formula"), table: kpiTable(quarter) },
      scored.length > 1 && { heading: t("hr.trend"), fields: scored.map((point) => [point.quarter, point.score]) },
      { heading: t("fields.appraisal_responses.comment"), text: response?.comment ?? "–" },
      { heading: t("fields.appraisals.comment"), text: appraisal?.comment ?? "–" },
      { signatures: [t("hr.employee"), t("values.supervisor")] },
    ],
  };
}

export const visitNames = (day) => (day.visits ?? []).map((visit) => visit.name).join(", ");

export function statementTable({ lines, amount }) {
  const columns = [
    { title: t("fields.duty_days.date"), cell: (line) => (line.date ? { day: line.date } : t("common.total")) },
    { title: t("fields.duty_days.work"), cell: (line) => line.work },
    { title: t("fields.duty_days.visits"), cell: visitNames },
    { title: t("fields.duty_days.portion"), cell: (line) => line.portion && valueText(line.portion) },
    { title: t("fields.duty_days.day_rate"), cell: (line) => ({ paise: line.day_rate }) },
    { title: t("hr.duty.honorarium"), cell: (line) => ({ paise: line.amount }) },
  ];
  return tableOf(columns, lines, { amount });
}

export const statementPaper = (employee, month, statement) => ({
  title: t("hr.duty.statement"),
  subtitle: formatMonth(month),
  sections: [
    {
      fields: [
        ...whoFields(employee),
        [t("hr.duty.days"), statement.days],
        [t("hr.duty.leaveDays"), statement.leave_days],
        [t("hr.duty.honorarium"), { paise: statement.amount }],
      ],
    },
    { table: statementTable(statement) },
    statement.waiting > 0 && { text: t("hr.duty.notCounted", { count: statement.waiting }) },
    { signatures: [t("hr.employee"), t("values.supervisor")] },
  ],
});
