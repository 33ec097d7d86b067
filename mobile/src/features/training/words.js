import { formatAmount, VOUCHER_KINDS } from "@cooperative-erp/domain";
import { formatDay, t, valueText } from "../../i18n";
import { joined, kindText } from "../books/words";

export const exerciseTitle = ({ slug, title }) => (slug ? t(`marking.exercises.${slug}`) : title);

export const mistakeName = (kind) => t(`marking.mistakes.${kind}`);

/** What an entry of the key asks for, and about whom. */
export const entryName = ({ column, subject, of }) =>
  joined(subject, of && valueText(of), column in VOUCHER_KINDS ? kindText(column) : t(`marking.columns.${column}`));

export function answerText({ type }, value) {
  if (type === "attendance") return t(value ? "marking.present" : "marking.absent");
  if (type === "record" || type === "step") return t(value ? "common.yes" : "common.no");
  if (!value) return "–";
  return ({ amount: formatAmount, day: formatDay, choice: valueText }[type] ?? String)(value);
}
