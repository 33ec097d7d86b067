// How each of a report's four measures is charted, worded and exported.
import { formatAmount } from "@cooperative-erp/domain";
import { formatPercent, t } from "../../i18n";
import { shortAmount } from "../books/words";

const UNITS = [
  ["reports.crores", 1_00_00_000_00],
  ["reports.lakhs", 1_00_000_00],
  ["reports.thousands", 1_000_00],
];

function axisAmount(paise) {
  const [key, size] = UNITS.find(([, least]) => paise >= least) ?? [];
  return key ? t(key, { figure: paise / size }) : shortAmount(paise);
}

const AMOUNT = {
  format: formatAmount,
  cell: (paise) => ({ paise }),
  chart: { kind: "bar", minStep: 100_00, formatTick: axisAmount },
};
const SHARE = { format: formatPercent, cell: formatPercent };

export const MEASURES = [
  { name: "savings", ...AMOUNT },
  { name: "outstanding", ...AMOUNT },
  { name: "par30", ...SHARE, chart: { kind: "line", max: 0.1, minStep: 0.01 } },
  { name: "attendance", ...SHARE, chart: { kind: "line", max: 1, minStep: 0.01 } },
];

export const measureText = (name) => t(`reports.measures.${name}`);

export const measureColumns = () =>
  MEASURES.map(({ name, cell }) => ({ title: measureText(name), numeric: true, cell: (row) => cell(row[name]) }));

export const hasFigures = ({ months }) => months.some((row) => row.savings || row.outstanding || row.expected);
