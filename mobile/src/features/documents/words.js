import { PDF } from "@cooperative-erp/domain";
import { formatBytes, formatDay, t, valueText } from "../../i18n";

export const KIND_ICONS = {
  resolution: "file-sign",
  photo: "account-box-outline",
  id_proof: "card-account-details-outline",
  address_proof: "home-outline",
};

export const kindName = (kind) => t(`documents.kinds.${kind}`);

/** "ID proof: Voter card", or the title that it was given. */
export const documentName = ({ title, kind, proof_type }) =>
  title?.trim() || (proof_type ? `${kindName(kind)}: ${valueText(proof_type)}` : kindName(kind));

export function ownerName(ownerType, owner) {
  if (!owner) return t("documents.ownerGone");
  return ownerType === "meeting" ? t("documents.meetingOf", { day: formatDay(owner.date) }) : owner.name;
}

export const sizeLine = ({ page_count, size_bytes, mime }) =>
  [mime === PDF && page_count && t("documents.pages", { count: page_count }), formatBytes(size_bytes)]
    .filter(Boolean)
    .join(" · ");
