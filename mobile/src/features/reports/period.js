import { isDay, MAX_REPORT_MONTHS, monthsAfter, monthsTouched } from "@cooperative-erp/domain";
import { formatDay, t } from "../../i18n";
import { today } from "../records";

const USUAL_MONTHS = 6;

export const usualPeriod = () => ({ from: monthsAfter(`${today().slice(0, 7)}-01`, 1 - USUAL_MONTHS), to: today() });

export const periodText = ({ from, to }) => `${formatDay(from)} – ${formatDay(to)}`;

function dayError(day) {
  if (!isDay(day)) return t("reports.notADay");
  return day > today() ? t("reports.future") : undefined;
}

function spanError(period) {
  if (period.from > period.to) return t("reports.reversed");
  return monthsTouched(period) > MAX_REPORT_MONTHS ? t("reports.tooLong", { months: MAX_REPORT_MONTHS }) : undefined;
}

/** Words for what is wrong with `from` and with `to`. */
export function periodErrors(period) {
  const [from, to] = [dayError(period.from), dayError(period.to)];
  return { from: from || to ? from : spanError(period), to };
}
