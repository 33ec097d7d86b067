// A profile's values in words, for its screens, its history and its printed sheet.
import { formatAmount, isDay, isId, maskIdNumber } from "@cooperative-erp/domain";
import { formatDay, problemText, t, valueText } from "../../i18n";

const CHOICES = ["type", "status", "gender", "post", "meeting_frequency", "kyc_status"];

export const birthText = (member) => (member.dob ? formatDay(member.dob) : (member.birth_year?.toString() ?? null));

export const idText = (member) => (member.id_last4 ? maskIdNumber(member.id_last4) : null);

export const termText = ({ from, to }) =>
  to
    ? t("profiles.term", { from: formatDay(from), to: formatDay(to) })
    : t("profiles.since", { from: formatDay(from) });

export const holderName = (bearer) => bearer.member?.name ?? t("profiles.unknownMember");

/** Away from its row, a duplicate's reason must say whose post it is about. */
export const checklistText = (line) =>
  [line.params?.own_post && valueText(line.params.own_post), problemText(line)].filter(Boolean).join(" · ");

export const partText = (part) => t([`profiles.parts.${part}`, `fields.cbos.${part}`]);

/** Any stored value of a CBO, member or bearer. `names` gives the names of the records that it may point at. */
export function fieldText(name, value, names = {}) {
  if (value == null || value === "") return null;
  if (name.endsWith("_doc_id")) return t("profiles.attached");
  if (name === "savings_amount") return formatAmount(value);
  if (name === "id_last4") return maskIdNumber(value);
  if (name === "override") return value.reason;
  if (name === "return_fields") return value.map(partText).join(", ");
  if (CHOICES.includes(name)) return valueText(value);
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (name.endsWith("_id") && isId(value)) return names[value] ?? t("profiles.anotherRecord");
  return isDay(value) ? formatDay(value) : String(value);
}

const DETAILS = [
  "type",
  "village",
  "formation_date",
  "parent_id",
  "representative_id",
  "meeting_frequency",
  "savings_amount",
  "bank_account",
  "ifsc",
  "resolution_doc_id",
];
const NOT_FOR_A_CLF = ["parent_id", "representative_id"];

/** `{ name, label, value }` for each detail of a profile. */
export function profileDetails({ cbo, parent, representative }) {
  const pointedAt = { parent_id: parent?.name, representative_id: representative?.name };
  return DETAILS.filter((name) => cbo.type !== "CLF" || !NOT_FOR_A_CLF.includes(name)).map((name) => ({
    name,
    label: t(`fields.cbos.${name}`),
    value: pointedAt[name] ?? fieldText(name, cbo[name]),
  }));
}
